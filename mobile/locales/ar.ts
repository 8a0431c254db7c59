import { ar as shared } from '@qr-tag/core/locales/ar';
import { alerts } from './ar/alerts';
import { auth } from './ar/auth';
import { chats } from './ar/chats';
import { common } from './ar/common';
import { editor } from './ar/editor';
import { labels } from './ar/labels';
import { plan } from './ar/plan';
import { scans } from './ar/scans';
import { settings } from './ar/settings';
import { social } from './ar/social';
import { tags } from './ar/tags';

export const ar = {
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
