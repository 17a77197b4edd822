import { PlainError } from '@/utils/errors';

import { inTransaction, mayBeFullDisk, readNumber, type SqlConnection } from './sql-driver';

/** About 25 hours of driving, which a phone rewrites in a second or two, and in memory. */
const LARGEST_VACUUM_BYTES = 64e6;

/** Freed pages go back to the disk at each commit. It takes effect in an empty file, or by VACUUM. */
const GIVE_SPACE_BACK = 'PRAGMA auto_vacuum = FULL';

const SETTINGS = [
  'journal_mode = WAL',
  'journal_size_limit = 4000000',
  // A commit outlasts a power cut. On iOS a plain fsync stops at the drive's cache.
  'synchronous = FULL',
  'fullfsync = ON',
];

/** Applies the migrations that the database lacks, each one whole or not at all. */
export async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  const version = await readNumber(connection, 'PRAGMA user_version');
  if (version > migrations.length) {
    throw new PlainError(
      'These recordings were saved by a newer version. Update the app to open them.',
    );
  }
  // A migration that rebuilds a table would otherwise cascade into its children.
  await connection.exec('PRAGMA foreign_keys = OFF');
  if (version === 0) await connection.exec(GIVE_SPACE_BACK);
  for (const setting of SETTINGS) await connection.exec(`PRAGMA ${setting}`);
  for (let next = version; next < migrations.length; next++) {
    await inTransaction(connection, () =>
      connection.exec(`${migrations[next]}\nPRAGMA user_version = ${next + 1}`),
    );
  }
}

/** The first release's files lack `auto_vacuum`. One too large or without room is tried at each launch. */
async function startGivingSpaceBack(connection: SqlConnection): Promise<void> {
  const read = (name: string): Promise<number> => readNumber(connection, `PRAGMA ${name}`);
  if ((await read('auto_vacuum')) !== 0) return;
  const usedPages = (await read('page_count')) - (await read('freelist_count'));
  if (usedPages * (await read('page_size')) > LARGEST_VACUUM_BYTES) return;
  await connection
    .exec(`${GIVE_SPACE_BACK}; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)`)
    .catch((error) => {
      if (!mayBeFullDisk(error)) throw error;
    });
}

/** Makes a connection ready for the app's queries. */
export async function setUp(connection: SqlConnection, migrations: string[]): Promise<void> {
  await migrate(connection, migrations);
  await startGivingSpaceBack(connection);
  await connection.exec('PRAGMA foreign_keys = ON');
}
