import { ko as shared } from '@qr-tag/core/locales/ko';
import { alerts } from './ko/alerts';
import { auth } from './ko/auth';
import { chats } from './ko/chats';
import { common } from './ko/common';
import { editor } from './ko/editor';
import { labels } from './ko/labels';
import { plan } from './ko/plan';
import { scans } from './ko/scans';
import { settings } from './ko/settings';
import { social } from './ko/social';
import { tags } from './ko/tags';

export const ko = {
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
