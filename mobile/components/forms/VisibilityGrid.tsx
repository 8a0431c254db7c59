import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { Channel, Mode } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { t } from '@/locales';
import { CellSwitch } from './CellSwitch';
import { ChannelRow } from './ChannelRow';
import { SameNumberNote } from './SameNumberNote';

interface VisibilityGridProps {
  /** The tag's own mode, whose column stands out. */
  mode: Mode;
  privateMode: boolean;
}

export function VisibilityGrid({ mode, privateMode }: VisibilityGridProps) {
  const largeText = useLargeText();
  return (
    <Section title={t('editor.grid.title')} note={t('editor.grid.lockedReason')}>
      <RowGroup>
        {!largeText && <ColumnHeads current={mode} />}
        {CHANNELS.map((channel) => (
          <ChannelRow key={channel} channel={channel}>
            <Cells channel={channel} listed={largeText} />
          </ChannelRow>
        ))}
      </RowGroup>
      <SameNumberNote modes={MODES} />
      {privateMode && <Banner icon="eye-off" text={t('editor.grid.privateOn')} />}
    </Section>
  );
}

/** Large text leaves no room for columns, so the switches are then listed with their modes. */
function Cells({ channel, listed }: { channel: Channel; listed: boolean }) {
  return (
    <View style={listed ? styles.list : styles.columns}>
      {MODES.map((mode) => (
        <View key={mode} style={listed ? styles.line : styles.cell}>
          {listed && (
            <Text aria-hidden variant="small" color="muted">
              {t(`tags.mode.${mode}`)}
            </Text>
          )}
          <CellSwitch mode={mode} channel={channel} />
        </View>
      ))}
    </View>
  );
}

/** Each switch names its own mode, so screen readers skip these. */
function ColumnHeads({ current }: { current: Mode }) {
  return (
    <View aria-hidden style={styles.columns}>
      {MODES.map((mode) => (
        <Text
          key={mode}
          variant={mode === current ? 'badge' : 'label'}
          color={mode === current ? 'accentText' : 'muted'}
          centered
          maxFontSizeMultiplier={1}
          style={styles.cell}
        >
          {t(`tags.mode.${mode}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingEnd: 8,
    paddingVertical: 7,
  },
  cell: { width: 58, alignItems: 'center' },
  list: { paddingHorizontal: SIZE.padding, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
