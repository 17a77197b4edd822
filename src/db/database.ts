import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter, createObservable, type Emitter, type Observable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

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
  /** The damage for which the file was last replaced in this launch. Rows may be missing since. */
  damage: Observable<{ cause: unknown } | null>;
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
export async function openDatabase(driver: SqlDriver, migrations: string[]): Promise<Database> {
  const queue = createSerialQueue();
  const tx = queriesOver(driver.query);
  const damage = createObservable<{ cause: unknown } | null>(null);
  const { remedies } = driver;
  /** A replacement that fails, or does not help, is not tried again before the next launch. */
  let mayReplace = true;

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
      damage.set({ cause });
      const result = await withRemedies(work);
      mayReplace = true;
      return result;
    }
  }

  await withRemedies(() => setUp(driver, migrations));
  return {
    db: queriesOver((sql, params) => queue(() => withRemedies(() => driver.query(sql, params)))),
    transaction: (work) => queue(() => withRemedies(() => inTransaction(driver, () => work(tx)))),
    changes: createEmitter<Subject>(),
    damage,
  };
}
