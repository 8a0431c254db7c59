import { CHANNELS } from '@qr-tag/core/model';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { CellSwitch } from '@/components/forms/CellSwitch';
import { ChannelRow } from '@/components/forms/ChannelRow';
import { LostFields } from '@/components/forms/LostFields';
import { SameNumberNote } from '@/components/forms/SameNumberNote';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { SIZE } from '@/constants/theme';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';

/** Everything that the chosen mode can show, open to change before it is confirmed. */
export function ModeSwitches() {
  const { values, errors } = useOpenForm();
  const { mode, itemType, privateMode } = values;
  // A refused text stops the save in any mode, so it must stay within reach.
  const showsLostFields = mode === 'lost' || Boolean(errors.lostMessage ?? errors.reward);
  return (
    <Section
      title={t('editor.switch.willSee')}
      note={mode === 'traveling' ? t('editor.grid.lockedReason') : undefined}
    >
      {privateMode && <Banner icon="eye-off" text={t('editor.switch.privateOn')} />}
      {showsLostFields && <LostFields item={itemType} />}
      <RowGroup>
        {CHANNELS.map((channel) => (
          <ChannelRow key={channel} channel={channel} single>
            <View style={styles.cell}>
              <CellSwitch mode={mode} channel={channel} />
            </View>
          </ChannelRow>
        ))}
      </RowGroup>
      <SameNumberNote modes={[mode]} />
    </Section>
  );
}

const styles = StyleSheet.create({ cell: { paddingStart: 8, paddingEnd: SIZE.padding } });
