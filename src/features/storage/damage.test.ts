import Sqlite from 'better-sqlite3';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { clipsOf, crash, drive, noticesOf, rowsOf } from '#test/rig';
import { openDatabaseFile } from '@/db/database-file';
import { gEvents, gSamples, trackPoints } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlFiles } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';

import { sidecarPath } from './media-paths';

const PAGE_BYTES = 4096;
const DAY_MS = 86_400_000;
const root = mkdtempSync(join(tmpdir(), 'damage-'));
afterAll(() => rmSync(root, { recursive: true }));

/** Launches on a database in real files. */
async function launch({ folder, disk }, { laterMs = DAY_MS, wrap = (sqlFiles) => sqlFiles } = {}) {
  const clock = createManualClock(Date.UTC(2027, 0, 4, 8) + laterMs);
  const sqlFiles = wrap(nodeSqlFiles(folder));
  const sql = await openDatabaseFile({ sqlFiles, files: disk, clock, onError: fail });
  const rig = await startRig({
    disk,
    clock,
    settings: { clipMinutes: 1 },
    devices: () => ({ sql }),
  });
  await rig.recovered;
  await clock.advance(0);
  return { ...rig, sql };
}

function fail(error) {
  throw error;
}

/** Eight clips of a trip, the last three protected by an impact and the second by the driver. */
let used;
beforeAll(async () => {
  const phone = { folder: mkdtempSync(join(root, 'used-')), disk: createVirtualDisk() };
  const rig = await launch(phone, { laterMs: 0 });
  rig.clock.setWallClock(rig.clock.epochMs(), 120);
  await rig.recording.start();
  await drive(rig, 430);
  crash(rig);
  await drive(rig, 20);
  await rig.recording.stop();
  const recorded = await clipsOf(rig);
  await rig.core.library.setProtected(recorded[1].id, true);
  for (const { id } of recorded) {
    const samples = Array.from({ length: 600 }, (_, n) => [id, n / 10 + 0.01, 0.1, 0.2]);
    await rig.sql.query(
      'insert into g_samples select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(?)',
      [JSON.stringify(samples)],
    );
  }
  await rig.clock.advance(0);
  await rig.sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  const image = readFileSync(join(phone.folder, 'dashcam.db'));
  const pages = new Sqlite(join(phone.folder, 'dashcam.db'))
    .prepare('select name, pageno, pagetype from dbstat')
    .all();
  const [clips, events, samples] = [await clipsOf(rig), ...(await childrenOf(rig))];
  used = { image, pages, entries: phone.disk.entries, clips, events, samples };
});

const childrenOf = (rig) => Promise.all([gEvents, gSamples].map((table) => rowsOf(rig, table)));

function phoneWith(change) {
  const phone = { folder: mkdtempSync(join(root, 'phone-')), disk: createVirtualDisk() };
  for (const [path, file] of used.entries) phone.disk.entries.set(path, { ...file });
  writeFileSync(join(phone.folder, 'dashcam.db'), change(Buffer.from(used.image)));
  return phone;
}

const zeroed = (pageno) => (image) => image.fill(0, (pageno - 1) * PAGE_BYTES, pageno * PAGE_BYTES);
const leavesOf = (table) =>
  used.pages.filter(({ name, pagetype }) => name === table && pagetype === 'leaf');

/** Reads every table and records a little, as a day's use would. */
async function useEverything(rig) {
  await Promise.all([childrenOf(rig), rowsOf(rig, trackPoints)]);
  await rig.recording.start();
  await drive(rig, 3);
  await rig.recording.stop();
  await rig.clock.advance(0);
  const all = await clipsOf(rig);
  expect(all.slice(0, -1)).toEqual(used.clips);
  expect(all.at(-1)).toMatchObject({ state: 'saved', seq: used.clips.at(-1).seq + 1 });
}

