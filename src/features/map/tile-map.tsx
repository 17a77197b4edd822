import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  type MapMarker,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';

import { useScheme, useTheme } from '@/hooks/use-theme';
import type { LatLon } from '@/utils/geo';
import { type Observable, watch } from '@/utils/observable';

import { CarFace } from './map-faces';
import type { MapPin, Pose, SurfaceProps } from './map-surface.types';
import { LINE_PX, type MapLine } from './track-drawing';
import { toPlace, type Viewport } from './viewport';

const GLIDE_MS = 300;
/** The marker turns in steps of this, since a turn takes a render and a move does not. */
const TURN_STEP_DEG = 3;
/** A region of a full turn has the same west and east edge, which Google's map reads as no width. */
const WIDEST_DEG = 350;
const CENTRED = { x: 0.5, y: 0.5 };

const latLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function regionOf(viewport: Viewport): Region {
  const [north, south] = [0, viewport.height].map((y) => toPlace(viewport, { x: 0, y }).lat);
  return {
    latitude: (north + south) / 2,
    longitude: viewport.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_DEG, viewport.width / viewport.scale),
  };
}

/** No map is left to choose which way round the globe an edge over the 180th meridian runs. */
function splitAtMeridian({ color, points }: MapLine): MapLine[] {
  const parts: MapLine[] = [];
  points.forEach((point, index) => {
    const crosses = index > 0 && Math.abs(point.lon - points[index - 1].lon) > 180;
    if (index === 0 || crosses) parts.push({ color, points: [] });
    parts[parts.length - 1].points.push(point);
  });
  return parts;
}

/** Apple's map on iOS and Google's on Android. */
export function TileMap({ viewport, lines, pins, car, onMove, onTap }: SurfaceProps): ReactElement {
  const theme = useTheme();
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
      {lines?.flatMap(splitAtMeridian).map(({ color, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(latLng)}
          strokeColor={theme[color]}
          strokeWidth={LINE_PX + 1}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {pins?.map((pin) => (
        <PinMarker key={`${scheme} ${pin.key}`} pin={pin} onTap={onTap} />
      ))}
      {car && <Car car={car} />}
    </MapView>
  );
}

type FaceProps = { marker: RefObject<MapMarker | null>; children: ReactNode };

/** Android shows a bitmap of the face, which is blank when taken before layout. */
function Face({ marker, children }: FaceProps): ReactElement {
  return (
    <View collapsable={false} onLayout={() => marker.current?.redraw()}>
      {children}
    </View>
  );
}

type PinProps = Pick<SurfaceProps, 'onTap'> & { pin: MapPin };

function PinMarker({ pin: { place, face, press }, onTap }: PinProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      coordinate={latLng(place)}
      anchor={CENTRED}
      tracksViewChanges={false}
      accessibilityLabel={press?.label}
      // Google's map gives a tap on a marker to that marker alone.
      onPress={press ? press.run : () => onTap?.(place)}>
      <Face marker={marker}>{face}</Face>
    </Marker>
  );
}

type CarProps = { car: Observable<Pose | null> };

function lookOf(pose: Pose | null): 'hidden' | 'dot' | number {
  if (!pose) return 'hidden';
  if (pose.headingDeg === null) return 'dot';
  return Math.round(pose.headingDeg / TURN_STEP_DEG) * TURN_STEP_DEG;
}

function Car({ car }: CarProps): ReactElement | null {
  const look = useSyncExternalStore(car.subscribe, () => lookOf(car.get()));
  if (look === 'hidden') return null;
  return <CarMarker key={typeof look} car={car} turnDeg={look === 'dot' ? null : look} />;
}

function CarMarker({ car, turnDeg }: CarProps & { turnDeg: number | null }): ReactElement | null {
  const marker = useRef<MapMarker>(null);
  // The prop never changes, so no render can put the marker back behind a later move.
  const [first] = useState(car.get);
  useEffect(
    () => watch(car, (pose) => pose && marker.current?.setCoordinates(latLng(pose))),
    [car],
  );
  if (!first) return null;
  // Apple's map ignores a marker's rotation, and Google's ignores a change to its face.
  const [faceDeg, markerDeg] = Platform.OS === 'ios' ? [turnDeg ?? 0, 0] : [0, turnDeg ?? 0];
  return (
    <Marker
      ref={marker}
      testID="car-marker"
      coordinate={latLng(first)}
      anchor={CENTRED}
      rotation={markerDeg}
      zIndex={1}
      tracksViewChanges={false}>
      <Face marker={marker}>
        <View testID="car-face" style={{ transform: [{ rotate: `${faceDeg}deg` }] }}>
          <CarFace pointed={turnDeg !== null} />
        </View>
      </Face>
    </Marker>
  );
}
