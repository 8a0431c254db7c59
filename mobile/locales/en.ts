import { en as shared } from '@qr-tag/core/locales/en';
import { alerts } from './en/alerts';
import { auth } from './en/auth';
import { chats } from './en/chats';
import { common } from './en/common';
import { editor } from './en/editor';
import { labels } from './en/labels';
import { plan } from './en/plan';
import { scans } from './en/scans';
import { settings } from './en/settings';
import { social } from './en/social';
import { tags } from './en/tags';

export const en = {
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
