import { MODES } from '@qr-tag/core/model';
import type { Channel, Mode } from '@qr-tag/core/model';
import { isCellLocked } from '@qr-tag/core/visibility';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Toggle } from '@/components/inputs/Toggle';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { t } from '@/locales';
import type { Cell as GridCell } from '@/utils/tag-changes';

export const CELL_WIDTH = 58;
export const CELLS_INSET = 8;

type OnTick = (mode: Mode, ticked: boolean) => void;

interface ChannelCellsProps {
  channel: Channel;
  shownIn: Record<Mode, boolean>;
  onChange: OnTick;
}

/** A channel's three switches. Showing the address is confirmed the first time. */
export function ChannelCells({ channel, shownIn, onChange }: ChannelCellsProps) {
  const largeText = useLargeText();
  const [agreed, setAgreed] = useState(
    channel !== 'address' || MODES.some((mode) => shownIn[mode]),
  );
  const [askingFor, setAskingFor] = useState<Mode | null>(null);
  const askOrChange: OnTick = useCallback(
    (mode, ticked) => (ticked && !agreed ? setAskingFor(mode) : onChange(mode, ticked)),
    [agreed, onChange],
  );
  return (
    <View style={largeText ? styles.list : styles.columns}>
      {MODES.map((mode) => (
        <Cell
          key={mode}
          channel={channel}
          mode={mode}
          ticked={shownIn[mode]}
          onChange={askOrChange}
        />
      ))}
      {askingFor && (
        <ConfirmDialog
          icon="home-alert"
          title={t('editor.address.title')}
          body={t('editor.address.body', { mode: t(`tags.mode.${askingFor}`) })}
          confirmLabel={t('editor.address.confirm')}
          cancelLabel={t('editor.address.cancel')}
          onCancel={() => setAskingFor(null)}
          onConfirm={() => {
            setAgreed(true);
            setAskingFor(null);
            // Once the dialog has handed the focus back, so that an empty address can take it.
            setTimeout(() => onChange(askingFor, true));
          }}
        />
      )}
    </View>
  );
}

interface CellProps extends GridCell {
  ticked: boolean;
  onChange: OnTick;
}

const Cell = memo(function Cell({ channel, mode, ticked, onChange }: CellProps) {
  const largeText = useLargeText();
  const locked = isCellLocked(mode, channel);
  const modeName = t(`tags.mode.${mode}`);
  return (
    <View style={largeText ? styles.line : styles.cell}>
      {largeText && (
        <Text aria-hidden variant="small" color="muted">
          {modeName}
        </Text>
      )}
      <Toggle
        label={t('editor.grid.cell', {
          channel: t(`tags.channelInText.${channel}`),
          mode: modeName,
        })}
        value={ticked}
        locked={locked}
        hint={locked ? t('editor.grid.lockedReason') : undefined}
        onChange={(value) => onChange(mode, value)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', paddingRight: CELLS_INSET },
  cell: { width: CELL_WIDTH, alignItems: 'center' },
  list: { paddingHorizontal: SIZE.padding, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
