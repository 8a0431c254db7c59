import { ja as shared } from '@qr-tag/core/locales/ja/index';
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

export const ja = {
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
