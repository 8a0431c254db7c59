import type { Channel } from '@qr-tag/core/model';
import { gridOf, isTicked } from '@qr-tag/core/visibility';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { CHANNEL_ICONS } from '@/constants/items';
import { SIZE } from '@/constants/theme';
import { useOpenForm } from '@/context/TagFormContext';
import { useLargeText } from '@/hooks/useLargeText';
import { t } from '@/locales';
import { displayContact } from '@/utils/tag-form';
import { ContactField } from './ContactField';
import { OtherTagsNote } from './OtherTagsNote';

interface ChannelRowProps {
  channel: Channel;
  /** Set for a row with one switch, which has room to lead with the value. */
  single?: boolean;
  /** The row's switches. */
  children: ReactNode;
}

const ROOM_FOR_ICONS = 360;

/** A channel's value beside its switches. A tap, or a tick that lacks a value, opens its field. */
export function ChannelRow({ channel, single, children }: ChannelRowProps) {
  const { draft, editing, errors, tried, change } = useOpenForm();
  const stacked = useLargeText() && !single;
  const { width } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const [triedToClose, setTriedToClose] = useState(false);
  const value = draft.contact[channel];
  const error = errors[`contact.${channel}`];
  if (error && !open) setOpen(true);

  const close = (): void => {
    setTriedToClose(error !== undefined);
    if (error) return;
    setOpen(false);
    if (value) return;
    change(({ visibility }) => ({
      visibility: gridOf((cell) => cell.channel !== channel && isTicked(visibility, cell)),
    }));
  };

  const valueColor = single ? 'text' : 'muted';
  return (
    <View>
      <View style={!stacked && styles.row}>
        <Touchable
          aria-expanded={open}
          onPress={open ? close : () => setOpen(true)}
          style={[styles.channel, !stacked && styles.beside]}
        >
          {(single || width >= ROOM_FOR_ICONS) && <Icon name={CHANNEL_ICONS[channel]} />}
          <View style={styles.beside}>
            <Text variant={single ? 'label' : 'body'} color={single ? 'muted' : 'text'}>
              {t(`tags.channel.${channel}`)}
            </Text>
            <Text
              variant={single ? 'body' : 'label'}
              color={value ? valueColor : 'accentText'}
              // An email has no space to wrap at.
              numberOfLines={value && channel === 'email' ? 1 : 2}
            >
              {value ? displayContact(channel, value) : t(`editor.contact.add.${channel}`)}
            </Text>
          </View>
        </Touchable>
        {children}
      </View>
      {open && (
        <ContactField
          channel={channel}
          error={tried || triedToClose ? error : undefined}
          onDone={close}
        />
      )}
      {(open || value !== editing.base.contact[channel]) && (
        <OtherTagsNote channel={channel} tagId={editing.tagId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  channel: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: SIZE.padding,
    paddingVertical: 6,
    outlineOffset: -2,
  },
  beside: { flex: 1 },
});
