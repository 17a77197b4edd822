import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import { nodeMigrations, nodeSqlDriver, openNodeDatabase } from '@/dev/virtual/node-database';

import { openDatabase } from './database';
import { clips, exportJobs } from './schema';

const START_MS = Date.parse('2027-01-04T08:00:00Z');

/** Inserts `[id, its clock in seconds, other columns]` as version 1 did, deletes some, migrates. */
async function migrate(rows, deleted = []) {
  const connection = new Sqlite(':memory:');
  await openDatabase(nodeSqlDriver(connection), nodeMigrations.slice(0, 1));
  connection.transaction(() => {
    for (const [id, clockSec, fields] of rows) {
      const row = {
        id,
        startedAt: new Date(START_MS + clockSec * 1000).toISOString(),
        durationSec: 60,
        filePath: `clips/${id}.mov`,
        resolution: 'medium',
        state: 'saved',
        endReason: 'length',
        utcOffsetMin: 0,
        tripId: 'trip',
        gapSec: 0,
        ...fields,
      };
      const names = Object.keys(row);
      connection
        .prepare(`insert into clips (${names}) values (${names.map((n) => `@${n}`)})`)
        .run(row);
    }
    for (const id of deleted) connection.prepare('delete from clips where id = ?').run(id);
  })();
  return placesIn(connection);
}

async function placesIn(connection) {
  const { db } = await openNodeDatabase(nodeSqlDriver(connection));
  const rows = await db.select().from(clips).orderBy(clips.seq, clips.recovered);
  return rows.map(({ id, seq, tripSec }) => [id, seq, tripSec]);
}

const first = { gapSec: null };
const twin = (recoveredAs) => ({ state: 'corrupt', recoveredAs });
const killed = { endReason: 'interruption', interruptedBy: 'shutdown' };

test('the fixture: a recovered clip shares the place of its twin', async () => {
  const places = await placesIn(new Sqlite(readFileSync('test/fixtures/1.0.0/dashcam.db')));
  expect(places.map(([, seq, tripSec]) => [seq, tripSec])).toEqual([
    [1, 0],
    [2, 60],
    [2, 60],
  ]);
});

test("the fixture's export job covers its whole clip", async () => {
  const connection = new Sqlite(readFileSync('test/fixtures/1.0.0/dashcam.db'));
  const { db } = await openNodeDatabase(nodeSqlDriver(connection));
  expect(await db.select().from(exportJobs)).toMatchObject([
    { mode: 'overlay', state: 'done', progress: 1, fromSec: null, toSec: null, packaged: false },
  ]);
});

test.each([0, 30, -90, 7 * 365 * 86400])(
  'a clock step of %d s disturbs neither order nor place',
  async (stepSec) => {
    expect(
      await migrate([
        ['a', 0, first],
        ['b', 60.12, { gapSec: 0.12 }],
        ['c', 120.2 + stepSec, { gapSec: 0.08, endReason: 'interruption' }],
        ['d', 310.2 + stepSec, { gapSec: 130, endReason: 'stop' }],
        ['next', -9999, { ...first, tripId: 'next' }],
      ]),
    ).toEqual([
      ['a', 1, 0],
      ['b', 2, 60.12],
      ['c', 3, 120.2],
      ['d', 4, 310.2],
      ['next', 5, 0],
    ]);
  },
);

test.each([0, -150])(
  'deleted clips leave their time, with a clock step of %d s too',
  async (stepSec) => {
    const rows = ['a', 'b', 'c', 'd', 'e'].map((id, index) => [
      id,
      index * 60 + (index > 3 ? stepSec : 0),
    ]);
    expect(await migrate(rows, ['a', 'c', 'd'])).toEqual([
      ['b', 1, 0],
      ['e', 2, 180],
    ]);
  },
);

test('a take that was prepared and dropped is no missing footage', async () => {
  const rows = [
    ['a', 0, first],
    ['dropped', 60],
    ['b', 60.1, { gapSec: 0.1 }],
  ];
  expect(await migrate(rows, ['dropped'])).toEqual([
    ['a', 1, 0],
    ['b', 2, 60.1],
  ]);
});

test('a clip that was deleted during a break leaves its time, though its row was used again', async () => {
  expect(
    await migrate([
      ['a', 0, first],
      ['c', 110, { gapSec: 30 }],
    ]),
  ).toEqual([
    ['a', 1, 0],
    ['c', 2, 110],
  ]);
});

test('a clock that was set by years during a break makes no break of years', async () => {
  const yearsSec = 7 * 365 * 86400;
  const rows = [
    ['a', 0, { ...first, endReason: 'interruption' }],
    ['b', yearsSec, { gapSec: yearsSec - 60 }],
  ];
  expect(await migrate(rows)).toEqual([
    ['a', 1, 0],
    ['b', 2, 60],
  ]);
});

describe('clips that were recovered after the next trip', () => {
  const rows = [
    ['a', 0, first],
    ['b twin', 60, twin('b')],
    ['c', 120],
    ['d twin', 90, { ...twin('d'), ...killed }],
    ['lone twin', 500, { ...twin('lone'), ...killed, ...first, tripId: 'lone' }],
    ['next', 900, { ...first, tripId: 'next' }],
    ['b', 60, { recovered: 1 }],
    ['d', 90, { recovered: 1, ...killed }],
    ['lone', 500, { recovered: 1, ...killed, ...first, tripId: 'lone' }],
  ];
  const places = [
    ['a', 1, 0],
    ['b', 2, 60],
    ['c', 3, 120],
    ['d', 4, 180],
    ['lone', 5, 0],
    ['next', 6, 0],
  ];

  test('go back to their places', async () => {
    expect((await migrate(rows)).filter(([id]) => !id.endsWith('twin'))).toEqual(places);
  });

  test('do so without their twins too', async () => {
    expect(await migrate(rows, ['b twin', 'd twin', 'lone twin'])).toEqual(places);
  });

  test('leave their places to their twins when they are deleted', async () => {
    const left = await migrate(rows, ['b', 'd', 'lone']);
    expect(left.map(([id, ...place]) => [id.split(' ')[0], ...place])).toEqual(places);
  });
});

test('20,000 clips are all placed', async () => {
  const rows = Array.from({ length: 20_000 }, (_, n) => [`${n}`, n * 60, { tripId: `${n >> 6}` }]);
  expect((await migrate(rows)).at(-1)).toEqual(['19999', 20_000, (19_999 % 64) * 60]);
});
