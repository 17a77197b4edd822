import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Overlay, Spacing } from '@/constants/theme';
import type { RawFix } from '@/device/sensors/location.types';
import { useTheme } from '@/hooks/use-theme';
import type { LatLon } from '@/utils/geo';
import { createObservable } from '@/utils/observable';

import { follow, type Following } from './following';
import { IconFace } from './map-faces';
import { MapSurface } from './map-surface';
import type { MapPin } from './map-surface.types';
import { routeNear } from './route-index';
import type { MapLine } from './track-drawing';
import { useSize } from './use-size';
import { type Size, viewAround } from './viewport';

type Props = { position: RawFix | null; route: LatLon[] | null };

/** Keeps the car in its middle, north up. It fills its parent and takes no touches. */
export function FollowMap({ position, route }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const [size, onLayout] = useSize();
  const [following, setFollowing] = useState<Following | null>(null);
  if (position && position.atSec !== following?.fix.atSec)
    setFollowing(follow(following, position));

  return (
    <View
      role="img"
      aria-label={position ? 'Map of your position' : 'Map: waiting for GPS'}
      onLayout={onLayout}
      style={[styles.fill, { backgroundColor: backgroundElement }]}>
      {size && following && (
        <Surroundings size={size} following={following} located={position !== null} route={route} />
      )}
      {!position && (
        <View style={[styles.fill, styles.waiting]}>
          <Icon name="locationOff" themeColor="onFill" />
          <ThemedText
            type="caption1"
            themeColor="onFill"
            maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
            style={styles.text}>
            Waiting for GPS
          </ThemedText>
        </View>
      )}
    </View>
  );
}

type SurroundingsProps = {
  size: Size;
  following: Following;
  located: boolean;
  route: LatLon[] | null;
};

function Surroundings({ size, following, located, route }: SurroundingsProps): ReactElement {
  const { fix, headingDeg, spanM, trail } = following;
  const viewport = viewAround(fix, size, spanM);
  const lines: MapLine[] = [
    ...(route ? routeNear(route, viewport) : []).map((points): MapLine => ({
      color: 'blue',
      points,
    })),
    { color: 'textSecondary', points: trail },
  ];
  const destination = route?.[route.length - 1];
  const pins: MapPin[] = destination
    ? [{ key: 'destination', place: destination, face: <IconFace icon="flag" /> }]
    : [];
  const car = createObservable(located ? { lat: fix.lat, lon: fix.lon, headingDeg } : null);
  return <MapSurface viewport={viewport} lines={lines} pins={pins} car={car} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  waiting: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.one,
    padding: Spacing.two,
    backgroundColor: Overlay.label,
  },
  text: { textAlign: 'center' },
});
