import { ru as shared } from '@qr-tag/core/locales/ru';
import { alerts } from './ru/alerts';
import { auth } from './ru/auth';
import { chats } from './ru/chats';
import { common } from './ru/common';
import { editor } from './ru/editor';
import { labels } from './ru/labels';
import { plan } from './ru/plan';
import { scans } from './ru/scans';
import { settings } from './ru/settings';
import { social } from './ru/social';
import { tags } from './ru/tags';

export const ru = {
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
