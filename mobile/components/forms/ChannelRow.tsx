import type { Channel, Mode } from '@qr-tag/core/model';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { CHANNEL_ICONS } from '@/constants/items';
import { SIZE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import type { ChangeForm, FieldRef } from '@/hooks/useTagForm';
import { t } from '@/locales';
import { gridOf, isTicked, withoutChannel } from '@/utils/tag-changes';
import { displayContact } from '@/utils/tag-form';
import { ChannelCells } from './ChannelCells';
import { ContactField } from './ContactField';
import { OtherTagsNote } from './OtherTagsNote';

/** Its cells come as one flag for each mode, so that a switch redraws only its own row. */
interface ChannelRowProps extends Record<Mode, boolean> {
  channel: Channel;
  tagId?: string;
  /** The account's value, what the owner has typed in its place, and what Save would store. */
  saved: string | null;
  typed?: string;
  value: string | null;
  error?: string;
  tried: boolean;
  change: ChangeForm;
  fieldRef: FieldRef;
}

const ROOM_FOR_ICONS = 360;

export const ChannelRow = memo(function ChannelRow(props: ChannelRowProps) {
  const { channel, saved, typed, value, error, change } = props;
  const largeText = useLargeText();
  const { width } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const [triedToClose, setTriedToClose] = useState(false);
  const shown = value && displayContact(channel, value);
  const isBlank = typed?.trim() === '';
  // An email has no space to wrap at.
  const lines = shown && channel === 'email' ? 1 : 2;

  const type = (text: string): void =>
    change(({ contact }) => ({ contact: { ...contact, [channel]: text } }));

  const close = (): void => {
    const refused = error !== undefined && !isBlank;
    setTriedToClose(refused);
    if (refused) return;
    setOpen(false);
    change(({ contact: { [channel]: text, ...others }, visibility: grid }) => ({
      contact: value === saved ? others : { ...others, [channel]: text },
      visibility: value ? grid : withoutChannel(grid, channel),
    }));
  };

  const tick = useCallback(
    (mode: Mode, ticked: boolean): void => {
      const needsValue = ticked && !value;
      if (needsValue) setOpen(true);
      change(({ contact, visibility: grid }) => ({
        contact: needsValue ? { [channel]: '', ...contact } : contact,
        visibility: gridOf((cell) =>
          cell.mode === mode && cell.channel === channel ? ticked : isTicked(grid, cell),
        ),
      }));
    },
    [channel, value, change],
  );

  return (
    <View>
      <View style={!largeText && styles.row}>
        <Touchable
          aria-expanded={open}
          onPress={open ? close : () => setOpen(true)}
          style={[styles.channel, !largeText && styles.beside]}
        >
          {width >= ROOM_FOR_ICONS && <Icon name={CHANNEL_ICONS[channel]} />}
          <View style={styles.beside}>
            <Text>{t(`tags.channel.${channel}`)}</Text>
            <Text variant="label" color={shown ? 'muted' : 'accentText'} numberOfLines={lines}>
              {shown ?? t(`editor.contact.add.${channel}`)}
            </Text>
          </View>
        </Touchable>
        <ChannelCells channel={channel} shownIn={props} onChange={tick} />
      </View>
      {open && (
        <ContactField
          ref={props.fieldRef(`contact.${channel}`)}
          channel={channel}
          text={typed ?? shown ?? ''}
          reading={shown}
          clearing={isBlank && saved !== null}
          error={props.tried || triedToClose ? error : undefined}
          onChangeText={type}
          onDone={close}
        />
      )}
      {(open || value !== saved) && <OtherTagsNote channel={channel} tagId={props.tagId} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  channel: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SIZE.padding,
    paddingVertical: 8,
    outlineOffset: -2,
  },
  beside: { flex: 1 },
});
