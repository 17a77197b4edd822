import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Overlay, Radius, Spacing } from '@/constants/theme';
import type { RawFix } from '@/device/sensors/location.types';
import type { Directions } from '@/features/guidance/directions';
import { useTheme } from '@/hooks/use-theme';

import { follow, type Following } from './following';
import type { Area } from './glide';
import { IconFace, TurnFace } from './map-faces';
import { DrivingSurface } from './map-surface';
import type { MapPin } from './map-surface.types';
import { pointAt, routeAhead } from './route-ahead';
import { routeNear } from './route-index';
import type { MapLine } from './track-drawing';
import { useGlide } from './use-glide';
import { useSize } from './use-size';
import { type Size, viewAround } from './viewport';

/** The panel moves a few pixels a second, and needs fewer frames beside the running camera. */
const PANEL = { framesPerSec: 15, linePx: 5, carPx: 32, pinPx: 22 };
const LARGE = { framesPerSec: 30, linePx: 10, carPx: 56, pinPx: 32 };

/** Off the route, it is looked for this many times as far as the map shows ahead. */
const ROUTE_REACH = 4;

type Props = {
  position: RawFix | null;
  directions: Directions | null;
  /** Makes it the large map. This is the part of it that no banner or control covers. */
  open?: Area;
};

/** Follows the car, heading up. It fills its parent and takes no touches. */
export function FollowMap({ position, directions, open }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const [size, onLayout] = useSize();
  const [following, setFollowing] = useState<Following | null>(null);
  if (position && position.atSec !== following?.fix.atSec) {
    const turnInM = directions?.situation.kind === 'turn' ? directions.distanceM : undefined;
    setFollowing(follow(following, position, turnInM));
  }

  return (
    <View
      role="img"
      aria-label={position ? 'Map of your position' : 'Map: waiting for GPS'}
      onLayout={onLayout}
      style={[styles.fill, { backgroundColor: backgroundElement }]}>
      {size && following && (
        <Surroundings {...{ size, following, directions, open }} located={position !== null} />
      )}
      {!position && (
        <View
          style={[
            styles.centred,
            open
              ? { left: open.x, top: open.y, width: open.width, height: open.height }
              : styles.fill,
          ]}>
          <View style={styles.waiting}>
            <Icon name="locationOff" themeColor="onFill" />
            <ThemedText
              type="caption1"
              themeColor="onFill"
              maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
              style={styles.text}>
              Waiting for GPS
            </ThemedText>
          </View>
        </View>
      )}
    </View>
  );
}

type SurroundingsProps = Omit<Props, 'position'> & {
  size: Size;
  following: Following;
  located: boolean;
};

function Surroundings({
  size,
  following,
  located,
  directions,
  open,
}: SurroundingsProps): ReactElement {
  const { framesPerSec, pinPx, ...sizes } = open ? LARGE : PANEL;
  const whole = useMemo(() => ({ x: 0, y: 0, ...size }), [size]);
  const onRoute = directions?.situation.kind === 'turn' ? directions : null;
  const moving = useGlide({ following, onRoute, located, size, open: open ?? whole, framesPerSec });
  return (
    <DrivingSurface
      {...moving}
      {...sizes}
      near={following.fix}
      lines={linesOf(following, directions, size)}
      pins={directions ? pinsOf(directions, pinPx) : []}
    />
  );
}

/** The trail only without a route: Apple's map puts whichever line changed last on top. */
function linesOf(following: Following, directions: Directions | null, size: Size): MapLine[] {
  if (!directions) return [{ color: 'textSecondary', points: following.trail }];
  const around = viewAround(following.fix, size, ROUTE_REACH * following.aheadM);
  const parts =
    directions.status === 'onRoute'
      ? [routeAhead(directions)]
      : routeNear(directions.course.points, around);
  return parts.map((points) => ({ color: 'blue', points }));
}

function pinsOf({ course, situation, next }: Directions, size: number): MapPin[] {
  const pins: MapPin[] = [
    {
      key: `destination ${size}`,
      place: course.pin,
      face: <IconFace icon="flag" size={size} />,
    },
  ];
  if (situation.kind === 'turn' && next.maneuver !== 'arrive') {
    pins.push({
      key: `turn ${size} ${next.offsetM}`,
      place: pointAt(course, next.offsetM),
      face: <TurnFace instruction={next} size={size} />,
    });
  }
  return pins;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  centred: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  waiting: {
    alignItems: 'center',
    gap: Spacing.one,
    padding: Spacing.two,
    borderRadius: Radius.control,
    backgroundColor: Overlay.label,
  },
  text: { textAlign: 'center' },
});
