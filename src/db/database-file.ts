import type { Clock } from '@/utils/clock';

import { keepReserve, type ReserveNeeds } from './reserve';
import type { SqlConnection, SqlDriver } from './sql-driver';

/** Holds an empty file for each replacement, named "<number>_<time in ms>". */
const MARKS_FOLDER = 'database';

/** A damaged file still holds the tracks of clips that the driver has deleted since. */
const DAMAGED_KEPT_MS = 30 * 24 * 3_600_000;

/** The platform's SQLite, by file name. */
export type SqlFiles = {
  open(name: string): Promise<SqlConnection & { path: string; close(): Promise<void> }>;
  /** With its logs. What is missing counts as removed. */
  remove(name: string): Promise<void>;
};

type Needs = ReserveNeeds & { sqlFiles: SqlFiles; clock: Pick<Clock, 'epochMs'> };

const nameOf = (number: number): string => (number === 0 ? 'dashcam.db' : `dashcam-${number}.db`);

/**
 * Opens the database on disk. A damaged file is never moved: the next number takes over, in the one
 * step of making its mark, so a kill at any point leaves a file to go on from.
 */
export async function openDatabaseFile(needs: Needs): Promise<SqlDriver> {
  const { sqlFiles, files, clock, onError } = needs;
  const marks = (await files.list(MARKS_FOLDER)).map((name) => name.split('_').map(Number));
  let [number, replacedMs] = marks.reduce((a, b) => (b[0] > a[0] ? b : a), [0, Infinity]);
  if (clock.epochMs() - replacedMs > DAMAGED_KEPT_MS)
    await sqlFiles.remove(nameOf(number - 1)).catch(onError);
  let connection = await sqlFiles.open(nameOf(number));

  return {
    query: (sql, params) => connection.query(sql, params),
    exec: (sql) => connection.exec(sql),
    remedies: {
      makeRoom: keepReserve(needs),
      async replace(fill) {
        const { path } = connection;
        await connection.close();
        try {
          if (number > 0) await sqlFiles.remove(nameOf(number - 1));
          await sqlFiles.remove(nameOf(number + 1));
          const fresh = await sqlFiles.open(nameOf(number + 1));
          await fill(fresh, path).finally(fresh.close);
          replacedMs = clock.epochMs();
          await files.write(`${MARKS_FOLDER}/${number + 1}_${replacedMs}`, '');
          number++;
        } finally {
          connection = await sqlFiles.open(nameOf(number));
        }
      },
    },
  };
}
