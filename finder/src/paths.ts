import type { Step } from './scene';

export const tagPath = (code: string): string => `/t/${code}`;
export const chatPath = (code: string): string => `/t/${code}/chat`;
export const messagesPath = (code: string): string => `/t/${code}/messages`;

/** For a finder who is already here. With `back`, the tag's page counts no new scan. */
export function stepPath(code: string, step: Step): string {
  if (step === 'tag') return `${tagPath(code)}?back`;
  return step === 'chat' ? chatPath(code) : `${chatPath(code)}?step=${step}`;
}

/** The two links of a reply's email. */
export const replyPath = (code: string, key: string): string => `/t/${code}/reply/${key}`;
export const stopPath = (code: string, key: string): string => `/t/${code}/stop/${key}`;
