import Sqlite from 'better-sqlite3';

import { beforeEachTest } from '#test/reset';

import { fakeDisk } from './expo-file-system';

/** `connection` is the one that the app opened last. A relaunch within a test finds its data. */
export const fakeSqlite = {};

/** A bare path on both platforms. */
export let defaultDatabaseDirectory;

beforeEachTest(() => {
  fakeSqlite.connection = null;
  defaultDatabaseDirectory = `${fakeDisk.root}/Documents/SQLite`;
});

export async function openDatabaseAsync() {
  const connection = (fakeSqlite.connection ??= new Sqlite(':memory:'));
  // Unlike better-sqlite3, the library leaves them off.
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: async (sql) => void connection.exec(sql),
    async prepareAsync(sql) {
      const statement = connection.prepare(sql);
      return {
        async executeForRawResultAsync(params) {
          const rows = statement.reader
            ? statement.raw().all(...params)
            : (statement.run(...params), []);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
  };
}
