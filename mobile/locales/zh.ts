import { zh as shared } from '@qr-tag/core/locales/zh';
import { alerts } from './zh/alerts';
import { auth } from './zh/auth';
import { chats } from './zh/chats';
import { common } from './zh/common';
import { editor } from './zh/editor';
import { labels } from './zh/labels';
import { plan } from './zh/plan';
import { scans } from './zh/scans';
import { settings } from './zh/settings';
import { social } from './zh/social';
import { tags } from './zh/tags';

export const zh = {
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
