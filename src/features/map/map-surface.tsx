import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useStreetMap } from '@/features/regions/use-regions';
import { useOnline } from '@/hooks/use-online';
import type { LatLon } from '@/utils/geo';

import { DrivingPlainMap } from './driving-plain-map';
import { DrivingTileMap } from './driving-tile-map';
import type { DrivingSurfaceProps, SurfaceProps } from './map-surface.types';
import { PlainMap } from './plain-map';
import { TileMap } from './tile-map';

/** Google's map crashes the app when it mounts without a key. Apple's needs none. */
const hasTileMap = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

/** With no network the phone's own map goes blank, so a region's streets take its place. */
function useTiles(place: LatLon): boolean {
  const online = useOnline();
  const streets = useStreetMap();
  return hasTileMap() && (online || !streets.covers(place));
}

export function MapSurface(props: SurfaceProps): ReactElement {
  return useTiles(props.viewport.center) ? <TileMap {...props} /> : <PlainMap {...props} />;
}

export function DrivingSurface(props: DrivingSurfaceProps): ReactElement {
  const tiles = useTiles(props.near);
  return tiles ? <DrivingTileMap {...props} /> : <DrivingPlainMap {...props} />;
}
