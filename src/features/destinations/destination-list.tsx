import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Failure } from '@/components/failure';
import { MessageCard } from '@/components/message-card';
import { ThemedText } from '@/components/themed-text';
import { forgetDestination, listDestinations } from '@/db/destinations';
import { shownDistance } from '@/features/guidance/turn-distance';
import { useSettings } from '@/features/preferences/use-settings';
import type { Place } from '@/features/routing/routing.types';
import { useCore } from '@/features/use-core';
import { useStored } from '@/features/use-stored';
import { haversineM, type LatLon } from '@/utils/geo';

import { Hint } from './hint';
import { PlaceRow } from './place-row';
import type { PlaceSearch } from './use-place-search';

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
  label: { fontWeight: '600' },
});
