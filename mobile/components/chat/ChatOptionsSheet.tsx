import { CHAT_STATUSES } from '@qr-tag/core/model';
import type { Chat, ChatStatus } from '@qr-tag/core/model';
import { useRouter } from 'expo-router';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import type { IconName } from '@/components/text/Icon';
import { ITEM_ICONS } from '@/constants/items';
import { t } from '@/locales';

const ICONS: Record<ChatStatus, IconName> = {
  open: 'message-reply-text',
  closed: 'check-circle-outline',
  blocked: 'cancel',
};

interface ChatOptionsSheetProps {
  chat: Chat;
  status: ChatStatus;
  onStatus: (status: ChatStatus) => void;
  onClose: () => void;
}

export function ChatOptionsSheet({ chat, status, onStatus, onClose }: ChatOptionsSheetProps) {
  const router = useRouter();
  // Closing a blocked chat would lift the block without saying so.
  const moves = CHAT_STATUSES.filter((next) =>
    status === 'blocked' ? next === 'open' : next !== status,
  );
  const openTag = (): void => {
    onClose();
    router.push(`/tags/${chat.tagId}`);
  };
  return (
    <Sheet title={t('chats.options.title')} onClose={onClose}>
      <RowGroup>
        <Row
          icon={ITEM_ICONS[chat.itemType]}
          label={t('chats.options.viewTag')}
          detail={chat.tagName}
          onPress={openTag}
        />
      </RowGroup>
      <RowGroup>
        {moves.map((next) => (
          <Row
            key={next}
            icon={ICONS[next]}
            label={t(`chats.options.${next}.label`)}
            detail={t(`chats.options.${next}.detail`)}
            danger={next === 'blocked'}
            trailing={false}
            onPress={() => onStatus(next)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
