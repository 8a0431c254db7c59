import type { Alert } from '@qr-tag/core/model';
import { t } from '@/locales';

export const pathOfAlert = ({ sessionId, tagId }: Alert): string =>
  sessionId ? `/chats/${sessionId}` : `/tags/${tagId}`;

export function wordsOfAlert({ phrase }: Alert): { text: string; note?: string } {
  return { text: t(phrase), note: phrase.values?.city ? t('notices.cityIsAGuess') : undefined };
}
