import { it as shared } from '@qr-tag/core/locales/it';
import { alerts } from './it/alerts';
import { auth } from './it/auth';
import { chats } from './it/chats';
import { common } from './it/common';
import { editor } from './it/editor';
import { labels } from './it/labels';
import { plan } from './it/plan';
import { scans } from './it/scans';
import { settings } from './it/settings';
import { social } from './it/social';
import { tags } from './it/tags';

export const it = {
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
