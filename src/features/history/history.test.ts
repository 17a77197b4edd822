import { clipRow, storeClip } from '#test/clips';
import { rowsOf } from '#test/rig';
import { tallySelection } from '@/db/clip-selection';
import { PAGE_CLIPS, readClipIds, readClipPage } from '@/db/history';
import { clips } from '@/db/schema';
import { nodeSqlDriver, openNodeDatabase } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { deleteQuestion, unprotectQuestion } from '@/features/playback/clip-questions';
import { durationText } from '@/features/playback/clip-summary';
import { wallTime } from '@/utils/format';

import { findRecording } from './go-to';
import { listItems } from './list-items';

const ALL = { filter: 'all' };
const impact = (id, peakG, tSec = 12) => ({ events: [{ id, kind: 'impact', tSec, peakG }] });
const idsOf = (page) => page.clips.map(({ id }) => id);
const wall = (text) => wallTime(Date.parse(`${text}Z`), 0);

/** In the order of recording. An entry is a row, or a row and its children. */
async function libraryOf(entries, database) {
  database ??= await openNodeDatabase();
  for (const entry of entries) await storeClip(database, ...[entry].flat());
  return database;
}

async function linesOf(database, scope = ALL) {
  return listItems([await readClipPage(database, scope, null)]).map(
    (item) => item.title ?? item.trip?.id ?? item.clip.id,
  );
}

