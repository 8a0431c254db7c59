import type { CodeRequested } from '@qr-tag/core/account';
import { drafts } from '@/services/storage/shelves';

export type CodePurpose = 'signIn' | 'newEmail';

export interface AwaitedCode extends CodeRequested {
  email: string;
  until: number;
}

const keyOf = (purpose: CodePurpose): string => `awaited-code:${purpose}`;

/** It is stored, because a phone may end the app while its owner reads the mail. */
export function keepAwaitedCode(purpose: CodePurpose, awaited: AwaitedCode): void {
  drafts.write(keyOf(purpose), awaited);
}

export function forgetAwaitedCode(purpose: CodePurpose): void {
  drafts.remove(keyOf(purpose));
}

export function readAwaitedCode(purpose: CodePurpose): AwaitedCode | null {
  const awaited = drafts.read<AwaitedCode>(keyOf(purpose));
  if (awaited && Date.now() < awaited.until) return awaited;
  forgetAwaitedCode(purpose);
  return null;
}
