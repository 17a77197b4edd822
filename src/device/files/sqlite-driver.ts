import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/db/database';

/** Over the async API, which keeps SQL off the JS thread and also works in the browser. */
export function driverOver(connection: SQLiteDatabase): SqlDriver {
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
