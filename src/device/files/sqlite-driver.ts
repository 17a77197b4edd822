import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/db/sql-driver';

/** Over the async API, which keeps SQL off the JS thread and also works in the browser. */
export function driverOver(connection: SQLiteDatabase): SqlDriver {
  return {
    exec: (sql) => connection.execAsync(sql),
    async query(sql, params) {
      const statement = await connection.prepareAsync(sql);
      let rows: SqlValue[][];
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing then fails too, in words that name no cause.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      await statement.finalizeAsync();
      return rows;
    },
  };
}
