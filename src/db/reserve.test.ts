import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeMigrations, nodeSqlDriver } from '@/dev/virtual/node-database';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';

import { openDatabase } from './database';
import { keepReserve } from './reserve';
import { protectionWindows } from './schema';

const folder = mkdtempSync(join(tmpdir(), 'full-disk-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs a program for which `folder` is a 64 MB disk, in a mount namespace of its own. */
function onSmallDisk(...program) {
  const script = 'mount -t tmpfs -o size=64m none "$0" && exec "$@"';
  return spawnSync('unshare', ['-rm', 'sh', '-c', script, folder, ...program], {
    encoding: 'utf8',
  });
}

const canMount = onSmallDisk('true').status === 0;
if (!canMount)
  process.stderr.write('Skipped, as no small disk can be mounted here: a real ENOSPC\n');

(canMount ? describe : describe.skip)('on a real disk with no byte left', () => {
  const run = (...args) =>
    JSON.parse(
      onSmallDisk(process.execPath, '--import', 'tsx', 'test/full-disk.ts', folder, ...args).stdout,
    );

  test('the app starts, deletes and protects, and fills its reserve again later', () => {
    const outcome = run();
    expect(outcome).toMatchObject({ removal: 'deleted', isProtected: true, piecesLater: 8 });
    expect(outcome.piecesLeft).toBeLessThanOrEqual(5);
  });

  test('it is the reserve that makes this so', () => {
    expect(run('without-reserve')).toEqual({ error: expect.stringMatching(/disk/) });
  });
});

test('a transaction that meets a full disk is run again with a piece of the reserve, while there is one', async () => {
  const [files, clock] = [createVirtualDisk(), createManualClock()];
  const makeRoom = keepReserve({ files, clock, onError: jest.fn() });
  await clock.advance(0);
  const driver = nodeSqlDriver();
  let piecesAllowed = 8;
  async function exec(sql) {
    if (sql === 'COMMIT' && files.entries.size > piecesAllowed)
      throw new Error('database or disk is full');
    return driver.exec(sql);
  }
  const { db, transaction } = await openDatabase(
    { ...driver, exec, remedies: { makeRoom } },
    nodeMigrations,
  );
  const write = () =>
    transaction((tx) => tx.insert(protectionWindows).values({ fromMs: 0, untilMs: 1 }));

  piecesAllowed = 6;
  await write();
  expect([files.entries.size, await db.$count(protectionWindows)]).toEqual([6, 1]);
  piecesAllowed = -1;
  await expect(write()).rejects.toThrow('disk is full');
  expect([files.entries.size, await db.$count(protectionWindows)]).toEqual([0, 1]);
});
