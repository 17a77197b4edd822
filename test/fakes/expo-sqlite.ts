import Sqlite from 'better-sqlite3';
import { fileURLToPath } from 'node:url';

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

/** Only a database in a folder of its own is a file. iOS decodes that folder only if it is a URL. */
export async function openDatabaseAsync(name, options, folder) {
  const connection = folder
    ? new Sqlite(fileURLToPath(`${folder}/${name}`))
    : (fakeSqlite.connection ??= new Sqlite(':memory:'));
  let searched = false;
  // Unlike better-sqlite3, the library leaves them off.
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: async (sql) => void connection.exec(sql),
    async closeAsync() {
      if (searched && options?.finalizeUnusedStatementsBeforeClosing !== false)
        throw new Error('The app crashes: FTS5’s own statements were finalized twice');
      connection.close();
    },
    async prepareAsync(sql) {
      searched ||= sql.includes('MATCH');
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
