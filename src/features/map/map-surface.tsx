import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { SurfaceProps } from './map-surface.types';
import { PlainMap } from './plain-map';
import { TileMap } from './tile-map';

/** Google's map crashes the app when it mounts without a key. Apple's needs none. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasTiles ? <TileMap {...props} /> : <PlainMap {...props} />;
}
