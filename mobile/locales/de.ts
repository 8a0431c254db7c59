import { de as shared } from '@qr-tag/core/locales/de';
import { alerts } from './de/alerts';
import { auth } from './de/auth';
import { chats } from './de/chats';
import { common } from './de/common';
import { editor } from './de/editor';
import { labels } from './de/labels';
import { plan } from './de/plan';
import { scans } from './de/scans';
import { settings } from './de/settings';
import { social } from './de/social';
import { tags } from './de/tags';

export const de = {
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
