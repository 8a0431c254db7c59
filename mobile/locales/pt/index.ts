import { pt as shared } from '@qr-tag/core/locales/pt/index';
import { alerts } from './alerts';
import { auth } from './auth';
import { chats } from './chats';
import { common } from './common';
import { editor } from './editor';
import { labels } from './labels';
import { plan } from './plan';
import { scans } from './scans';
import { settings } from './settings';
import { social } from './social';
import { tags } from './tags';

export const pt = {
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
