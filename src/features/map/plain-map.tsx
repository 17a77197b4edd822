import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { ThemedText } from '@/components/themed-text';
import { Opacity, Spacing, Target } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';
import type { Observable } from '@/utils/observable';

import { CAR_PX, CarFace } from './map-faces';
import { gridPath, scaleBar } from './map-scale';
import type { MapPin, Pose, SurfaceProps } from './map-surface.types';
import { OWN_LAYER } from './own-layer';
import { LINE_PX, strokesOf } from './track-drawing';
import { TrackStrokes } from './track-strokes';
import { isInView, panned, toPixel, toPlace, type Viewport, zoomed } from './viewport';

/** A map without tiles: the browser's, and Android's when the build has no Maps key. */
export function PlainMap({
  viewport,
  lines,
  pins,
  car,
  onMove,
  onTap,
}: SurfaceProps): ReactElement {
  const theme = useTheme();
  const bar = scaleBar(viewport, useSettings().units);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(onMove))
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onMove?.((view) => panned(view, changeX, changeY)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(Boolean(onMove))
    .onChange(({ scaleChange, focalX, focalY }) =>
      onMove?.((view) => zoomed(view, scaleChange, { x: focalX, y: focalY })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .enabled(Boolean(onTap))
    .onStart((touch) => onTap?.(toPlace(viewport, touch)));

  return (
    <View testID="plain-map" style={[styles.map, { backgroundColor: theme.backgroundElement }]}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden collapsable={false} style={styles.map}>
          <Svg width={viewport.width} height={viewport.height}>
            <Path d={gridPath(viewport)} stroke={theme.border} strokeOpacity={0.4} />
            {lines && (
              <TrackStrokes
                strokes={strokesOf(lines, viewport)}
                theme={theme}
                width={LINE_PX}
                casing={theme.background}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.scale}>
        <ThemedText
          type="caption2"
          themeColor="textSecondary"
          allowFontScaling={false}
          style={[styles.length, { backgroundColor: theme.backgroundElement }]}>
          {bar.text}
        </ThemedText>
        <View style={[styles.bar, { width: bar.px, borderColor: theme.textSecondary }]} />
      </View>
      {pins
        ?.filter(({ place }) => isInView(viewport, place, -Target.min / 2))
        .map((pin) => (
          <PlacedPin key={pin.key} pin={pin} viewport={viewport} />
        ))}
      {car && <Car car={car} viewport={viewport} />}
    </View>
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

type CarProps = { car: Observable<Pose | null>; viewport: Viewport };

function Car({ car, viewport }: CarProps): ReactElement | null {
  const pose = useObservable(car);
  if (!pose) return null;
  const { x, y } = toPixel(viewport, pose);
  const transform = [
    { translateX: x },
    { translateY: y },
    { rotate: `${pose.headingDeg ?? 0}deg` },
  ];
  return (
    <View testID="car-marker" style={[styles.car, { transform }]}>
      <CarFace pointed={pose.headingDeg !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scale: { position: 'absolute', left: Spacing.two, bottom: Spacing.two, pointerEvents: 'none' },
  length: { alignSelf: 'flex-start' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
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
    left: -CAR_PX / 2,
    top: -CAR_PX / 2,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
});
