import { es as shared } from '@qr-tag/core/locales/es';
import { alerts } from './es/alerts';
import { auth } from './es/auth';
import { chats } from './es/chats';
import { common } from './es/common';
import { editor } from './es/editor';
import { labels } from './es/labels';
import { plan } from './es/plan';
import { scans } from './es/scans';
import { settings } from './es/settings';
import { social } from './es/social';
import { tags } from './es/tags';

export const es = {
  ...shared,
  alerts,
  auth,
  chats,
  common,
  editor,
  labels,
  plan,
  scans,
  settings,
  social,
  tags,
};