describe('the list', () => {
  test('pages from any clip give each one once, in the order of recording whatever the clock said', async () => {
    const ids = Array.from({ length: 150 }, (_, index) => String(index));
    const database = await libraryOf([
      ...ids.map((id, index) =>
        clipRow(id, {
          seq: Math.floor(index / 3),
          startedAt: new Date(1e12 - index * 9e4).toISOString(),
        }),
      ),
      clipRow('pending', { pending: true }),
      clipRow('deleting', { deleting: true }),
    ]);
    const [start] = (
      await readClipPage(database, ALL, { side: 'older', of: { seq: 17, rowid: 52 } })
    ).clips;

    for (const request of [null, { side: 'around', of: start }]) {
      const pages = [await readClipPage(database, ALL, request)];
      while (pages[0].newer) pages.unshift(await readClipPage(database, ALL, pages[0].newer));
      // A refresh reads on from the first page.
      pages.length = 1;
      while (pages.at(-1).older) pages.push(await readClipPage(database, ALL, pages.at(-1).older));
      expect(pages.flatMap(idsOf)).toEqual([...ids].reverse());
      expect(pages[0].clips.length).toBeLessThanOrEqual(PAGE_CLIPS);
    }
  });

  test('no read of the list or of a moment scans the clips', async () => {
    const driver = nodeSqlDriver();
    const plans = [];
    const database = await openNodeDatabase({
      ...driver,
      async query(sql, params) {
        if (sql.startsWith('select'))
          plans.push(
            ...(await driver.query(`explain query plan ${sql}`, params)).map((row) => row[3]),
          );
        return driver.query(sql, params);
      },
    });
    await libraryOf([[clipRow('a', { protected: true }), impact('i', 3)]], database);
    for (const filter of ['all', 'impacts', 'protected'])
      await readClipPage(database, { filter }, { side: 'around', of: { seq: 1, rowid: 1 } });
    await findRecording(database, wall('2020-01-01T00:00'), 'minute');
    await tallySelection(database, ['a']);
    expect(plans.length).toBeGreaterThan(20);
    const partial = /clips_protected|g_events_impacts/;
    expect(
      plans.filter(
        (plan) => /^SCAN (clips|own|g_events)|by_state/.test(plan) && !partial.test(plan),
      ),
    ).toEqual([]);
    expect(plans.join()).toMatch(/clips_protected.*clips_by_gps_start/);
  });

  test('a clip stays under the day of its own clock, and a trip is named again after midnight', async () => {
    const at = (id, tripId, startedAt, utcOffsetMin) =>
      clipRow(id, { tripId, startedAt, utcOffsetMin });
    const database = await libraryOf([
      at('evening', 'night drive', '2026-03-14T14:58:00.000Z', 540),
      at('past midnight', 'night drive', '2026-03-14T15:00:00.000Z', 540),
      at('later', 'night drive', '2026-03-14T15:01:00.000Z', 540),
      at('after the flight west', 'hire car', '2026-03-15T06:50:00.000Z', -420),
    ]);
    expect(await linesOf(database)).toEqual([
      ...['Sat 14 Mar 2026', 'hire car', 'after the flight west'],
      ...['Sun 15 Mar 2026', 'night drive', 'later', 'past midnight'],
      ...['Sat 14 Mar 2026', 'night drive', 'evening'],
    ]);
  });

  test("filters keep impacts or protected clips, and a trip's line sums the whole trip", async () => {
    const part = (id, tripSec, more) =>
      clipRow(id, { tripId: 'trip', tripSec, distanceM: 500, sizeBytes: 7, ...more });
    const point = (tSec, lat, more) => ({ tSec, lat, lon: 9, ...more });
    const database = await libraryOf([
      [
        part('first', 0),
        { track: [point(0, 47)], events: [{ id: 'b', kind: 'hardBrake', tSec: 1, peakG: 0.5 }] },
      ],
      [part('crash', 60), { events: [...impact('x', 3).events, ...impact('y', 4.2).events] }],
      [
        part('last', 150, { protected: true, startedAt: '2026-03-14T12:00:00.000Z' }),
        { track: [point(0, 47.1), point(1, 47.2), point(2, 0, { impossible: true })] },
      ],
    ]);
    const page = await readClipPage(database, { filter: 'impacts' }, null);
    expect(page.clips).toMatchObject([{ id: 'crash', impactG: 4.2 }]);
    expect(page.trips).toMatchObject([
      {
        lengthSec: 210,
        distanceM: 1500,
        sizeBytes: 21,
        clipCount: 3,
        inScopeCount: 1,
        last: { startedAt: '2026-03-14T12:00:00.000Z' },
        from: { lat: 47, lon: 9 },
        to: { lat: 47.2, lon: 9 },
      },
    ]);
    expect(await readClipIds(database, { filter: 'protected' }, 'trip')).toEqual([
      ['last', 'trip'],
    ]);
  });

  test.each([
    [0.2, '0 s'],
    [59.97, '1 min'],
    [65, '1 min 5 s'],
    [2832, '47 min'],
    [3599, '1 h'],
    [7500, '2 h 5 min'],
  ])('a length of %d s reads %s', (sec, text) => expect(durationText(sec)).toBe(text));
});

describe('going to a date and time', () => {
  const library = () =>
    libraryOf([
      clipRow('morning', { startedAt: '2026-03-14T07:00:20.000Z', durationSec: 300 }),
      clipRow('next', { startedAt: '2026-03-14T07:05:20.000Z', durationSec: 280 }),
      clipRow('damaged', { startedAt: '2026-03-14T12:00:00.000Z', state: 'corrupt' }),
      clipRow('abroad', { startedAt: '2026-03-21T06:50:00.000Z', utcOffsetMin: -420 }),
      clipRow('wrong clock', {
        startedAt: '2020-04-01T10:00:00.000Z',
        clockErrorSec: 2191 * 86_400,
      }),
    ]);

  test.each([
    ['2026-03-14T08:02', 'minute', 'morning', 100, true],
    ['2026-03-14T08:00', 'minute', 'morning', 0, true],
    ['2026-03-14T08:05', 'minute', 'morning', 280, true],
    ['2026-03-14T08:10', 'minute', 'next', 275, false],
    ['2026-03-14T07:59', 'minute', 'morning', 0, false],
    ['2026-03-14T13:00', 'minute', 'damaged', 0, true],
    ['2026-03-14T13:30', 'minute', 'next', 275, false],
    ['2026-03-20T23:50', 'minute', 'abroad', 0, true],
    ['2020-04-01T11:00', 'minute', 'wrong clock', 0, true],
    ['2026-04-01T11:00', 'minute', 'wrong clock', 0, true],
    ['2026-03-14T23:00', 'day', 'damaged', 0, true],
    ['2026-03-19T00:00', 'day', 'abroad', 0, false],
    ['1999-01-01T00:00', 'day', 'wrong clock', 0, false],
  ])('%s, to the %s, is in "%s" at %d s (exact: %s)', async (time, within, id, tSec, isExact) => {
    const found = await findRecording(await library(), wall(time), within);
    expect(found).toMatchObject({ clip: { id }, tSec, isExact });
  });

  test('an empty library has no nearest', async () => {
    expect(await findRecording(await libraryOf([]), wall('2026-03-14T08:00'), 'day')).toBeNull();
  });
});

