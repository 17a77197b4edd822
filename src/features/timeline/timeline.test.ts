import fc from 'fast-check';

import { clipRow, storeClip } from '#test/clips';
import { eastwardTrack, M_PER_DEG, withHole } from '#test/tracks';
import { openNodeDatabase } from '@/dev/virtual/node-database';
import { haversineM } from '@/utils/geo';

import { changesOf } from './changes';
import { timelineOf } from './lone-track';
import { loadTimeline } from './timeline';
import { loadTrip, spanOf } from './trip';

/** Stores `[columns, child rows]` as the clips of one trip. */
async function store(...clips) {
  const database = await openNodeDatabase();
  await storeClip(database, clipRow('other'), { track: eastwardTrack(5, { startLon: 50 }) });
  for (const [index, [fields, children]] of clips.entries()) {
    await storeClip(database, clipRow(`clip ${index}`, { tripId: 'trip', ...fields }), children);
  }
  const trip = await loadTrip(database, 'trip');
  return { database, trip, timeline: await loadTimeline(database, trip) };
}

const cut = (rows, fromSec, toSec) =>
  rows
    .filter(({ tSec }) => tSec >= fromSec && tSec < toSec)
    .map((row) => ({ ...row, tSec: row.tSec - fromSec }));

test('a fix has its own values, and a moment between two is interpolated', () => {
  const track = eastwardTrack(10, { speedAt: (tSec) => 10 + tSec });
  const { motionAt } = timelineOf(track);
  expect(motionAt(4)).toEqual({ lat: 0, lon: track[4].lon, speedMps: 14, headingDeg: 90 });
  expect(motionAt(4.75).speedMps).toBeCloseTo(14.75);
  expect(haversineM(track[4], motionAt(4.75))).toBeCloseTo(10.5, 2);
});

test('three seconds are bridged, and a longer hole has no GPS', () => {
  const track = eastwardTrack(20);
  expect(timelineOf(withHole(track, 5, 8)).motionAt(6.5).lon * M_PER_DEG).toBeCloseTo(65);
  const timeline = timelineOf(withHole(track, 5, 9));
  expect([5.6, 7, 8.4].map(timeline.motionAt)).toEqual([null, null, null]);
  expect([5.4, 8.6].map((sec) => timeline.motionAt(sec).lon)).toEqual([track[5].lon, track[9].lon]);
  expect(timeline.path(timeline).map((stretch) => stretch.length)).toEqual([6, 12]);
});

test('both ends of a clip hold the nearest fix, but not for long', () => {
  const track = eastwardTrack(10).slice(1);
  expect([0, 11].map((sec) => timelineOf(track, 11).motionAt(sec).lon)).toEqual([
    track[0].lon,
    track[9].lon,
  ]);
  expect(timelineOf(track, 12).motionAt(12)).toBeNull();
});

test('a fix that is impossible, or worse than 50 m, moves nothing', async () => {
  const track = eastwardTrack(10);
  track[5] = { ...track[5], lat: 1, speedMps: 99, accuracyM: 51 };
  track[6] = { ...track[6], speedMps: 130, impossible: true };
  const { timeline } = await store([{}, { track }]);
  expect([5, 6].map(timeline.motionAt)).toMatchObject([{ lat: 0, speedMps: 10 }, { speedMps: 10 }]);
});

test('an unknown speed stays unknown', () => {
  const { motionAt } = timelineOf(eastwardTrack(4, { speedAt: (tSec) => (tSec === 2 ? null : 8) }));
  expect([1.4, 1.6, 2.4].map((sec) => motionAt(sec).speedMps)).toEqual([8, null, null]);
});

test('the heading turns the short way, comes from the path when unknown, and rests with the car', () => {
  const turning = eastwardTrack(1).map((fix) => ({ ...fix, headingDeg: fix.tSec ? 20 : 350 }));
  expect(timelineOf(turning).motionAt(0.5).headingDeg).toBeCloseTo(5);

  const stopping = eastwardTrack(6, { speedAt: (tSec) => (tSec < 3 ? 10 : 0) }).map((fix) => ({
    ...fix,
    headingDeg: fix.tSec < 3 ? null : 200,
  }));
  const { motionAt } = timelineOf(stopping);
  expect([4, 1, 6].map((sec) => motionAt(sec).headingDeg)).toEqual([90, 90, 90]);
  expect(timelineOf(stopping.slice(3)).motionAt(5).headingDeg).toBeNull();
});

test('no track and one point both answer', () => {
  expect(timelineOf([]).motionAt(0)).toBeNull();
  const { motionAt } = timelineOf(eastwardTrack(0), 60);
  expect([motionAt(0).speedMps, motionAt(5)]).toEqual([10, null]);
});

