import Sqlite from 'better-sqlite3';

import { placeAt } from '#test/drives/synthetic';
import { rowsOf } from '#test/rig';
import { openDatabase } from '@/db/database';
import { clips, trackPoints, unjudgedTracks } from '@/db/schema';
import { nodeMigrations, nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';

test("a launch marks the first release's impossible fixes, and mends what they set", async () => {
  const connection = new Sqlite(':memory:');
  const sql = nodeSqlDriver(connection);
  await openDatabase(sql, nodeMigrations.slice(0, 1));
  const addClip = connection.prepare(
    `insert into clips (id, tripId, startedAt, filePath, resolution, state, utcOffsetMin, maxSpeedMps, startLat, startLon)
     values (?, hex(randomblob(4)), '2026-03-14T13:03:00.000Z', '', 'low', 'saved', 0, ?, ?, ?)`,
  );
  const addPoint = connection.prepare('insert into track_points values (?, ?, ?, ?, ?, 0, 5)');
  addClip.run('spoilt', 130, 0, 0);
  addClip.run('clean', 14, 47, 9);
  for (let sec = 0; sec < 250; sec++) {
    const { lat, lon } = placeAt(sec * 14);
    addPoint.run('clean', sec + 0.123, lat, lon, 14);
    addPoint.run('spoilt', sec + 0.123, sec && lat, sec && lon, { 99: 25, 200: 130 }[sec] ?? 14);
  }

  const rig = await startRig({ devices: () => ({ sql }) });
  await rig.recovered;

  const marked = (await rowsOf(rig, trackPoints)).filter(({ impossible }) => impossible);
  expect(marked.map(({ clipId, tSec }) => `${clipId} ${tSec}`)).toEqual([
    'spoilt 0.123',
    'spoilt 99.123',
    'spoilt 200.123',
  ]);
  expect(await rowsOf(rig, clips)).toMatchObject([
    { id: 'spoilt', maxSpeedMps: 14, startLat: placeAt(14).lat, startLon: 9 },
    { id: 'clean', maxSpeedMps: 14, startLat: 47, startLon: 9 },
  ]);
  expect(await rowsOf(rig, unjudgedTracks)).toEqual([]);
});
