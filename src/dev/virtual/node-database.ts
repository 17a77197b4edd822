import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { type Database, openDatabase } from '@/db/database';
import type { SqlFiles } from '@/db/database-file';
import type { SqlDriver, SqlValue } from '@/db/sql-driver';

// npm runs every command and test in the project's root.
const MIGRATIONS_FOLDER = resolve('drizzle');

export const nodeMigrations = readdirSync(MIGRATIONS_FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(resolve(MIGRATIONS_FOLDER, name), 'utf8'));

export function nodeSqlDriver(connection: Sqlite.Database = new Sqlite(':memory:')): SqlDriver {
  return {
    async query(sql, params) {
      const statement = connection.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...params);
      statement.run(...params);
      return [];
    },
    async exec(sql) {
      connection.exec(sql);
    },
  };
}

/** Database files in a folder, as the phone keeps them. */
export function nodeSqlFiles(folder: string): SqlFiles {
  return {
    async open(name) {
      const path = resolve(folder, name);
      // This library alone is defensive by default, which would keep a damaged file shut.
      const connection = new Sqlite(path).unsafeMode();
      return { ...nodeSqlDriver(connection), path, close: async () => void connection.close() };
    },
    async remove(name) {
      for (const suffix of ['-wal', '-shm', ''])
        rmSync(resolve(folder, name + suffix), { force: true });
    },
  };
}

export function openNodeDatabase(driver: SqlDriver = nodeSqlDriver()): Promise<Database> {
  return openDatabase(driver, nodeMigrations);
}
