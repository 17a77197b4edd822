import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabaseHome } from '@/device/files/sqlite-home';

import type { SqlDriver, SqlValue } from './database';
import bundle from '../../drizzle/migrations';

export const bundledMigrations: string[] = Object.values(bundle.migrations);

/** Over the async API, which keeps SQL off the JS thread and also works in the browser. */
export async function connect(onBackupError: (error: unknown) => void): Promise<SqlDriver> {
  await claimDatabaseHome(onBackupError);
  const connection = await openDatabaseAsync('dashcam.db');
  return {
    exec: (sql) => connection.execAsync(sql),
    async query(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
