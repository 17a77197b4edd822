import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Opacity, Target } from '@/constants/theme';
import { useObservable } from '@/hooks/use-observable';
import type { Observable } from '@/utils/observable';

import { CAR_PX, CarFace } from './map-faces';
import type { MapPin, Pose, SurfaceProps } from './map-surface.types';
import { OWN_LAYER } from './own-layer';
import { StreetCredit } from './street-layers';
import { isInView, toPixel, type Viewport } from './viewport';

type Props = Pick<SurfaceProps, 'viewport' | 'pins' | 'car'> & { carPx?: number };

/** The streets' credit, the pins and the car, above a drawn map. */
export function PlainMarkers({ viewport, pins, car, carPx = CAR_PX }: Props): ReactElement {
  return (
    <>
      <StreetCredit viewport={viewport} />
      {pins
        ?.filter(({ place }) => isInView(viewport, place, -Target.min / 2))
        .map((pin) => (
          <PlacedPin key={pin.key} pin={pin} viewport={viewport} />
        ))}
      {car && <Car car={car} viewport={viewport} size={carPx} />}
    </>
  );
}

function PlacedPin({ pin, viewport }: { pin: MapPin; viewport: Viewport }): ReactElement {
  const { x, y } = toPixel(viewport, pin.place);
  const spot = [styles.pin, { left: x - Target.min / 2, top: y - Target.min / 2 }];
  if (!pin.press)
    return (
      <View testID={`pin ${pin.key}`} style={[spot, styles.inert]}>
        {pin.face}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={pin.press.label}
      onPress={pin.press.run}
      style={({ pressed }) => [spot, pressed && { opacity: Opacity.pressedControl }]}>
      {pin.face}
    </Pressable>
  );
}

type CarProps = { car: Observable<Pose | null>; viewport: Viewport; size: number };

function Car({ car, viewport, size }: CarProps): ReactElement | null {
  const pose = useObservable(car);
  if (!pose) return null;
  const { x, y } = toPixel(viewport, pose);
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${pose.headingDeg ?? 0}deg` },
  ];
  return (
    <View testID="car-marker" style={[styles.car, { transform, margin: -size / 2 }]}>
      <CarFace pointed={pose.headingDeg !== null} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: Target.min,
    height: Target.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  car: {
    position: 'absolute',
    left: 0,
    top: 0,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
});
