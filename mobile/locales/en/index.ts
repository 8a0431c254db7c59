import { alerts } from './alerts';
import { chats } from './chats';
import { common } from './common';
import { labels } from './labels';
import { plan } from './plan';
import { scans } from './scans';
import { settings } from './settings';
import { social } from './social';

export const en = {
  alerts,
  chats,
  common,
  labels,
  plan,
  scans,
  settings,
  social,
};
