import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';

import { useScheme } from '@/hooks/use-theme';

import type { SurfaceProps } from './map-surface.types';
import { TileFeatures } from './tile-features';
import { toPlace, type Viewport } from './viewport';

const GLIDE_MS = 300;
/** A region of a full turn has the same west and east edge, which Google's map reads as no width. */
const WIDEST_DEG = 350;

function regionOf(viewport: Viewport): Region {
  const [north, south] = [0, viewport.height].map((y) => toPlace(viewport, { x: 0, y }).lat);
  return {
    latitude: (north + south) / 2,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_DEG, viewport.width / viewport.scale),
  };
}

/** Apple's map on iOS and Google's on Android. */
export function TileMap({ viewport, lines, pins, car, onMove, onTap }: SurfaceProps): ReactElement {
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  // What the map shows already: sending that back would fight the finger that moved it.
  const shown = useRef<Pick<Viewport, 'center' | 'scale'>>(viewport);

  useEffect(() => {
    const { center, scale } = shown.current;
    if (!ready || (center === viewport.center && scale === viewport.scale)) return;
    shown.current = viewport;
    map.current?.animateToRegion(regionOf(viewport), GLIDE_MS);
  }, [ready, viewport]);

  function report({ latitude, longitude, longitudeDelta }: Region): void {
    // Google's map gives east minus west, which is negative over the 180th meridian.
    const spanDeg = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    const seen = { center: { lat: latitude, lon: longitude }, scale: viewport.width / spanDeg };
    shown.current = seen;
    onMove?.((view) => ({ ...view, ...seen }));
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      // Read once by each native map. iOS makes a new one whenever a hidden map is shown again.
      initialRegion={regionOf(viewport)}
      userInterfaceStyle={scheme}
      scrollEnabled={Boolean(onMove)}
      zoomEnabled={Boolean(onMove)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={onMove && report}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onTap?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}>
      <TileFeatures lines={lines} pins={pins} car={car} onTap={onTap} />
    </MapView>
  );
}
