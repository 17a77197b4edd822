import type { SqlDriver } from '@/db/sql-driver';
import type { Display } from '@/device/display/display.types';
import type { FootageReader } from '@/device/footage/footage.types';
import type { LocationSource } from '@/device/sensors/location.types';
import type { MotionSource } from '@/device/sensors/motion.types';
import type { Core } from '@/features/core';
import type { KeyValueStorage } from '@/features/preferences/settings';
import type { Units } from '@/utils/units';

/** The outside world, as the rules see it. */
export type Devices = Pick<
  Core,
  'clock' | 'newId' | 'files' | 'camera' | 'system' | 'permissions' | 'sound' | 'region'
> & {
  sql: SqlDriver;
  migrations: string[];
  storage: KeyValueStorage;
  footage: FootageReader;
  location: LocationSource;
  motion: MotionSource;
  display: Display;
  /** The region's own, for the default. */
  units: Units;
};
