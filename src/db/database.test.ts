import { nodeMigrations, nodeSqlDriver, openNodeDatabase } from '@/dev/virtual/node-database';

import { openDatabase } from './database';
import { protectionWindows } from './schema';

const window = (untilMs) => ({ fromMs: 0, untilMs });

test('a failed transaction rolls back its own writes and nobody else’s', async () => {
  const { db, transaction } = await openNodeDatabase();
  const failing = transaction(async (tx) => {
    await tx.insert(protectionWindows).values(window(1));
    await new Promise(setImmediate);
    throw new Error('half way');
  });
  const outside = db.insert(protectionWindows).values(window(2)).run();
  await expect(failing).rejects.toThrow('half way');
  await outside;
  expect(await db.select().from(protectionWindows)).toMatchObject([window(2)]);
});

test('a migration that fails leaves the database as it was', async () => {
  const driver = nodeSqlDriver();
  await (await openNodeDatabase(driver)).db.insert(protectionWindows).values(window(1));
  const broken = [...nodeMigrations, 'DELETE FROM protection_windows; NOT SQL;'];
  await expect(openDatabase(driver, broken)).rejects.toHaveProperty('code', 'SQLITE_ERROR');
  expect(await (await openNodeDatabase(driver)).db.select().from(protectionWindows)).toHaveLength(
    1,
  );
});

test('a database from a newer release is refused', async () => {
  const driver = nodeSqlDriver();
  await openDatabase(driver, [...nodeMigrations, 'CREATE TABLE later (id);']);
  await expect(openNodeDatabase(driver)).rejects.toThrow('newer version');
});
