import { plainCharacters } from './text';

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHORT_CODE_LENGTH = 8;
const SHORT_CODE = new RegExp(`^[${CROCKFORD}]{${SHORT_CODE_LENGTH}}$`);

/** One character per random byte; 32 divides 256, so none is favoured. */
export function shortCodeFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CROCKFORD[byte % CROCKFORD.length]).join('');
}

/** Reads a code as people type it from a label, or null when it cannot be one. */
export function readShortCode(typed: string): string | null {
  if (SHORT_CODE.test(typed)) return typed;
  const code = plainCharacters(typed)
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHORT_CODE.test(code) ? code : null;
}

/** In two halves, as labels and screens show it. */
export function spacedShortCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function tagUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/t/${code}`;
}
