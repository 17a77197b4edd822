import { messageOf } from '@/utils/errors';

export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export type SqlConnection = {
  /** Runs one statement and returns its rows, each an array of columns. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements. */
  exec(sql: string): Promise<void>;
};

/** What can be done for a database on disk when a statement fails. */
type Remedies = {
  /** Gives up some of the space kept in reserve. False when none is left. */
  makeRoom(): Promise<boolean>;
  /** Sets the file aside and goes on in a new one, once `fill` has filled that. */
  replace(fill: (fresh: SqlConnection, damagedPath: string) => Promise<void>): Promise<void>;
};

/** A database in memory has no remedies. */
export type SqlDriver = SqlConnection & { remedies?: Remedies };

// expo-sqlite passes on SQLite's words, but not always its codes.

export function isDamage(error: unknown): boolean {
  return /image is malformed|malformed database|not a database|unsupported file format/i.test(
    messageOf(error),
  );
}

/** SQLite speaks of I/O when it is a log or an index of its own that cannot grow or be made. */
export function mayBeFullDisk(error: unknown): boolean {
  return /disk is full|disk I\/O error|unable to open database/i.test(messageOf(error));
}

export async function readNumber(connection: SqlConnection, sql: string): Promise<number> {
  return Number((await connection.query(sql, []))[0][0]);
}

export async function inTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // A full disk has rolled back already and ROLLBACK then fails; the first error is the cause.
    await Promise.allSettled([connection.exec('ROLLBACK')]);
    throw error;
  }
}