describe('many clips at once', () => {
  test('one question names the impacts, and what is kept', async () => {
    const database = await libraryOf([
      ...[3, 6, 2.5, 4.25].map((peakG) => [
        clipRow(`${peakG}`, { sizeBytes: 1e8 }),
        impact(`${peakG}`, peakG),
      ]),
      clipRow('plain'),
      [clipRow('kept', { protected: true }), impact('k', 9, 30)],
      clipRow('open', { state: 'recording' }),
    ]);
    const ids = (await readClipIds(database, ALL)).map(([id]) => id);
    const tally = await tallySelection(database, ids);
    expect(deleteQuestion(tally)).toEqual({
      title: 'Delete 5 clips?',
      confirmLabel: 'Delete 5 clips',
      text: [
        'They will be gone for good, with their tracks and snapshots. That frees 400 MB.\n',
        '4 of them hold an impact:',
        '6.0 g on Sat 14 Mar 2026, 14:03:12',
        '4.3 g on Sat 14 Mar 2026, 14:03:12',
        '3.0 g on Sat 14 Mar 2026, 14:03:12',
        'and 1 weaker\n',
        '1 protected clip will be kept. It holds an impact:',
        '9.0 g on Sat 14 Mar 2026, 14:03:30\n',
        'What is still being recorded will be kept.',
      ].join('\n'),
    });
    expect(unprotectQuestion(tally).text).toMatch(/^The clip of .*14:03:00 can then.*9\.0 g/s);
  });

  test('deleting passes over protected, open and exported clips', async () => {
    const rig = await startRig();
    await rig.recovered;
    const { database, library } = rig.core;
    const plain = Array.from({ length: 120 }, (_, index) => clipRow(`${index}`));
    const kept = [
      clipRow('kept', { protected: true }),
      clipRow('open', { state: 'recording' }),
      clipRow('exported'),
    ];
    await libraryOf([...plain, ...kept], database);
    library.hold('exported', 'export');
    expect(await library.removeAll([...kept, ...plain].map(({ id }) => id))).toBe(120);
    expect(await rowsOf(rig, clips)).toMatchObject(kept);
  });

  test('a recovered clip and its twin are one row, and are unprotected and deleted together', async () => {
    const rig = await startRig();
    await rig.recovered;
    const { database, library } = rig.core;
    const twin = { state: 'corrupt', protected: true, filePath: '', tripId: 'trip' };
    await libraryOf(
      [
        clipRow('orphan', { ...twin, recoveredAs: 'deleted long ago' }),
        clipRow('twin', { ...twin, recoveredAs: 'rescued' }),
        clipRow('rescued', { tripId: 'trip', recovered: true, protected: true }),
      ],
      database,
    );
    expect(idsOf(await readClipPage(database, ALL, null))).toEqual(['rescued', 'orphan']);
    await library.setProtected('rescued', false);
    expect((await rowsOf(rig, clips)).map((clip) => clip.protected)).toEqual([true, false, false]);
    expect(await library.remove('rescued')).toBe('deleted');
    expect(await rowsOf(rig, clips)).toMatchObject([{ id: 'orphan' }]);
  });
});
