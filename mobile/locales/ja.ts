import { ja as shared } from '@qr-tag/core/locales/ja';
import { alerts } from './ja/alerts';
import { auth } from './ja/auth';
import { chats } from './ja/chats';
import { common } from './ja/common';
import { editor } from './ja/editor';
import { labels } from './ja/labels';
import { plan } from './ja/plan';
import { scans } from './ja/scans';
import { settings } from './ja/settings';
import { social } from './ja/social';
import { tags } from './ja/tags';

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
