import { clipRow, storeClip } from '#test/clips';
import { eastwardTrack } from '#test/tracks';
import { openNodeDatabase } from '@/dev/virtual/node-database';
import { fitView } from '@/features/map/viewport';

import { loadAllSamples, loadOpeningSamples } from './samples';
import { nearestG } from './timeline';

const SIZE = { width: 300, height: 200 };

async function load(children) {
  const database = await openNodeDatabase();
  await storeClip(database, clipRow('other'), { track: eastwardTrack(5, { startLon: 50 }) });
  await storeClip(database, clipRow('clip'), children);
  const opening = await loadOpeningSamples(database, 'clip');
  return { opening, all: await loadAllSamples(database, 'clip', opening) };
}

test('the opening samples of an hour are few, and agree with the whole as far as they claim', async () => {
  const track = eastwardTrack(3600, { speedAt: (tSec) => 10 + (tSec % 7) });
  const g = Array.from({ length: 36_000 }, (_, tenth) => ({
    tSec: tenth / 10,
    longG: (tenth % 9) / 10,
    latG: -0.125,
  }));
  const { opening, all } = await load({ track: [...track].reverse(), g: [...g].reverse() });

  expect(opening.timeline.stretches.flat().length + opening.g.length).toBeLessThan(200);
  for (let tSec = 0; tSec <= opening.knownUntilSec; tSec += 0.25) {
    expect(opening.timeline.at(tSec)).toEqual(all.timeline.at(tSec));
    expect(nearestG(opening.g, tSec)).toEqual(nearestG(all.g, tSec));
  }
  expect(all.g).toEqual(g.map(({ tSec, longG, latG }) => [tSec, longG, latG]));
  expect(all.timeline.at(3599).speedMps).toBe(track[3599].speedMps);
});

test.each([0, 179.99])(
  'the map is framed for the whole path at once, from longitude %d',
  async (startLon) => {
    const track = eastwardTrack(600, { startLon });
    const wild = { ...track[0], tSec: -0.5, lat: 3, lon: 0, accuracyM: 900 };
    const { opening } = await load({ track: [wild, ...track] });
    const [framed, whole] = [opening.corners, track].map((places) => fitView(places, SIZE, 10));
    expect(framed.scale).toBeCloseTo(whole.scale);
    expect(framed.center).toEqual({
      lat: expect.closeTo(0, 6),
      lon: expect.closeTo(whole.center.lon, 6),
    });
  },
);

test('a clip without samples loads as empty', async () => {
  expect((await load({})).all).toMatchObject({ g: [], corners: [], timeline: { stretches: [] } });
});
