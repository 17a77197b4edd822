import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera } from 'react-native-maps';

import { useScheme } from '@/hooks/use-theme';
import { RAD_PER_DEG } from '@/utils/geo';
import { watch } from '@/utils/observable';

import type { DrivingSurfaceProps } from './map-surface.types';
import { latLng, TileFeatures } from './tile-features';
import { metresPerPx, type Viewport } from './viewport';

/** Google's world is this many points wide at zoom 0. */
const WORLD_PX = 256;
/** What Apple's camera sees from top to bottom. */
const FIELD_OF_VIEW_DEG = 30;

/** Google's map reads the zoom and Apple's the altitude. */
function cameraOf(view: Viewport): Camera {
  const halfHeightM = (view.height / 2) * metresPerPx(view);
  return {
    center: latLng(view.center),
    heading: (((view.bearingDeg ?? 0) % 360) + 360) % 360,
    pitch: 0,
    zoom: Math.log2((view.scale * 360) / WORLD_PX),
    altitude: halfHeightM / Math.tan((FIELD_OF_VIEW_DEG / 2) * RAD_PER_DEG),
  };
}

export function DrivingTileMap({ viewport, ...features }: DrivingSurfaceProps): ReactElement {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [initialCamera] = useState(() => cameraOf(viewport.get()));

  // Step by step, as `animateCamera` takes no duration on Apple's map and would stop at each fix.
  useEffect(() => {
    if (ready) return watch(viewport, (view) => map.current?.setCamera(cameraOf(view)));
  }, [ready, viewport]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      userInterfaceStyle={useScheme()}
      // Without it Apple's map ignores the heading. No touch reaches this map.
      rotateEnabled
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}>
      <TileFeatures {...features} />
    </MapView>
  );
}
