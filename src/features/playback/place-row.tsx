import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from '@/components/control';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target } from '@/constants/theme';
import { openInMaps } from '@/device/system/open-place';
import { OWN_LAYER } from '@/features/map/own-layer';
import { placeText } from '@/features/regions/place-names';
import { usePlaceName, useStreetMap } from '@/features/regions/use-regions';
import type { Moment } from '@/features/timeline/timeline';
import { useCore } from '@/features/use-core';
import { useTheme } from '@/hooks/use-theme';
import { PlainError } from '@/utils/errors';
import { coordinatesText } from '@/utils/format';
import type { LatLon } from '@/utils/geo';
import type { Observable } from '@/utils/observable';

import { useDerived } from './use-derived';
import { useThrottled } from './use-throttled';

const NAME_EVERY_SEC = 0.3;

type Props = { moment: Observable<Moment | null>; onPause(): void };

/** Where the car is at the playhead, and ways to take that elsewhere. */
export function PlaceRow({ moment, onPause }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const { notices } = useCore();
  const isKnown = useDerived(moment, (now) => Boolean(now?.motion));

  /** Pauses first, so that the place taken is the one left on screen. */
  const withPlace = (take: (place: LatLon) => Promise<void>, what: string) => () => {
    onPause();
    const place = moment.get()?.motion;
    if (place) take(place).catch(notices.failure(what));
  };

  async function copy(place: LatLon): Promise<void> {
    if (!(await setStringAsync(coordinatesText(place))))
      throw new PlainError('the clipboard refused them');
    notices.flash('Coordinates copied', 'success');
  }

  return (
    <View style={[styles.card, { backgroundColor: backgroundElement }]}>
      <StreetAndTown moment={moment} />
      <PlaceWords moment={moment} />
      <View style={styles.links}>
        <Link
          label="Copy"
          hint="Copies the coordinates"
          disabled={!isKnown}
          onPress={withPlace(copy, 'The coordinates were not copied')}
        />
        <Link
          label="Open in Maps"
          disabled={!isKnown}
          onPress={withPlace(openInMaps, 'No maps app could be opened')}
        />
      </View>
    </View>
  );
}

function StreetAndTown({ moment }: Pick<Props, 'moment'>): ReactElement | null {
  const position = useThrottled(moment, NAME_EVERY_SEC)?.motion ?? null;
  const name = usePlaceName(position, { steady: true });
  const hasStreets = !useStreetMap().isEmpty;
  // The line stays where a name is unsure, so that nothing below it jumps.
  return hasStreets ? (
    <ThemedText
      testID="place-name"
      type="subheadline"
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.name}>
      {(name && placeText(name)) ?? '\u00a0'}
    </ThemedText>
  ) : null;
}

function PlaceWords({ moment }: Pick<Props, 'moment'>): ReactElement {
  const coordinates = useDerived(moment, (now) => now?.motion && coordinatesText(now.motion));
  return (
    <View style={styles.words}>
      <ThemedText
        testID="coordinates"
        type="subheadline"
        themeColor={coordinates ? 'text' : 'textSecondary'}
        tabular
        selectable>
        {coordinates ?? 'No position'}
      </ThemedText>
    </View>
  );
}

function Link(props: Omit<Parameters<typeof Control>[0], 'pressedOpacity'>): ReactElement {
  return (
    <Control {...props} pressedOpacity={Opacity.pressedCard} style={styles.link}>
      <ThemedText type="subheadline" themeColor="accentText">
        {props.label}
      </ThemedText>
    </Control>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.one,
    borderRadius: Radius.card,
    ...OWN_LAYER,
  },
  name: {
    fontWeight: '600',
    width: '100%',
    paddingTop: Spacing.two,
    paddingHorizontal: Spacing.two,
    marginBottom: -Spacing.two,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: Target.min,
    justifyContent: 'center',
    paddingLeft: Spacing.two,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  link: {
    minWidth: Target.min,
    minHeight: Target.min,
    justifyContent: 'center',
    paddingHorizontal: Spacing.two,
  },
});
