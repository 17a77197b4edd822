import { clipRow } from '#test/clips';

import { estimateText, wrongClockText } from './clip-time';
import { createTrip, positionAt } from './trip';

/** A minute's clip at `tripSec`, whose clock had stepped by `stepSec`. */
const at = (id, tripSec, { stepSec = 0, ...fields } = {}) =>
  clipRow(id, {
    tripSec,
    startedAt: new Date((1000 + tripSec + stepSec) * 1000).toISOString(),
    endReason: 'length',
    gapSec: null,
    ...fields,
  });
const tripOf = (...rows) => createTrip('trip', rows);
const call = { endReason: 'interruption', interruptedBy: 'call' };

test('a split shows its measured gap', () => {
  expect(tripOf(at('a', 0), at('b', 60.12, { gapSec: 0.12, endReason: 'stop' }))).toMatchObject({
    fromSec: 0,
    toSec: 120.12,
    beginning: 'Start of the trip',
    seams: [{ kind: 'split', text: 'Gap of 0.12 s', clockNote: null }],
    ending: 'Trip ended: you stopped recording',
  });
});

test.each([
  [call, 130, 'Break of 02:10: a phone call'],
  [{ ...call, interruptedBy: null }, 12, 'Break of 12 s: recording was interrupted'],
  [call, 0, 'Break of unknown length: a phone call'],
  [{}, 1.5, 'Gap of 1.50 s'],
])('a break names its reason: %j', (ending, gapSec, text) => {
  const { seams } = tripOf(at('a', 0, ending), at('b', 60 + gapSec, { gapSec }));
  expect(seams).toMatchObject([{ kind: 'break', text }]);
});

test.each([
  [{ stepSec: 30 }, "The phone's clock was put forward 30 seconds"],
  [{ stepSec: -90 }, "The phone's clock was put back 90 seconds"],
  [{ utcOffsetMin: 120 }, 'The time zone changed to UTC+02:00'],
])('a change of clock leaves the trip unbroken, with a note: %j', (change, clockNote) => {
  const { seams } = tripOf(at('a', 0), at('b', 60.1, { gapSec: 0.1, ...change }));
  expect(seams).toMatchObject([{ kind: 'split', text: 'Gap of 0.10 s', clockNote }]);
});

test('deleted and corrupt clips are never passed off as a short gap, or as the ends of the trip', () => {
  const rows = [at('b', 60), at('c', 120, { state: 'corrupt' }), at('d', 180)];
  expect(tripOf(...rows.map((row) => ({ ...row, gapSec: 0 })))).toMatchObject({
    beginning: 'Earlier clips were deleted or damaged',
    seams: [{ kind: 'missing', text: '01:00 missing: clips were deleted or damaged' }],
    ending: 'Later clips were deleted or damaged',
  });
});

test('neither an interruption nor a running recording is passed off as the end of the trip', () => {
  expect(tripOf(at('a', 0, call)).ending).toBe('Video cut off: a phone call');
  expect(tripOf(at('a', 0), at('b', 60, { state: 'recording', lastImpactSec: 9 }))).toMatchObject({
    toSec: 60,
    ending: 'The next clip is still being recorded',
  });
  expect(tripOf(at('a', 0, { state: 'recording' }))).toBeNull();
});

test('every moment has its clip, and one without video says why', () => {
  const trip = tripOf(
    at('a', 0),
    at('b', 60.2, { gapSec: 0.2, ...call }),
    at('c', 150.2, { gapSec: 30, ...call, lastImpactSec: 100 }),
  );
  const found = [60.1, 60.2, 130.2, trip.toSec].map((sec) => positionAt(trip, sec));
  expect(found.map(({ clip, tSec, unfilmed }) => [clip.id, +tSec.toFixed(3), unfilmed])).toEqual([
    ['a', 60.1, null],
    ['b', 0, null],
    ['b', 70, 'Break of 30 s: a phone call'],
    ['c', 100, 'Video cut off: a phone call'],
  ]);
});

test('a wrong clock and estimated frames are explained', () => {
  const clockErrorSec = (Date.parse('2027-01-06T09:00Z') - Date.parse('2020-01-01T09:00Z')) / 1000;
  const clip = clipRow('a', { startedAt: '2020-01-01T09:00:00.000Z', clockErrorSec });
  expect(wrongClockText(clip)).toBe(
    "The phone's clock was 7 years behind GPS time. By GPS, this clip began on Wed 6 Jan 2027, 10:00:00.",
  );
  expect(estimateText({ estimatedFromSec: 50 })).toMatch(
    /^From 00:50 on, the pictures are as recorded/,
  );
  expect([
    wrongClockText({ ...clip, clockErrorSec: 0 }),
    estimateText({ estimatedFromSec: null }),
  ]).toEqual([null, null]);
});
