import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Platform, View } from 'react-native';
import { type LatLng, type MapMarker, Marker, Polyline } from 'react-native-maps';

import { useScheme, useTheme } from '@/hooks/use-theme';
import type { LatLon } from '@/utils/geo';
import { type Observable, watch } from '@/utils/observable';

import { CAR_PX, CarFace } from './map-faces';
import type { MapPin, Pose, SurfaceProps } from './map-surface.types';
import { LINE_PX, type MapLine } from './track-drawing';

/** The marker turns in steps of this, since a turn takes a render and a move does not. */
const TURN_STEP_DEG = 3;
const CENTRED = { x: 0.5, y: 0.5 };

export const latLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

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

type Props = Pick<SurfaceProps, 'lines' | 'pins' | 'car' | 'onTap'> & {
  linePx?: number;
  carPx?: number;
};

/** The lines, the pins and the car, as children of the phone's own map. */
export function TileFeatures({
  lines,
  pins,
  car,
  onTap,
  linePx = LINE_PX,
  carPx = CAR_PX,
}: Props): ReactElement {
  const theme = useTheme();
  const scheme = useScheme();
  return (
    <>
      {lines?.flatMap(splitAtMeridian).map(({ color, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(latLng)}
          strokeColor={theme[color]}
          strokeWidth={linePx + 1}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {pins?.map((pin) => (
        <PinMarker key={`${scheme} ${pin.key}`} pin={pin} onTap={onTap} />
      ))}
      {car && <Car car={car} size={carPx} />}
    </>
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
      // Neither map hands `accessibilityLabel` to a screen reader. Both read out the title.
      title={press?.label}
      // Google's map gives a tap on a marker to that marker alone.
      onPress={() => {
        if (!press) return onTap?.(place);
        marker.current?.hideCallout();
        press.run();
      }}>
      <Face marker={marker}>{face}</Face>
    </Marker>
  );
}

type CarProps = { car: Observable<Pose | null>; size: number };

function lookOf(pose: Pose | null): 'hidden' | 'dot' | number {
  if (!pose) return 'hidden';
  if (pose.headingDeg === null) return 'dot';
  return Math.round(pose.headingDeg / TURN_STEP_DEG) * TURN_STEP_DEG;
}

function Car({ car, size }: CarProps): ReactElement | null {
  const look = useSyncExternalStore(car.subscribe, () => lookOf(car.get()));
  if (look === 'hidden') return null;
  return (
    <CarMarker key={typeof look} car={car} size={size} turnDeg={look === 'dot' ? null : look} />
  );
}

function CarMarker({
  car,
  size,
  turnDeg,
}: CarProps & { turnDeg: number | null }): ReactElement | null {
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
          <CarFace pointed={turnDeg !== null} size={size} />
        </View>
      </Face>
    </Marker>
  );
}