test('without its database, every clip comes back as it was, with its impact', async () => {
  expect(used.clips.map((clip) => Number(clip.protected)).join('')).toBe('01000111');
  expect(used.clips[2]).toMatchObject({ seq: 3, tripSec: 120, utcOffsetMin: 120 });
  const rig = await launch(phoneWith(() => Buffer.alloc(0)));
  expect(await rowsOf(rig, gEvents)).toEqual(used.events);
  expect(noticesOf(rig)).toEqual([expect.stringContaining('8 clips had gone from the list')]);
  await useEverything(rig);
});

test('a sidecar follows the clip’s protection, and goes with the clip', async () => {
  const phone = phoneWith((image) => image);
  const rig = await launch(phone);
  const [first, second] = used.clips;
  await rig.core.library.setProtected(second.id, false);
  await rig.core.library.remove(first.id);
  await rig.clock.advance(0);
  expect(phone.disk.entries.has(sidecarPath(first.filePath))).toBe(false);

  const [oldest] = await clipsOf(
    await launch({ ...phone, folder: mkdtempSync(join(root, 'new-')) }),
  );
  expect(oldest).toEqual({ ...second, protected: false });
});

test.each([0.01, 0.3, 0.7, 0.99])('a database cut to %d of its length opens', async (share) => {
  const rig = await launch(phoneWith((image) => image.subarray(0, image.length * share)));
  await useEverything(rig);
  expect(noticesOf(rig)).toEqual([expect.stringContaining('has been rebuilt')]);
  const [, samples] = await childrenOf(rig);
  if (share > 0.9) expect(samples.length).toBeGreaterThan(0.9 * used.samples.length);
});

test('whichever page is zeroed, all clips are listed and recording goes on', async () => {
  const firstOfEach = new Map(used.pages.map((page) => [page.name + page.pagetype, page.pageno]));
  for (const pageno of new Set([1, 2, ...firstOfEach.values()])) {
    await launch(phoneWith(zeroed(pageno)))
      .then(useEverything)
      .catch((error) =>
        fail(Object.assign(error, { message: `page ${pageno}: ${error.message}` })),
      );
  }
});

test('a bad page that is met while recording costs its own rows alone, and the file is set aside', async () => {
  const phone = phoneWith(zeroed(leavesOf('g_samples')[20].pageno));
  const rig = await launch(phone);
  await rig.recording.start();
  await drive(rig, 30);
  expect(noticesOf(rig)).toEqual([]);
  const [, samples] = await childrenOf(rig);
  await drive(rig, 40);
  await rig.recording.stop();

  expect(used.samples.length - samples.length).toBeLessThan(80);
  expect((await clipsOf(rig)).slice(8)).toMatchObject([{ durationSec: 60 }, { durationSec: 10 }]);
  expect(await rowsOf(rig, trackPoints)).toHaveLength(450 + 70);
  expect(await rig.sql.query('PRAGMA integrity_check', [])).toEqual([['ok']]);
  expect(rig.core.notices.standing.get()).toMatchObject([
    { text: expect.stringContaining('has been rebuilt'), cause: { code: 'SQLITE_CORRUPT' } },
  ]);

  const databases = () => readdirSync(phone.folder).filter((name) => name.endsWith('.db'));
  expect(noticesOf(await launch(phone, { laterMs: 2 * DAY_MS }))).toEqual([]);
  expect(databases()).toEqual(['dashcam-1.db', 'dashcam.db']);
  expect(await clipsOf(await launch(phone, { laterMs: 40 * DAY_MS }))).toHaveLength(10);
  expect(databases()).toEqual(['dashcam-1.db']);
});

