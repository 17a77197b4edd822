import { clipRow, storeClip } from '#test/clips';
import { PAGE_CLIPS, readClipPage, readClipStarts } from '@/db/history';
import { nodeSqlDriver, openNodeDatabase } from '@/dev/virtual/node-database';
import { fitView, viewAround } from '@/features/map/viewport';

import { clusterStarts } from './clusters';
import { daySections } from './day-sections';

const SIZE = { width: 360, height: 500 };

test('pages give each visible clip once, newest first, also when clips start together', async () => {
  const database = await openNodeDatabase();
  const ids = Array.from({ length: 100 }, (_, index) => String(999 - index));
  for (const [index, id] of ids.entries()) {
    await storeClip(
      database,
      clipRow(id, { startedAt: new Date(1e12 - Math.floor(index / 7) * 60_000).toISOString() }),
    );
  }
  await storeClip(database, clipRow('pending', { pending: true }));
  await storeClip(database, clipRow('deleting', { deleting: true, startLat: 1, startLon: 1 }));

  const seen = [];
  for (
    let page = await readClipPage(database, null);
    page.length;
    page = await readClipPage(database, page.at(-1))
  ) {
    expect(page.length).toBeLessThanOrEqual(PAGE_CLIPS);
    seen.push(...page.map(({ id }) => id));
  }
  expect(seen).toEqual(ids);
  expect((await readClipPage(database, null, ['901', '950'])).map(({ id }) => id)).toEqual([
    '950',
    '901',
  ]);
  expect(await readClipStarts(database)).toEqual({ starts: [], withoutPosition: 100 });
});

test('a page walks the index and sorts nothing', async () => {
  const driver = nodeSqlDriver();
  const database = await openNodeDatabase(driver);
  const plans = [];
  const explaining = await openNodeDatabase({
    ...driver,
    async query(sql, params) {
      if (sql.startsWith('select'))
        plans.push(String(await driver.query(`explain query plan ${sql}`, params)));
      return driver.query(sql, params);
    },
  });
  await storeClip(database, clipRow('a'));
  await readClipPage(explaining, (await readClipPage(explaining, null))[0]);
  expect(plans).toEqual([
    expect.stringMatching(/USING INDEX clips_by_start$/),
    expect.stringMatching(/SEARCH .* clips_by_start [^,]*,[^,]*,[^,]*$/),
  ]);
});

test('a clip stays under the day of its own clock', () => {
  const sections = daySections([
    clipRow('after the flight west', { startedAt: '2026-03-15T06:50:00.000Z', utcOffsetMin: -420 }),
    clipRow('before the flight', { startedAt: '2026-03-14T16:00:00.000Z', utcOffsetMin: 540 }),
    clipRow('the day before', { startedAt: '2026-03-14T14:50:00.000Z', utcOffsetMin: 540 }),
  ]);
  expect(sections.map(({ title, data }) => [title, data.map(({ id }) => id)])).toEqual([
    ['Sun 15 Mar 2026', ['before the flight']],
    ['Sat 14 Mar 2026', ['after the flight west', 'the day before']],
  ]);
});

test('clips from home never come apart, and clips from two streets do', () => {
  const home = [0, 1, 2].map((index) => ({ id: `home ${index}`, lat: 47 + index * 1e-4, lon: 9 }));
  const spotsIn = clusterStarts([...home, { id: 'shop', lat: 47.01, lon: 9 }]);

  const [town] = spotsIn(viewAround(home[0], SIZE, 100_000));
  expect(town.count).toBe(4);
  const apart = spotsIn({ ...viewAround(town.place, SIZE, 1), scale: town.splitScale() });
  expect(apart.map((spot) => spot.count ?? spot.clip.id).sort()).toEqual([3, 'shop']);

  const [place] = spotsIn(viewAround(home[0], SIZE, 50));
  expect([place.splitScale(), place.members()]).toEqual([null, expect.arrayContaining(home)]);
});

test('10,000 clips on both sides of the 180th meridian are all in a few clusters', () => {
  const starts = Array.from({ length: 10_000 }, (_, index) => ({
    id: String(index),
    lat: -17 + (index % 100) / 100,
    lon: (index % 2 ? 1 : -1) * (180 - index / 10_000),
  }));
  const spots = clusterStarts(starts)(fitView(starts, SIZE, 40));
  expect(spots.length).toBeLessThan(60);
  expect(spots.reduce((sum, spot) => sum + (spot.count ?? 1), 0)).toBe(10_000);
});
