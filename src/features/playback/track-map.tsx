import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing } from '@/constants/theme';
import { CAR_PX, IconFace, StartFace } from '@/features/map/map-faces';
import type { MapPin, Pose } from '@/features/map/map-surface.types';
import { MovableMap } from '@/features/map/movable-map';
import { BAND_COLORS, BAND_LIMITS, type SpeedBand } from '@/features/map/speed-bands';
import { speedLines } from '@/features/map/track-drawing';
import { useMapCamera } from '@/features/map/use-map-camera';
import { isInView } from '@/features/map/viewport';
import { useSettings } from '@/features/preferences/use-settings';
import type { Timeline, TripEvent } from '@/features/timeline/timeline';
import type { Fix } from '@/features/timeline/track';
import { holds, spanOf, type TripClip } from '@/features/timeline/trip';
import { useTheme } from '@/hooks/use-theme';
import { type Observable, watch } from '@/utils/observable';
import { SPEED_LABELS } from '@/utils/units';

import { EVENT_LOOKS, weightiest, weightOf } from './event-looks';
import { timeAtTap } from './path-tap';
import type { Transport } from './transport';

const PADDING_PX = 24;
const EVENT_PX = 18;
/** More pins than this hide the path, and each is a native view. */
const MOST_PINS = 20;

type Props = {
  transport: Transport;
  clip: TripClip;
  timeline: Timeline | null;
  events: TripEvent[];
  height: number;
};

/** The open clip's path, as far as its video covers it. */
export function TrackMap({ timeline, ...rest }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const { clip, height } = rest;
  const path = timeline && holds(timeline, clip.tripSec) ? timeline.path(spanOf(clip)) : null;
  if (timeline && path?.length) return <PathMap timeline={timeline} path={path} {...rest} />;
  return (
    <View style={[styles.blank, { backgroundColor: backgroundElement }, !path && { height }]}>
      {path && (
        <>
          <Icon name="locationOff" size={24} themeColor="textSecondary" />
          <ThemedText type="subheadline" themeColor="textSecondary" style={styles.centred}>
            This clip has no GPS track.
          </ThemedText>
        </>
      )}
    </View>
  );
}

function poseAtPlayhead({ timeSec }: Transport, timeline: Timeline): Observable<Pose | null> {
  let last: { sec: number; pose: Pose | null } | null = null;
  function get(): Pose | null {
    const sec = timeSec.get();
    if (last?.sec !== sec) last = { sec, pose: timeline.motionAt(sec) };
    return last.pose;
  }
  return { get, subscribe: (listener) => timeSec.subscribe(() => listener(get())) };
}

function pinsOf(timeline: Timeline, places: Fix[], events: TripEvent[]): MapPin[] {
  const pins: MapPin[] = [{ key: 'start', place: places[0], face: <StartFace /> }];
  if (places.length > 1)
    pins.push({ key: 'end', place: places[places.length - 1], face: <IconFace icon="flag" /> });
  // The weightiest last, on top.
  const pinned = [...weightiest(events, MOST_PINS)].sort(
    (one, other) => weightOf(one) - weightOf(other),
  );
  for (const { id, kind, tripSec } of pinned) {
    const { icon, color } = EVENT_LOOKS[kind];
    const place = timeline.motionAt(tripSec);
    if (place)
      pins.push({
        key: id,
        place,
        face: <IconFace icon={icon} themeColor={color} size={EVENT_PX} />,
      });
  }
  return pins;
}

function PathMap({
  transport,
  clip,
  timeline,
  path,
  events,
  height,
}: Props & { timeline: Timeline; path: Fix[][] }): ReactElement {
  const { units } = useSettings();
  const places = path.flat();
  const camera = useMapCamera(places, PADDING_PX);
  const { viewport, move } = camera;
  const lines = speedLines(path, units);
  const car = poseAtPlayhead(transport, timeline);

  const refit = useEffectEvent(camera.refit);
  useEffect(() => refit(), [clip.id]);

  // A zoomed map goes after a marker that leaves it, unless the driver has looked elsewhere.
  useEffect(() => {
    if (!viewport) return;
    let wasInView = false;
    return watch(car, (pose) => {
      if (!pose || !holds(spanOf(clip), transport.timeSec.get())) return;
      const inView = isInView(viewport, pose, CAR_PX / 2);
      if (wasInView && !inView)
        move((view) => ({ ...view, center: { lat: pose.lat, lon: pose.lon } }));
      wasInView = inView;
    });
  }, [car, viewport, move, clip, transport]);

  return (
    <View style={styles.column}>
      <MovableMap
        label="Map of the clip's path"
        camera={camera}
        lines={lines}
        pins={pinsOf(timeline, places, events)}
        car={car}
        onTap={(place) => {
          const tripSec = viewport && timeAtTap(path, viewport, place);
          if (tripSec !== null) transport.seek(tripSec);
        }}
        style={{ height }}
      />
      <Legend withUnknown={lines.some(({ color }) => color === BAND_COLORS.unknown)} />
    </View>
  );
}

function Legend({ withUnknown }: { withUnknown: boolean }): ReactElement {
  const theme = useTheme();
  const { units } = useSettings();
  const [low, high] = BAND_LIMITS[units];
  const entries: [SpeedBand, string][] = [
    ['slow', `Under ${low}`],
    ['medium', `${low}–${high}`],
    ['fast', `Over ${high} ${SPEED_LABELS[units]}`],
  ];
  if (withUnknown) entries.push(['unknown', 'Unknown']);
  return (
    <View style={styles.legend}>
      {entries.map(([band, text]) => (
        <View key={band} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: theme[BAND_COLORS[band]] }]} />
          <ThemedText type="caption1" themeColor="textSecondary">
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    gap: Spacing.two,
    padding: Spacing.four,
    borderRadius: Radius.card,
  },
  centred: { textAlign: 'center' },
  column: { gap: Spacing.one },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Spacing.three,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: Spacing.one },
  swatch: { width: 14, height: 5, borderRadius: Radius.pill },
});
