import { openDatabaseAsync } from 'expo-sqlite';

import { driverOver } from '@/device/files/sqlite-driver';
import { claimDatabaseHome } from '@/device/files/sqlite-home';

import type { SqlDriver } from './database';
import bundle from '../../drizzle/migrations';

export const bundledMigrations: string[] = Object.values(bundle.migrations);

export async function connect(onBackupError: (error: unknown) => void): Promise<SqlDriver> {
  await claimDatabaseHome(onBackupError);
  return driverOver(await openDatabaseAsync('dashcam.db'));
}