describe('when the newest rows are lost in the middle of a trip', () => {
  /** Records 2.5 minutes. The next write to `clips` then meets damage, which costs the trip's rows. */
  async function recordUntilDamage() {
    const phone = phoneWith((image) => image);
    let isDamaged = false;
    const wrap = (sqlFiles) => ({
      ...sqlFiles,
      async open(name) {
        const file = await sqlFiles.open(name);
        async function query(sql, params) {
          if (!isDamaged || !sql.startsWith('update "clips"')) return file.query(sql, params);
          isDamaged = false;
          await file.exec(`ROLLBACK; DELETE FROM clips WHERE seq > ${used.clips.length}`);
          throw new Error('database disk image is malformed');
        }
        return { ...file, query };
      },
    });
    const rig = await launch(phone, { wrap });
    await rig.recording.start();
    await drive(rig, 150);
    isDamaged = true;
    const { readText } = rig.disk;
    rig.disk.readText = (path) =>
      new Promise((resolve) => rig.clock.after(0.2, () => resolve(readText(path))));
    return rig;
  }
  const tripOf = async (rig) => (await clipsOf(rig)).slice(used.clips.length);

  test('the impact that meets the damage still protects its run-up', async () => {
    const rig = await recordUntilDamage();
    crash(rig);
    await drive(rig, 5);
    await rig.recording.stop();
    const trip = await tripOf(rig);
    expect(trip).toMatchObject([9, 10, 11].map((seq) => ({ seq, protected: true })));
    expect(await rowsOf(rig, gEvents)).toContainEqual(
      expect.objectContaining({ clipId: trip[2].id, kind: 'impact' }),
    );
  });

  test('the take that was ready is listed, with its track', async () => {
    const rig = await recordUntilDamage();
    await drive(rig, 50);
    await rig.recording.stop();
    const trip = await tripOf(rig);
    expect(trip).toMatchObject([9, 10, 11, 12].map((seq) => ({ seq, state: 'saved' })));
    expect(await rowsOf(rig, trackPoints)).toContainEqual(
      expect.objectContaining({ clipId: trip[3].id }),
    );
  });
});

test('a kill while the database is being replaced loses nothing', async () => {
  const phone = phoneWith((image) => image.subarray(0, -PAGE_BYTES));
  let onKill;
  const killed = new Promise((resolve) => (onKill = resolve));
  const wrap = (sqlFiles) => ({
    ...sqlFiles,
    async open(name) {
      const file = await sqlFiles.open(name);
      const query = (sql, params) =>
        sql.includes('main.g_samples')
          ? new Promise(() => onKill(file.close()))
          : file.query(sql, params);
      return { ...file, query };
    },
  });
  await Promise.race([killed, launch(phone, { wrap })]);
  const rig = await launch(phone);
  expect((await rowsOf(rig, gSamples)).length).toBeGreaterThan(used.samples.length - 200);
  await useEverything(rig);
});

describe('the file', () => {
  test('shrinks when clips are deleted, and commits with a full sync', async () => {
    const phone = phoneWith((image) => image);
    const rig = await launch(phone);
    for (const { id } of used.clips) await rig.core.library.remove(id);
    await rig.sql.exec('PRAGMA wal_checkpoint');
    expect(statSync(join(phone.folder, 'dashcam.db')).size).toBeLessThan(used.image.length * 0.75);
    const read = async (name) => (await rig.sql.query(`PRAGMA ${name}`, []))[0][0];
    expect([await read('fullfsync'), await read('synchronous')]).toEqual([1, 2]);
  });

  test('of the first release starts to give space back too', async () => {
    const rig = await launch(phoneWith(() => readFileSync('test/fixtures/1.0.0/dashcam.db')));
    expect(await rig.sql.query('PRAGMA auto_vacuum', [])).toEqual([[1]]);
  });

  test('of the first release is migrated after its damage is mended', async () => {
    const image = readFileSync('test/fixtures/1.0.0/dashcam.db');
    const { rows } = JSON.parse(readFileSync('test/fixtures/1.0.0/contents.json'));
    const phone = { ...phoneWith(() => image.subarray(0, -PAGE_BYTES)), disk: createVirtualDisk() };
    const ids = (await clipsOf(await launch(phone))).map(({ id }) => id);
    expect(ids.sort()).toEqual(rows.clips.map(({ id }) => id).sort());
  });
});
