import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter, type Emitter } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export type SqlDriver = {
  /** Runs one statement and returns its rows, each an array of columns. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements. */
  exec(sql: string): Promise<void>;
};

export type Queries = SqliteRemoteDatabase;

export type Subject = 'clips' | 'exports' | 'destinations';

export type Database = {
  /** Single statements. They wait for a running transaction, so never use this inside one. */
  db: Queries;
  /** Commits all of `work` or none of it. */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Query files emit the subject that they changed, after the commit. */
  changes: Emitter<Subject>;
};

function queriesOver(query: SqlDriver['query']): Queries {
  return drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/** Opens the database and applies the migrations that it lacks, each one whole or not at all. */
export async function openDatabase(driver: SqlDriver, migrations: string[]): Promise<Database> {
  const queue = createSerialQueue();
  const tx = queriesOver(driver.query);

  const transaction: Database['transaction'] = (work) =>
    queue(async () => {
      await driver.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(tx);
        await driver.exec('COMMIT');
        return result;
      } catch (error) {
        // A full disk has rolled back already and ROLLBACK then fails; the first error is the cause.
        await Promise.allSettled([driver.exec('ROLLBACK')]);
        throw error;
      }
    });

  await driver.exec('PRAGMA journal_mode = WAL');
  const version = Number((await driver.query('PRAGMA user_version', []))[0][0]);
  if (version > migrations.length) {
    throw new Error('These recordings were saved by a newer version. Update the app to open them.');
  }
  for (let next = version; next < migrations.length; next++) {
    await transaction(() => driver.exec(`${migrations[next]}\nPRAGMA user_version = ${next + 1}`));
  }
  // Only now: a migration that rebuilds a table would otherwise cascade into its children.
  await driver.exec('PRAGMA foreign_keys = ON');

  return {
    db: queriesOver((sql, params) => queue(() => driver.query(sql, params))),
    transaction,
    changes: createEmitter<Subject>(),
  };
}
