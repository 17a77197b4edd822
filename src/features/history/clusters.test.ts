import { clipRow } from '#test/clips';
import { readStartExtent, readStartGroups } from '@/db/history-places';
import { clips, gEvents } from '@/db/schema';
import { openNodeDatabase } from '@/dev/virtual/node-database';
import { fitView, panned, toPixel, viewAround } from '@/features/map/viewport';

import { clusterGroups, datesText, gridFor, isOnePlace } from './clusters';

const SIZE = { width: 360, height: 500 };

async function libraryAt(places) {
  const database = await openNodeDatabase();
  for (let from = 0; from < places.length; from += 500) {
    const rows = places
      .slice(from, from + 500)
      .map(([startLat, startLon, more], index) =>
        clipRow(`${from + index}`, { startLat, startLon, ...more }),
      );
    await database.db.insert(clips).values(rows);
  }
  return database;
}

async function clustersIn(database, viewport, filter = 'all') {
  const grid = gridFor(viewport);
  return clusterGroups(await readStartGroups(database, filter, grid), grid);
}

test('clips from home never come apart, and clips from two streets do', async () => {
  const database = await libraryAt([
    [47, 9],
    [47.0001, 9],
    [47.0002, 9],
    [47.01, 9],
    [null, null],
  ]);
  await database.db
    .insert(gEvents)
    .values({ id: 'e', clipId: '3', kind: 'impact', tSec: 1, peakG: 3 });
  const { outline, withoutPosition } = await readStartExtent(database, 'all');
  expect(withoutPosition).toBe(1);

  const far = viewAround(outline[0], SIZE, 100_000);
  const [town] = await clustersIn(database, far);
  expect([town.count, town.hasImpact, isOnePlace(town)]).toEqual([4, true, false]);
  expect(await clustersIn(database, far, 'impacts')).toMatchObject([{ count: 1, clipId: '3' }]);
  const [home, shop] = await clustersIn(database, fitView(outline, SIZE, 40));
  expect([home.count, home.hasImpact, isOnePlace(home), shop.clipId]).toEqual([
    3,
    false,
    true,
    '3',
  ]);
});

test('10,000 clips on both sides of the 180th meridian are all in a few pins, clear of each other', async () => {
  const database = await libraryAt(
    Array.from({ length: 10_000 }, (_, index) => [
      -17 + (index % 100) / 100,
      (index % 2 ? 1 : -1) * (180 - (index + 1) / 10_000),
    ]),
  );
  const view = fitView((await readStartExtent(database, 'all')).outline, SIZE, 40);
  expect(view.scale).toBeGreaterThan(100);
  const clusters = await clustersIn(database, view);
  expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(10_000);
  const pixels = clusters.filter(({ lon }) => lon > 0).map((place) => toPixel(view, place));
  const apartPx = pixels.flatMap((one, index) =>
    pixels.slice(index + 1).map(({ x, y }) => Math.max(Math.abs(x - one.x), Math.abs(y - one.y))),
  );
  expect(Math.min(...apartPx)).toBeGreaterThan(62);
});

test('a pan of a few pixels seldom needs a new read, and the whole world is one area', () => {
  const view = viewAround({ lat: 47, lon: 9 }, SIZE, 5000);
  const grids = Array.from({ length: 100 }, (_, px) =>
    JSON.stringify(gridFor(panned(view, px, px))),
  );
  expect(new Set(grids).size).toBeLessThan(6);
  expect(gridFor({ ...view, scale: 1 }).area).toMatchObject({ west: -180, east: 180 });
});

test.each([
  ['2026-03-14T08:00', '14 Mar'],
  ['2026-03-02T08:00', '2–14 Mar'],
  ['2025-12-20T08:00', 'Dec–Mar'],
  ['2025-03-14T08:00', '2025–26'],
])('a pin from %s to 14 March 2026 reads %s', (first, text) => {
  const [firstSec, lastSec] = [first, '2026-03-14T23:59'].map(
    (time) => Date.parse(`${time}Z`) / 1000,
  );
  expect(datesText({ firstSec, lastSec })).toBe(text);
});
