import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useTheme } from '@/hooks/use-theme';

import { MapDrawing } from './map-drawing';
import { scaleBar } from './map-scale';
import type { SurfaceProps } from './map-surface.types';
import { PlainMarkers } from './plain-markers';
import { panned, toPlace, zoomed } from './viewport';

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
          <MapDrawing viewport={viewport} lines={lines} />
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
      <PlainMarkers viewport={viewport} pins={pins} car={car} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scale: { position: 'absolute', left: Spacing.two, bottom: Spacing.two, pointerEvents: 'none' },
  length: { alignSelf: 'flex-start' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
