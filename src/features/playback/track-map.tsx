import { type ReactElement, useEffect } from 'react';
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
import type { Samples } from '@/features/timeline/samples';
import type { Timeline } from '@/features/timeline/timeline';
import { useTheme } from '@/hooks/use-theme';
import { type Observable, watch } from '@/utils/observable';
import { SPEED_LABELS } from '@/utils/units';

import type { Moment } from './moments';
import { timeAtTap } from './path-tap';
import type { Transport } from './transport';

const PADDING_PX = 24;
const MOMENT_PX = 18;

type Props = { transport: Transport; samples: Samples | null; moments: Moment[]; height: number };

export function TrackMap({ samples, height, ...rest }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  if (samples?.corners.length) return <PathMap samples={samples} height={height} {...rest} />;
  return (
    <View style={[styles.blank, { backgroundColor: backgroundElement }, !samples && { height }]}>
      {samples && (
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
  let last: { tSec: number; pose: Pose | null } | null = null;
  function get(): Pose | null {
    const tSec = timeSec.get();
    if (last?.tSec !== tSec) last = { tSec, pose: timeline.at(tSec) };
    return last.pose;
  }
  return { get, subscribe: (listener) => timeSec.subscribe(() => listener(get())) };
}

function pinsOf({ timeline, knownUntilSec }: Samples, moments: Moment[]): MapPin[] {
  const fixes = timeline.stretches.flat();
  const pins: MapPin[] = fixes.length
    ? [{ key: 'start', place: fixes[0], face: <StartFace /> }]
    : [];
  if (fixes.length > 1 && knownUntilSec === Infinity) {
    pins.push({ key: 'end', place: fixes[fixes.length - 1], face: <IconFace icon="flag" /> });
  }
  for (const { id, tSec, icon, color } of moments) {
    const place = timeline.at(tSec);
    if (place)
      pins.push({
        key: id,
        place,
        face: <IconFace icon={icon} themeColor={color} size={MOMENT_PX} />,
      });
  }
  return pins;
}

function PathMap({
  transport,
  samples,
  moments,
  height,
}: Props & { samples: Samples }): ReactElement {
  const { units } = useSettings();
  const { timeline, corners } = samples;
  const camera = useMapCamera(corners, PADDING_PX);
  const { viewport, move } = camera;
  const lines = speedLines(timeline.stretches, units);
  const car = poseAtPlayhead(transport, timeline);

  // A zoomed map goes after a marker that leaves it, unless the driver has looked elsewhere.
  useEffect(() => {
    if (!viewport) return;
    let wasInView = false;
    return watch(car, (pose) => {
      if (!pose) return;
      const inView = isInView(viewport, pose, CAR_PX / 2);
      if (wasInView && !inView)
        move((view) => ({ ...view, center: { lat: pose.lat, lon: pose.lon } }));
      wasInView = inView;
    });
  }, [car, viewport, move]);

  return (
    <View style={styles.column}>
      <MovableMap
        label="Map of the clip's path"
        camera={camera}
        lines={lines}
        pins={pinsOf(samples, moments)}
        car={car}
        onTap={(place) => {
          const tSec = viewport && timeAtTap(timeline.stretches, viewport, place);
          if (tSec !== null) transport.seek(tSec);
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
  column: { gap: Spacing.two },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Spacing.three,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: Spacing.one },
  swatch: { width: 14, height: 5, borderRadius: Radius.pill },
});
