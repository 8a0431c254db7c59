/** The secret in a mail's link. It names a record, and proves that this server mailed it. */
import { timingSafeEqual } from 'node:crypto';
import type { Keys } from '../secrets';

const PROOF_LENGTH = 22;
const LINK_KEY = new RegExp(`^([\\w-]{1,64})[\\w-]{${PROOF_LENGTH}}$`);

/** A key stops working when its `terms` change. */
export function linkKey(keys: Keys, id: string, terms: string): string {
  return id + keys.digest(`mailed link ${id} ${terms}`);
}

/** The record that a key claims to be for. It is empty for what cannot be a key. */
export function idInLinkKey(key: string): string {
  return LINK_KEY.exec(key)?.[1] ?? '';
}

/** Both must name the same record, which makes them equally long. */
export function isSameLinkKey(key: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(key), Buffer.from(expected));
}
