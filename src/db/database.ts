import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter, type Emitter } from '@/utils/observable';
import { createSerialQueue, type SerialQueue } from '@/utils/serial-queue';

import { salvage } from './salvage';
import { setUp } from './set-up';
import { inTransaction, isDamage, mayBeFullDisk, type SqlDriver } from './sql-driver';

export type Queries = SqliteRemoteDatabase;

export type Subject = 'clips' | 'destinations';

export type Database = {
  /** Single statements. They wait for a running transaction, so never use this inside one. */
  db: Queries;
  /** Commits all of `work` or none of it. After damage or a full disk, `work` is run again. */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Query files emit the subject that they changed, after the commit. */
  changes: Emitter<Subject>;
};

/** Puts back what a replaced file has lost. Any database but `fresh` waits until it is done. */
type Restore = (fresh: Database, cause: unknown) => Promise<void>;

export type OpenDatabase = Database & {
  /** It runs after each replacement, before any other statement; now, if opening replaced the file. */
  restoreWith(restore: Restore): Promise<void>;
};

function queriesOver(query: SqlDriver['query']): Queries {
  return drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/**
 * Opens the database, migrated. Whichever statement meets a full disk or a damaged page, now or
 * later, the driver's remedy is applied and the statement is run again.
 */
export async function openDatabase(driver: SqlDriver, migrations: string[]): Promise<OpenDatabase> {
  const queue = createSerialQueue();
  const tx = queriesOver(driver.query);
  const changes = createEmitter<Subject>();
  const { remedies } = driver;
  /** A replacement that fails, or does not help, is not tried again before the next launch. */
  let mayReplace = true;
  let restore: Restore | undefined;
  let unrestored: { cause: unknown } | undefined;

  const databaseOver = (run: SerialQueue): Database => ({
    db: queriesOver((sql, params) => run(() => driver.query(sql, params))),
    transaction: (work) => run(() => inTransaction(driver, () => work(tx))),
    changes,
  });

  /** Call it only while holding the queue. */
  async function restoreLostRows(): Promise<void> {
    if (!restore || !unrestored) return;
    const { cause } = unrestored;
    unrestored = undefined;
    await restore(databaseOver(withRemedies), cause);
  }

  async function withRemedies<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (cause) {
      if (mayBeFullDisk(cause) && (await remedies?.makeRoom())) return withRemedies(work);
      if (!remedies || !isDamage(cause) || !mayReplace) throw cause;
      mayReplace = false;
      await withRemedies(() => remedies.replace((fresh, path) => salvage(fresh, path, migrations)))
        // The connection is a new one, to whichever file.
        .finally(() => withRemedies(() => setUp(driver, migrations)));
      unrestored = { cause };
      await restoreLostRows();
      const result = await withRemedies(work);
      mayReplace = true;
      return result;
    }
  }

  await withRemedies(() => setUp(driver, migrations));
  return {
    ...databaseOver((work) => queue(() => withRemedies(work))),
    restoreWith(next) {
      restore = next;
      return queue(restoreLostRows);
    },
  };
}
