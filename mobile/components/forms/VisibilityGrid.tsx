import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { Channel, Mode } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { useOpenForm } from '@/context/TagFormContext';
import { useLargeText } from '@/hooks/useLargeText';
import { t } from '@/locales';
import { wordList } from '@/utils/word-list';
import { CELL_WIDTH, CELLS_INSET } from './ChannelCells';
import { ChannelRow } from './ChannelRow';

interface VisibilityGridProps {
  /** The tag's own mode, whose column stands out. */
  mode: Mode;
  tagId?: string;
}

export const VisibilityGrid = memo(function VisibilityGrid({ mode, tagId }: VisibilityGridProps) {
  const largeText = useLargeText();
  return (
    <Section title={t('editor.grid.title')} note={t('editor.grid.lockedReason')}>
      <RowGroup>
        {!largeText && <ColumnHeads current={mode} />}
        {CHANNELS.map((channel) => (
          <ChannelField key={channel} channel={channel} tagId={tagId} />
        ))}
      </RowGroup>
      <Notices />
    </Section>
  );
});

function ChannelField({ channel, tagId }: { channel: Channel; tagId?: string }) {
  const { values, savedContact, contact, errors, tried, change, fieldRef } = useOpenForm();
  return (
    <ChannelRow
      channel={channel}
      tagId={tagId}
      normal={values.visibility.normal.includes(channel)}
      traveling={values.visibility.traveling.includes(channel)}
      lost={values.visibility.lost.includes(channel)}
      saved={savedContact[channel]}
      typed={values.contact[channel]}
      value={contact[channel]}
      error={errors[`contact.${channel}`]}
      tried={tried}
      change={change}
      fieldRef={fieldRef}
    />
  );
}

function Notices() {
  const { values, contact } = useOpenForm();
  const givesPhoneAway = MODES.filter((mode) => {
    const shown = finderPage({ ...values, mode }, contact).contact;
    return !shown.phone && shown.whatsapp === contact.phone;
  });
  return (
    <>
      {givesPhoneAway.length > 0 && (
        <Banner
          tone="warning"
          text={t('editor.grid.sameNumber', {
            modes: wordList(givesPhoneAway.map((mode) => t(`tags.mode.${mode}`))),
          })}
        />
      )}
      {values.privateMode && <Banner icon="eye-off" text={t('editor.grid.privateOn')} />}
    </>
  );
}

/** Each switch names its own mode, so screen readers skip these. */
function ColumnHeads({ current }: { current: Mode }) {
  return (
    <View aria-hidden style={styles.heads}>
      {MODES.map((mode) => (
        <Text
          key={mode}
          variant={mode === current ? 'badge' : 'label'}
          color={mode === current ? 'accentText' : 'muted'}
          centered
          maxFontSizeMultiplier={1}
          style={styles.head}
        >
          {t(`tags.mode.${mode}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: CELLS_INSET,
    paddingVertical: 8,
  },
  head: { width: CELL_WIDTH },
});
