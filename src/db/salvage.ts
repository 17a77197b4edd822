import { migrate } from './set-up';
import { readNumber, type SqlConnection, type SqlValue } from './sql-driver';

/** More rows than an hour's clip has in any table. */
const MOST_ROWS_FROM_AN_END = 2 ** 17;

/** They are most of the file, so they come last, in case the disk fills. */
const SAMPLE_TABLES = ['track_points', 'g_samples'];

/** A bad page can cause any error. The statement has then changed nothing, and the file keeps its rows. */
async function attempt(
  fresh: SqlConnection,
  sql: string,
  params: SqlValue[] = [],
): Promise<boolean> {
  const [outcome] = await Promise.allSettled([fresh.query(sql, params)]);
  return outcome.status === 'fulfilled';
}

/** Copies the rows before the first bad page and those after the last, by bisecting their number. */
async function copyFromBothEnds(
  fresh: SqlConnection,
  copy: string,
  key: string,
  params: SqlValue[],
): Promise<void> {
  for (const direction of ['ASC', 'DESC']) {
    const reads = (rows: number): Promise<boolean> =>
      attempt(fresh, `${copy} ORDER BY ${key} ${direction} LIMIT ${rows}`, params);
    if (!(await reads(1))) continue;
    for (let good = 1, bad = MOST_ROWS_FROM_AN_END; bad - good > 1;) {
      const middle = (good + bad) >> 1;
      if (await reads(middle)) good = middle;
      else bad = middle;
    }
  }
}

async function copyTable(fresh: SqlConnection, table: string): Promise<void> {
  const copy = `INSERT OR IGNORE INTO main.${table} SELECT * FROM damaged.${table}`;
  // The condition keeps SQLite from copying pages and indexes as they are, bad ones too.
  if (await attempt(fresh, `${copy} WHERE true`)) return;
  if (!SAMPLE_TABLES.includes(table)) return copyFromBothEnds(fresh, copy, 'rowid', []);

  for (const id of await fresh.query('SELECT id FROM main.clips', [])) {
    const ofClip = `${copy} WHERE clipId = ?`;
    if (!(await attempt(fresh, ofClip, id))) await copyFromBothEnds(fresh, ofClip, 'tSec', id);
  }
}

async function tablesOf(fresh: SqlConnection): Promise<string[]> {
  const sql = `SELECT name FROM main.sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`;
  const names = (await fresh.query(sql, [])).map(([name]) => String(name));
  return names.sort((a, b) => SAMPLE_TABLES.indexOf(a) - SAMPLE_TABLES.indexOf(b));
}

/** Runs `work` with the damaged file attached. Undefined when not even its header can be read. */
async function withDamaged<T>(
  fresh: SqlConnection,
  path: string,
  work: () => Promise<T>,
): Promise<T | undefined> {
  // Without this, SQLite refuses all of a file that is cut short or has a bad page of schema.
  await fresh.exec('PRAGMA writable_schema = ON');
  const attached = await attempt(fresh, 'ATTACH ? AS damaged', [path]);
  const reads = attached && (await attempt(fresh, 'PRAGMA damaged.user_version'));
  const result = reads ? await work() : undefined;
  await fresh.exec(`${attached ? 'DETACH damaged;' : ''} PRAGMA writable_schema = OFF`);
  return result;
}

/** Fills a new database with every row that can still be read from a damaged one, in its format. */
export async function salvage(
  fresh: SqlConnection,
  damagedPath: string,
  migrations: string[],
): Promise<void> {
  const version = await withDamaged(fresh, damagedPath, () =>
    readNumber(fresh, 'PRAGMA damaged.user_version'),
  );
  await migrate(fresh, migrations.slice(0, version));
  const tables = await tablesOf(fresh);
  await fresh.exec('PRAGMA synchronous = OFF');
  await withDamaged(fresh, damagedPath, async () => {
    for (const table of tables) await copyTable(fresh, table);
  });
  await fresh.exec('PRAGMA synchronous = FULL; PRAGMA wal_checkpoint(TRUNCATE)');
}
