import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { DrivingPlainMap } from './driving-plain-map';
import { DrivingTileMap } from './driving-tile-map';
import type { DrivingSurfaceProps, SurfaceProps } from './map-surface.types';
import { PlainMap } from './plain-map';
import { TileMap } from './tile-map';

/** Google's map crashes the app when it mounts without a key. Apple's needs none. */
const hasTiles = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export function MapSurface(props: SurfaceProps): ReactElement {
  return hasTiles() ? <TileMap {...props} /> : <PlainMap {...props} />;
}

export function DrivingSurface(props: DrivingSurfaceProps): ReactElement {
  return hasTiles() ? <DrivingTileMap {...props} /> : <DrivingPlainMap {...props} />;
}
