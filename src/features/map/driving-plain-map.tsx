import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '@/hooks/use-observable';

import { MapDrawing } from './map-drawing';
import type { DrivingSurfaceProps } from './map-surface.types';
import { OWN_LAYER } from './own-layer';
import { PlainMarkers } from './plain-markers';
import { cornersOf, isInView, toPixel, type Viewport } from './viewport';

/** The drawing reaches past each edge by this share of the view's longer side. */
const MARGIN_SHARE = 0.16;
/** A drawing that is scaled further looks soft, and its names the wrong size. */
const MAX_STRETCH = 1.2;

function withMargin(view: Viewport): Viewport {
  const extraPx = 2 * Math.round(MARGIN_SHARE * Math.max(view.width, view.height));
  return { ...view, width: view.width + extraPx, height: view.height + extraPx };
}

function serves(drawn: Viewport, view: Viewport): boolean {
  return (
    Math.max(view.scale / drawn.scale, drawn.scale / view.scale) < MAX_STRETCH &&
    cornersOf(view).every((corner) => isInView(drawn, corner))
  );
}

/** Slides and turns one drawing under the car, and draws anew only when its edge would show. */
export function DrivingPlainMap({
  viewport,
  lines,
  linePx,
  ...markers
}: DrivingSurfaceProps): ReactElement {
  const view = useObservable(viewport);
  const [drawnFor, setDrawnFor] = useState(() => ({ view, drawn: withMargin(view) }));
  const { drawn } = drawnFor;
  if (drawnFor.view !== view && !serves(drawn, view))
    setDrawnFor({ view, drawn: withMargin(view) });

  const { width, height, center, scale, bearingDeg = 0 } = drawn;
  const { x, y } = toPixel(view, center);
  const transform = [
    { translateX: x - width / 2 },
    { translateY: y - height / 2 },
    { rotate: `${bearingDeg - (view.bearingDeg ?? 0)}deg` },
    { scale: view.scale / scale },
  ];
  return (
    <View testID="plain-map" style={styles.map}>
      <View aria-hidden testID="map-drawing" style={[styles.drawing, { width, height, transform }]}>
        <MapDrawing viewport={drawn} lines={lines} linePx={linePx} />
      </View>
      <PlainMarkers viewport={view} {...markers} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  drawing: { position: 'absolute', left: 0, top: 0, ...OWN_LAYER },
});
