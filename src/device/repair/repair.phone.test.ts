import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { fakeDisk } from '#test/fakes/expo-file-system';
import { defaultDatabaseDirectory, fakeSqlite } from '#test/fakes/expo-sqlite';
import { fakeFfmpeg } from '#test/fakes/ffmpeg-runner';
import { openDevices } from '@/boot/open-devices';
import { startCore } from '@/boot/start-core';
import { clips } from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { createNotices } from '@/utils/notices';

import { encoded, samplesOf } from '../../../scripts/recover/encoded';
import { writeKilled } from '../../../scripts/recover/killed-recording';

const VIDEO = 'clips/1799049600000_a.mp4';

/** The phone's own device files, over real files, SQLite and FFmpeg. */
async function launch() {
  Object.assign(fakeSqlite, { onDisk: true });
  fakeFfmpeg.real = true;
  const clock = createManualClock();
  const notices = createNotices(clock);
  const { core, recovered } = await startCore({ ...(await openDevices(notices)), clock }, notices);
  await recovered;
  const rows = await core.database.db.select().from(clips);
  await new Promise((resolve) => setTimeout(resolve, 20));
  return { clock, rows, texts: notices.standing.get().map(({ text }) => text) };
}

function kill() {
  mkdirSync(fakeDisk.media('clips'), { recursive: true });
  const options = { sec: 8, indexRoom: 6000, tear: 0.5 };
  return writeKilled(fakeDisk.media(VIDEO), encoded('test/videos/hevc.mp4'), options);
}

test('a killed file becomes a whole clip, and outlives a damaged database', async () => {
  const truth = kill();
  const { clock, rows, texts } = await launch();
  expect(rows).toMatchObject([
    {
      state: 'saved',
      protected: true,
      resolution: 'low',
      hasAudio: true,
      durationSec: expect.closeTo(8, 0),
      estimatedFromSec: expect.closeTo(truth.indexed / 30, 1),
    },
  ]);
  expect(texts).toEqual([expect.stringContaining('the footage is safe')]);
  const dataOf = (samples) => Buffer.concat(samples.map(({ data }) => data));
  expect(dataOf(samplesOf(fakeDisk.media(VIDEO)).video).equals(dataOf(truth.video))).toBe(true);
  await clock.advance(60);
  expect(readdirSync(fakeDisk.media('repairs'))).toEqual([]);
  expect(readdirSync(fakeDisk.media('reserve'))).toHaveLength(8);

  // The page of the clips table is met only by a statement, whose finalizing then fails too.
  const page = fakeSqlite.connection
    .prepare("select rootpage from sqlite_master where name = 'clips'")
    .pluck()
    .get();
  fakeSqlite.connection.close();
  const file = `${defaultDatabaseDirectory}/dashcam.db`;
  writeFileSync(file, readFileSync(file).fill(0, 4096 * (page - 1), 4096 * page));
  expect((await launch()).rows).toEqual(rows);
  expect(existsSync(`${defaultDatabaseDirectory}/dashcam-1.db`)).toBe(true);
});

test('where FFmpeg does not load, the killed file is left as it was', async () => {
  kill();
  const before = readFileSync(fakeDisk.media(VIDEO));
  fakeFfmpeg.loads = false;
  const { rows, texts } = await launch();
  expect(rows).toMatchObject([{ state: 'saved', protected: true, awaitsRepair: true }]);
  expect(texts).toEqual([expect.stringContaining('could not be repaired')]);
  expect(readFileSync(fakeDisk.media(VIDEO)).equals(before)).toBe(true);
});
