import { openDatabaseAsync } from 'expo-sqlite';

import { driverOver } from '@/device/files/sqlite-driver';
import { claimDatabaseHome, removeDatabase } from '@/device/files/sqlite-home';

import type { SqlFiles } from './database-file';
import bundle from '../../drizzle/migrations';

export const bundledMigrations: string[] = Object.values(bundle.migrations);

export async function openSqlFiles(onBackupError: (error: unknown) => void): Promise<SqlFiles> {
  await claimDatabaseHome(onBackupError);
  return {
    remove: removeDatabase,
    async open(name) {
      const file = await openDatabaseAsync(name);
      return { ...driverOver(file), path: file.databasePath, close: () => file.closeAsync() };
    },
  };
}
