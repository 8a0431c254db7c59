import type { Chat, Tag } from '@qr-tag/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/buttons/Chip';
import { PillButton } from '@/components/buttons/PillButton';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { DeskCard } from './DeskCard';
import { RecoveredDialog } from './RecoveredDialog';
import { WhereaboutsCard, WhereaboutsLine } from './WhereaboutsCard';

interface ReturnPanelProps {
  tag: Tag;
  chat: Chat | undefined;
  /** Shown under the whereabouts. */
  source?: ReactNode;
  compact?: boolean;
}

/** Where the item is, if the chat's finder has said so, and the last steps of getting it back. */
export function ReturnPanel({ tag, chat, source, compact }: ReturnPanelProps) {
  const styles = useStyles();
  const [showing, setShowing] = useState<'desk' | 'recovered' | null>(null);
  const close = (): void => setShowing(null);
  const whereabouts = chat?.whereabouts;

  function action(shows: 'desk' | 'recovered', label: string): ReactNode {
    const props = { label, onPress: () => setShowing(shows) };
    if (compact) return <Chip icon={shows === 'recovered' ? 'check' : undefined} {...props} />;
    return (
      <View style={styles.action}>
        <PillButton tone={shows === 'recovered' ? 'primary' : 'quiet'} {...props} />
      </View>
    );
  }

  return (
    <View style={whereabouts && [styles.panel, compact && styles.compact]}>
      {whereabouts && (
        <View role="group" aria-label={t('chats.whereabouts')}>
          {compact ? (
            <WhereaboutsLine whereabouts={whereabouts} />
          ) : (
            <WhereaboutsCard pinned whereabouts={whereabouts} />
          )}
          {source}
        </View>
      )}
      <View style={[styles.actions, !compact && styles.spaced]}>
        {whereabouts && whereabouts.state !== 'withMe' && action('desk', t('chats.desk.show'))}
        {action('recovered', t('chats.recovered.action'))}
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
  compact: { gap: 0, paddingHorizontal: 10, paddingVertical: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
  spaced: { rowGap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
