import { hash, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

export interface Keys {
  signing: Uint8Array;
  /** A keyed hash: it cannot be forged, nor an address recovered from it by trying them all. */
  digest(text: string): string;
}

export function newId(): string {
  return randomBytes(12).toString('base64url');
}

export const ID = /^[\w-]{1,64}$/;

export function isId(text: unknown): text is string {
  return typeof text === 'string' && ID.test(text);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Not keyed, so that finders keep their chats when the server's secret is replaced. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function loadKeys({ sessionSecret, dataDir }: Settings): Keys {
  const secret = sessionSecret ?? storedSecret(dataDir);
  const derive = (use: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const digestKey = Buffer.from(derive('digest')).toString('hex');
  return {
    signing: derive('signing'),
    // A scan needs four, and HMAC costs several times as much. Cutting the hash to 132 bits
    // rules out the length extension that HMAC guards against.
    digest: (text) => hash('sha256', digestKey + text, 'base64url').slice(0, 22),
  };
}

function storedSecret(dataDir: string): string {
  const file = join(dataDir, 'session-secret');
  // A crash during the first start can leave the file empty.
  const stored = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (stored) return stored;
  const secret = newToken();
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(file, secret, { mode: 0o600, flush: true });
  return secret;
}
