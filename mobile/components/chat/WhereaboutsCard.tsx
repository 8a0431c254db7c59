import { whereaboutsHeading } from '@qr-tag/core/message-text';
import type { Whereabouts } from '@qr-tag/core/whereabouts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { conversationTexts, currentLanguage } from '@/locales';
import { CopyableFact } from './CopyableFact';
import { Note } from './Note';

const CALENDAR_DAY = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;

interface WhereaboutsCardProps {
  whereabouts: Whereabouts;
  /** A pinned card shortens a long place, and copies the place or the reference at a tap. */
  pinned?: boolean;
}

const PlainFact = ({ children }: { children: ReactNode }) => (
  <View style={styles.fact}>{children}</View>
);

/** The inside of the card, for a bubble or a panel to frame. */
export function WhereaboutsCard({ whereabouts, pinned }: WhereaboutsCardProps) {
  const { place, reference, keptUntil } = whereabouts;
  const texts = conversationTexts();
  const Fact = pinned ? CopyableFact : PlainFact;
  const heading = whereaboutsHeading(texts, whereabouts);
  if (!place) return <Text variant="strong">{heading}</Text>;
  return (
    <View>
      <Note icon="map-marker" text={heading} />
      <Fact text={place}>
        <Text variant="strong" selectable={!pinned} numberOfLines={pinned ? 2 : undefined}>
          {place}
        </Text>
      </Fact>
      <View style={styles.details}>
        {reference ? (
          <Fact text={reference}>
            <Text variant="label" color="muted">
              {texts.reference}
            </Text>
            <Text selectable={!pinned} numberOfLines={pinned ? 1 : undefined}>
              {reference}
            </Text>
          </Fact>
        ) : null}
        {keptUntil ? (
          <PlainFact>
            <Text variant="label" color="muted">
              {texts.keptUntil}
            </Text>
            <Text>{new Date(keptUntil).toLocaleDateString(currentLanguage(), CALENDAR_DAY)}</Text>
          </PlainFact>
        ) : null}
      </View>
    </View>
  );
}

/** The pinned card in one line, for when the messages need the room. */
export function WhereaboutsLine({ whereabouts }: { whereabouts: Whereabouts }) {
  const { place, reference } = whereabouts;
  if (!place) return <WhereaboutsCard whereabouts={whereabouts} />;
  return (
    <View style={styles.line}>
      <Icon name="map-marker" size={16} color="muted" />
      <View style={styles.place}>
        <CopyableFact text={place}>
          <Text variant="strong" numberOfLines={1}>
            {place}
          </Text>
        </CopyableFact>
      </View>
      {reference ? (
        <View style={styles.reference}>
          <CopyableFact text={reference}>
            <Text numberOfLines={1}>{reference}</Text>
          </CopyableFact>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%', paddingVertical: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  place: { flex: 1 },
  reference: { maxWidth: '40%', marginStart: 10 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 28 },
});
