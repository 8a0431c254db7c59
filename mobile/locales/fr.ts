import { fr as shared } from '@qr-tag/core/locales/fr';
import { alerts } from './fr/alerts';
import { auth } from './fr/auth';
import { chats } from './fr/chats';
import { common } from './fr/common';
import { editor } from './fr/editor';
import { labels } from './fr/labels';
import { plan } from './fr/plan';
import { scans } from './fr/scans';
import { settings } from './fr/settings';
import { social } from './fr/social';
import { tags } from './fr/tags';

export const fr = {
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
