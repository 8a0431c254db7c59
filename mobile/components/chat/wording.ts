import { messageText } from '@qr-tag/core/message-text';
import type { Chat, MessageContent } from '@qr-tag/core/model';
import { conversationTexts, t } from '@/locales';

export const textOf = (content: Partial<MessageContent>): string =>
  messageText(conversationTexts(), content);

export const aliasOf = ({ number }: Chat): string => t('chats.alias', { number });
