import type { MessageContent } from '@qr-tag/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { WhereaboutsCard } from './WhereaboutsCard';
import { textOf } from './wording';

interface BubbleProps {
  content: Partial<MessageContent>;
  mine: boolean;
  failed?: boolean;
  day?: string;
  caption?: string;
  children?: ReactNode;
}

/** The body is plain text: a link in it can be copied, but not followed by a tap. */
export function Bubble(props: BubbleProps) {
  const { content, mine, failed, day, caption } = props;
  const styles = useStyles();
  const body = textOf(content);
  return (
    <View style={mine ? styles.atEnd : styles.atStart}>
      {day && (
        <Text variant="badge" color="muted" centered style={styles.day}>
          {day}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={t(mine ? 'chats.fromYou' : 'chats.fromFinder', { body })}
        style={[styles.bubble, mine && styles.mine, failed && styles.failed]}
      >
        {content.whereabouts ? (
          <WhereaboutsCard whereabouts={content.whereabouts} />
        ) : (
          <Text selectable color={mine && !failed ? 'onAccent' : 'text'} style={styles.body}>
            {body}
          </Text>
        )}
      </View>
      {caption && (
        <Text
          role={failed ? 'alert' : undefined}
          variant="label"
          color={failed ? 'error' : 'muted'}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
      {props.children}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  atStart: { alignItems: 'flex-start', paddingBottom: 3 },
  atEnd: { alignItems: 'flex-end', paddingBottom: 3 },
  day: { alignSelf: 'stretch', paddingVertical: 10 },
  bubble: {
    maxWidth: '84%',
    // Stacked accents would otherwise draw over the messages around them.
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  mine: { borderColor: palette.accent, backgroundColor: palette.accent },
  failed: { borderColor: palette.error, backgroundColor: palette.errorSurface },
  body: { textAlign: 'auto' },
  caption: { maxWidth: '100%', paddingHorizontal: 6, paddingTop: 3, paddingBottom: 6 },
}));
