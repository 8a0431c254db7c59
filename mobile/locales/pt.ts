import { pt as shared } from '@qr-tag/core/locales/pt';
import { alerts } from './pt/alerts';
import { auth } from './pt/auth';
import { chats } from './pt/chats';
import { common } from './pt/common';
import { editor } from './pt/editor';
import { labels } from './pt/labels';
import { plan } from './pt/plan';
import { scans } from './pt/scans';
import { settings } from './pt/settings';
import { social } from './pt/social';
import { tags } from './pt/tags';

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
