import Sqlite from 'better-sqlite3';
import { fileURLToPath } from 'node:url';

import { beforeEachTest } from '#test/reset';

import { fakeDisk } from './expo-file-system';

/** `connection` is the one that the app opened last. A relaunch within a test finds its data.
 * With `onDisk`, databases are real files, which is slower. */
export const fakeSqlite = {};

/** A bare path on both platforms. */
export let defaultDatabaseDirectory;

beforeEachTest(() => {
  fakeSqlite.connection = null;
  fakeSqlite.onDisk = false;
  defaultDatabaseDirectory = `${fakeDisk.root}/Documents/SQLite`;
});

/** A database in a folder of its own is always a file. iOS decodes that folder only if it is a URL. */
export async function openDatabaseAsync(name, options, folder) {
  const databasePath = folder
    ? fileURLToPath(`${folder}/${name}`)
    : `${defaultDatabaseDirectory}/${name}`;
  if (fakeSqlite.onDisk && !folder) fakeSqlite.connection = new Sqlite(databasePath);
  const connection = folder
    ? new Sqlite(databasePath)
    : (fakeSqlite.connection ??= new Sqlite(':memory:'));
  let searched = false;
  // Unlike better-sqlite3, the library is not defensive, and leaves foreign keys off.
  connection.unsafeMode();
  connection.pragma('foreign_keys = OFF');
  return {
    databasePath,
    execAsync: async (sql) => void connection.exec(sql),
    async closeAsync() {
      if (searched && options?.finalizeUnusedStatementsBeforeClosing !== false)
        throw new Error('The app crashes: FTS5’s own statements were finalized twice');
      connection.close();
    },
    async prepareAsync(sql) {
      searched ||= sql.includes('MATCH');
      const statement = connection.prepare(sql);
      let failed = false;
      return {
        async executeForRawResultAsync(params) {
          failed = true;
          const rows = statement.reader
            ? statement.raw().all(...params)
            : (statement.run(...params), []);
          failed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}
