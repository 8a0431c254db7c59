import { HOUR } from '@qr-tag/core/limits';
import { drafts } from './shelves';

const KEY = 'destination';
/** Where an alert's email leads. */
const CHAT_OR_TAG = /^\/(chats|tags)\/(?!new$)[\w-]+$/;

/** Stored on the device, because the sign-in link opens in another tab. */
export function rememberDestination(path: string): void {
  if (CHAT_OR_TAG.test(path)) drafts.write(KEY, { path, until: Date.now() + HOUR });
}

/** The chat or tag that was asked for shortly before signing in. */
export function readDestination(): string | null {
  const kept = drafts.read<{ path: string; until: number }>(KEY);
  return kept && Date.now() < kept.until ? kept.path : null;
}

export function forgetDestination(): void {
  drafts.remove(KEY);
}
