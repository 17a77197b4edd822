import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Control } from '@/components/control';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Opacity, Radius, Spacing, Target } from '@/constants/theme';
import { SaveSnapshotButton } from '@/features/export/save-snapshot-button';
import { useSettings } from '@/features/preferences/use-settings';
import { placeText } from '@/features/regions/place-names';
import { usePlaceName } from '@/features/regions/use-regions';
import type { Timeline, TripEvent } from '@/features/timeline/timeline';
import type { TripClip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { speedText, timerText } from '@/utils/format';
import { kmhIn, SPEED_LABELS, type Units } from '@/utils/units';

import { EVENT_LOOKS, peakText } from './event-looks';
import { StoredPicture } from './stored-picture';

export type SnapshotEvent = Extract<TripEvent, { kind: 'snapshot' }>;

type Props = {
  event: TripEvent;
  clip: TripClip;
  timeline: Timeline;
  onGo(event: TripEvent): void;
  onShow(snapshot: SnapshotEvent): void;
};

function factsOf({ event, clip, timeline }: Props, units: Units): string[] {
  const tSec = event.tripSec - clip.tripSec;
  const facts = [timerText(tSec)];
  if ('peakG' in event) facts.push(peakText(event.peakG));
  if (event.kind === 'speeding') {
    facts.push(`limit read as ${Math.round(kmhIn(units, event.limitKmh))} ${SPEED_LABELS[units]}`);
  }
  const speedMps = event.kind === 'impact' ? timeline.motionAt(event.tripSec)?.speedMps : null;
  if (typeof speedMps === 'number') facts.push(`about ${speedText(units, speedMps)}`);
  // An impact during a break is kept with the clip before, and a recovered video can end early.
  const lateSec = Math.round(tSec - clip.durationSec);
  if (lateSec >= 1) facts.push(`${lateSec} s after the video ends`);
  return facts;
}

export function EventRow(props: Props): ReactElement {
  const { event, timeline, onGo, onShow } = props;
  const { backgroundElement } = useTheme();
  const { title, icon, color } = EVENT_LOOKS[event.kind];
  const name = usePlaceName(event.kind === 'impact' ? timeline.motionAt(event.tripSec) : null);
  const place = name && placeText(name);
  const facts = [...factsOf(props, useSettings().units), ...(place ? [place] : [])];
  return (
    <View style={[styles.card, { backgroundColor: backgroundElement }]}>
      <Control
        label={`${title} at ${facts.join(', ')}`}
        hint="Goes to that moment"
        pressedOpacity={Opacity.pressedCard}
        onPress={() => onGo(event)}
        style={styles.seek}>
        <Icon name={icon} themeColor={color} />
        <View style={styles.words}>
          <ThemedText type="headline">{title}</ThemedText>
          <ThemedText type="subheadline" themeColor="textSecondary" tabular>
            {facts.join(' · ')}
          </ThemedText>
        </View>
      </Control>
      {event.kind === 'snapshot' && (
        <View style={styles.snapshot}>
          <Control
            label={`Show the snapshot at ${facts[0]}`}
            pressedOpacity={Opacity.pressedCard}
            onPress={() => onShow(event)}>
            <StoredPicture path={event.filePath} icon="snapshot" style={styles.small} />
          </Control>
          <SaveSnapshotButton snapshot={event} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: Spacing.two,
    paddingRight: Spacing.two,
    borderRadius: Radius.card,
  },
  seek: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    paddingVertical: Spacing.two,
    paddingLeft: Spacing.three,
  },
  words: { flex: 1 },
  snapshot: { flexDirection: 'row', gap: Spacing.one, paddingVertical: Spacing.two },
  small: { width: 72, height: Target.min, borderRadius: Spacing.two },
});
