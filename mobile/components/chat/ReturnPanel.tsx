import type { Chat, Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { DeskCard } from './DeskCard';
import { RecoveredDialog } from './RecoveredDialog';
import { WhereaboutsCard } from './WhereaboutsCard';

interface ReturnPanelProps {
  tag: Tag;
  chat: Chat | undefined;
  /** Shown under the whereabouts. */
  source?: ReactNode;
}

/** Where the item is, if the chat's finder has said so, and the last steps of getting it back. */
export function ReturnPanel({ tag, chat, source }: ReturnPanelProps) {
  const styles = useStyles();
  const [showing, setShowing] = useState<'desk' | 'recovered' | null>(null);
  const close = (): void => setShowing(null);
  const whereabouts = chat?.whereabouts;
  return (
    <View style={whereabouts && styles.panel}>
      {whereabouts && (
        <View role="group" aria-label={t('chats.whereabouts')}>
          <WhereaboutsCard pinned whereabouts={whereabouts} />
          {source}
        </View>
      )}
      <View style={styles.actions}>
        {whereabouts && whereabouts.state !== 'withMe' && (
          <View style={styles.action}>
            <PillButton
              tone="quiet"
              label={t('chats.desk.show')}
              onPress={() => setShowing('desk')}
            />
          </View>
        )}
        <View style={styles.action}>
          <PillButton
            tone={whereabouts ? 'primary' : 'quiet'}
            icon={whereabouts ? undefined : 'check-circle-outline'}
            label={t('chats.recovered.action')}
            onPress={() => setShowing('recovered')}
          />
        </View>
      </View>
      {showing === 'desk' && whereabouts && (
        <DeskCard
          language={chat.language ?? 'en'}
          shortCode={tag.shortCode}
          whereabouts={whereabouts}
          onClose={close}
        />
      )}
      {showing === 'recovered' && <RecoveredDialog tag={tag} onClose={close} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    gap: 8,
    overflow: 'hidden',
    padding: SIZE.margin,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
