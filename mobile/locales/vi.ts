import { vi as shared } from '@qr-tag/core/locales/vi';
import { alerts } from './vi/alerts';
import { auth } from './vi/auth';
import { chats } from './vi/chats';
import { common } from './vi/common';
import { editor } from './vi/editor';
import { labels } from './vi/labels';
import { plan } from './vi/plan';
import { scans } from './vi/scans';
import { settings } from './vi/settings';
import { social } from './vi/social';
import { tags } from './vi/tags';

export const vi = {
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
