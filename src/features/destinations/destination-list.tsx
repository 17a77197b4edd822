import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Failure } from '@/components/failure';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { MessageCard } from '@/components/message-card';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { forgetDestination, listDestinations } from '@/db/destinations';
import { shownDistance } from '@/features/guidance/turn-distance';
import { useSettings } from '@/features/preferences/use-settings';
import type { Place } from '@/features/routing/routing.types';
import { useCore } from '@/features/use-core';
import { useStored } from '@/features/use-stored';
import { useAnnouncement } from '@/hooks/use-announcement';
import { haversineM, type LatLon } from '@/utils/geo';

import { PlaceRow } from './place-row';
import type { PlaceSearch } from './use-place-search';

type HintProps = { icon: IconName; title: string; text: string };

/** Sits at the top of the list, where the keyboard does not cover it. */
function Hint({ icon, title, text }: HintProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={40} themeColor="textSecondary" />
      <ThemedText type="title3" style={styles.centred}>
        {title}
      </ThemedText>
      <ThemedText type="subheadline" themeColor="textSecondary" style={styles.centred}>
        {text}
      </ThemedText>
    </View>
  );
}

function Label({ text }: { text: string }): ReactElement {
  return (
    <ThemedText role="heading" type="subheadline" themeColor="textSecondary" style={styles.label}>
      {text}
    </ThemedText>
  );
}

type Props = {
  search: PlaceSearch;
  here: LatLon | null;
  routingTo: Place | undefined;
  onChoose(place: Place): void;
};

/** The search's results, or the recent destinations while nothing is typed. */
export function DestinationList({ search, here, routingTo, onChoose }: Props): ReactElement | null {
  const { database, notices } = useCore();
  const { units } = useSettings();
  const recent = useStored(['destinations'], () => listDestinations(database));

  const rowOf = (place: Place, index: number): ReactElement => (
    <PlaceRow
      key={index}
      place={place}
      distance={here && shownDistance(units, haversineM(here, place))}
      routing={place === routingTo}
      onPress={() => onChoose(place)}
      onForget={
        search.phase === 'blank'
          ? () =>
              void forgetDestination(database, place).catch(notices.failure('It was not removed'))
          : undefined
      }
    />
  );

  if (search.phase === 'failed') return null;
  if (search.phase === 'refused') return <MessageCard tone="warning" text={search.reason} />;
  if (search.phase === 'found' && !search.places.length) {
    return (
      <Hint
        icon="search"
        title="No places match"
        text="Try fewer words, or another name for it. The map may not reach that far."
      />
    );
  }
  if (search.phase !== 'blank') {
    return (
      <>
        {search.places[0]?.match === 'partial' && <Label text="No exact match. The closest are:" />}
        {search.places.map(rowOf)}
      </>
    );
  }
  if (recent.error)
    return <Failure what="Recent destinations were not read" error={recent.error} />;
  if (!recent.data) return null;
  if (!recent.data.length) {
    const text = 'Type a place or an address, or paste a map link, coordinates or a plus code.';
    return <Hint icon="navigate" title="Where to?" text={text} />;
  }
  return (
    <>
      <Label text="Recent" />
      {recent.data.map(rowOf)}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: Spacing.two, padding: Spacing.four },
  centred: { textAlign: 'center' },
  label: { fontWeight: '600' },
});
