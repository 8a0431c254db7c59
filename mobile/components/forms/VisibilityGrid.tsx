import { CHANNELS, MODES } from '@qr-tag/core/model';
import type { Mode } from '@qr-tag/core/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { TagForm } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { previewOf } from '@/utils/tag-form';
import { wordList } from '@/utils/word-list';
import { CELL_WIDTH, CELLS_INSET } from './ChannelCells';
import { ChannelRow } from './ChannelRow';

export function VisibilityGrid({ form, tagId }: { form: TagForm; tagId?: string }) {
  const { values, savedContact, contact, errors } = form;
  const largeText = useLargeText();
  const givesPhoneAway = MODES.filter((mode) => {
    const shown = previewOf({ ...values, mode }, contact).contact;
    return !shown.phone && shown.whatsapp === contact.phone;
  });
  return (
    <Section title={t('editor.grid.title')} note={t('editor.grid.lockedReason')}>
      <RowGroup>
        {!largeText && <ColumnHeads current={values.mode} />}
        {CHANNELS.map((channel) => (
          <ChannelRow
            key={channel}
            channel={channel}
            tagId={tagId}
            normal={values.visibility.normal.includes(channel)}
            traveling={values.visibility.traveling.includes(channel)}
            lost={values.visibility.lost.includes(channel)}
            saved={savedContact[channel]}
            typed={values.contact[channel]}
            value={contact[channel]}
            error={errors[`contact.${channel}`]}
            tried={form.tried}
            change={form.change}
            fieldRef={form.fieldRef}
          />
        ))}
      </RowGroup>
      {givesPhoneAway.length > 0 && (
        <Banner
          tone="warning"
          text={t('editor.grid.sameNumber', {
            modes: wordList(givesPhoneAway.map((mode) => t(`tags.mode.${mode}`))),
          })}
        />
      )}
      {values.privateMode && <Banner icon="eye-off" text={t('editor.grid.privateOn')} />}
    </Section>
  );
}

/** Each switch names its own mode, so screen readers skip these. */
const ColumnHeads = memo(function ColumnHeads({ current }: { current: Mode }) {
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
});

const styles = StyleSheet.create({
  heads: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: CELLS_INSET,
    paddingVertical: 8,
  },
  head: { width: CELL_WIDTH },
});
