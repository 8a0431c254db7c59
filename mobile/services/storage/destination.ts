import { HOUR } from '@qr-tag/core/limits';
import { readCache, removeCache, writeCache } from './cache';

const KEY = 'destination';
/** Where an alert's email leads. */
const CHAT_OR_TAG = /^\/(chats|tags)\/(?!new$)[\w-]+$/;

/** Stored on the device, because the sign-in link opens in another tab. */
export function rememberDestination(path: string): void {
  if (CHAT_OR_TAG.test(path)) writeCache(KEY, { path, until: Date.now() + HOUR });
}

/** The chat or tag that was asked for shortly before signing in. It is given once. */
export function takeDestination(): string | null {
  const kept = readCache<{ path: string; until: number }>(KEY);
  removeCache(KEY);
  return kept && Date.now() < kept.until ? kept.path : null;
}
