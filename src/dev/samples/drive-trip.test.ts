import { driveTrip, SAMPLE_FRAMES_PER_SEC } from './drive-trip';
import { TRIP_SCRIPTS } from './trip-scripts';
import { apartM, toPoint } from '../town/plane';

const clips = TRIP_SCRIPTS.flatMap(driveTrip);

test.each(clips.map((clip) => [clip.id, clip]))(
  '%s has a picture for every moment, taken where its track says',
  (_, { fromSec, toSec, scenes, rows }) => {
    expect(scenes).toHaveLength((toSec - fromSec) * SAMPLE_FRAMES_PER_SEC);
    expect(rows.g.length).toBeGreaterThanOrEqual((toSec - fromSec) * 10 - 2);
    for (const [tSec, lat, lon] of rows.track) {
      const { pose } = scenes[Math.round(tSec * SAMPLE_FRAMES_PER_SEC)];
      expect(apartM(pose, toPoint({ lat, lon }))).toBeLessThan(4);
    }
  },
);

test('together they show a brake, an impact, speeding, a GPS hole and every speed band', () => {
  const kinds = clips.flatMap(({ rows }) => rows.gEvents.map(({ kind }) => kind));
  expect(new Set(kinds)).toEqual(new Set(['hardBrake', 'impact']));
  expect(clips.filter(({ facts }) => facts.speedingCount > 0)).toHaveLength(1);
  const holes = clips.flatMap(({ rows: { track } }) =>
    track.filter(([tSec], index) => index > 0 && tSec - track[index - 1][0] > 3),
  );
  expect(holes).toHaveLength(1);
  const kmh = clips.flatMap(({ rows }) => rows.track.map((point) => point[3] * 3.6));
  expect(new Set(kmh.map((speed) => (speed > 50) + (speed > 90))).size).toBe(3);
});