test('a position is never further from a fix than the car drove, over the 180th meridian too', () => {
  const track = eastwardTrack(60, { startLon: 179.997 });
  fc.assert(
    fc.property(fc.subarray(track), fc.integer({ min: 0, max: 60_000 }), (kept, ms) => {
      const motion = timelineOf(kept, 60).motionAt(ms / 1000);
      const offSec = Math.min(...kept.map((fix) => Math.abs(fix.tSec - ms / 1000)));
      if (!motion) return expect(offSec).toBeGreaterThan(0.5);
      expect(offSec).toBeLessThanOrEqual(1.5);
      expect(Math.abs(motion.lon)).toBeLessThanOrEqual(180);
      expect(Math.min(...kept.map((fix) => haversineM(motion, fix)))).toBeLessThanOrEqual(
        offSec * 10 + 0.01,
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('G comes from the nearest sample, and is unknown where the sensor was silent', async () => {
  const g = [1, 1.1, 59.9].map((tSec, index) => ({ tSec, longG: (index + 1) / 10, latG: 0 }));
  const { timeline } = await store([{ durationSec: 70 }, { g }]);
  await timeline.forces.load(timeline);
  const found = [0.9, 1.04, 1.06, 3, 60.2, 61].map((sec) => timeline.at(sec).g?.longG);
  expect(found).toEqual([0.1, 0.1, 0.2, undefined, 0.3, undefined]);
});

describe('a trip of three clips, with a split and a stepped clock', () => {
  const track = eastwardTrack(2600, { speedAt: (tSec) => 10 + (tSec % 7) });
  const g = track.map(({ tSec }) => ({ tSec, longG: -(tSec % 5) / 10, latG: 0 }));
  const clip = (tripSec, toSec, fields, children) => [
    { tripSec, durationSec: toSec - tripSec, endReason: 'length', gapSec: 0, ...fields },
    { track: cut(track, tripSec, toSec), g: cut(g, tripSec, toSec), ...children },
  ];
  const load = () =>
    store(
      clip(0, 60.5, {}, { marks: [{ id: 'mark', tSec: 9 }] }),
      clip(
        60.5,
        120.25,
        { startedAt: '2026-03-14T13:02:30.500Z' },
        { events: [{ id: 'impact', tSec: 0.25, kind: 'impact', peakG: 3 }] },
      ),
      clip(120.25, 2600, {}, { stills: [{ id: 'still', tSec: 1500, filePath: 'still.jpg' }] }),
    );

  test('is one track, with its events in order and each moment on its own clock', async () => {
    const { timeline } = await load();
    expect(timeline.fixes.map(({ tripSec }) => tripSec)).toEqual(
      track.slice(0, -1).map(({ tSec }) => tSec),
    );
    expect(timeline.events.map(({ kind, tripSec }) => [kind, tripSec])).toEqual([
      ['protect', 9],
      ['impact', 60.75],
      ['snapshot', 1620.25],
    ]);
    expect(timeline.at(70)).toMatchObject({
      clip: { id: 'clip 1' },
      tSec: 9.5,
      epochMs: Date.parse('2026-03-14T13:02:40Z'),
    });
  });

  test('gives the same figures whatever span was loaded', async () => {
    const { database, trip, timeline } = await load();
    const span = { fromSec: 60.8, toSec: 121 };
    const part = await loadTimeline(database, trip, span);
    for (const { forces } of [timeline, part]) await forces.load(span);
    for (let sec = span.fromSec; sec <= span.toSec; sec += 0.05)
      expect(part.at(sec)).toEqual(timeline.at(sec));
    expect([part.events, part.fixes.length < 100]).toEqual([[], true]);
  });

  test("a clip's path ends where the marker does", async () => {
    const { trip, timeline } = await load();
    const [path] = timeline.path(spanOf(trip.clips[1]));
    expect([path[0], path.at(-1)]).toMatchObject([60.5, 120.25].map(timeline.motionAt));
  });

  test('a stamp that follows the changes agrees with every frame', async () => {
    const { timeline } = await load();
    const read = (motion) => Math.round(motion.speedMps * 3.6);
    const changes = await changesOf(timeline, { fromSec: 50, toSec: 70 }, read);
    for (let frame = 0; frame < 600; frame++) {
      const sec = 50 + frame / 29.97;
      expect(changes.findLast(({ tripSec }) => tripSec <= sec).value).toBe(
        read(timeline.motionAt(sec)),
      );
    }
  });
});

test('a break of a week is read at once, and nothing is made up in it', async () => {
  const track = eastwardTrack(59);
  const { database, trip } = await store(
    [{ endReason: 'interruption' }, { track }],
    [{ tripSec: 600_060, gapSec: 600_000 }, { track }],
  );
  const reads = jest.spyOn(database.db, 'values');
  const timeline = await loadTimeline(database, trip);
  expect([timeline.fixes.length, timeline.motionAt(300), reads.mock.calls.length]).toEqual([
    120,
    null,
    6,
  ]);
});
