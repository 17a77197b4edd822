import Sqlite from 'better-sqlite3';

import { nodeSqlDriver } from '@/dev/virtual/node-database';

/** For tests that launch hundreds of times: a database from its bytes, which compiles a statement once. */
export function databaseFrom(image = ':memory:') {
  const connection = new Sqlite(image);
  const statements = new Map();
  const prepare = (sql) =>
    statements.get(sql) ?? statements.set(sql, connection.prepare(sql)).get(sql);
  return { connection, sql: nodeSqlDriver({ prepare, exec: (sql) => connection.exec(sql) }) };
}
