import { clipRow } from '#test/clips';

import { placeInTrip } from './trip';

const at = (id, startSec, fields) =>
  clipRow(id, {
    startedAt: new Date(startSec * 1000).toISOString(),
    endReason: 'length',
    gapSec: null,
    ...fields,
  });

test('a split shows its measured gap from both sides', () => {
  const trip = [at('a', 0), at('b', 60.2, { gapSec: 0.12, endReason: 'stop' })];
  expect(placeInTrip(trip, 'a')).toMatchObject({
    number: 1,
    count: 2,
    previous: null,
    beginning: 'Start of the trip',
    next: { clip: { id: 'b' }, text: 'Gap of 0.12 s', isBreak: false },
  });
  expect(placeInTrip(trip, 'b')).toMatchObject({
    previous: { clip: { id: 'a' }, text: 'Gap of 0.12 s' },
    next: null,
    ending: 'Trip ended: you stopped recording',
  });
});

test.each([
  [{ endReason: 'interruption', interruptedBy: 'call' }, 130, 'Break of 02:10: a phone call'],
  [
    { endReason: 'interruption', interruptedBy: null },
    12,
    'Break of 12 s: recording was interrupted',
  ],
  [{ endReason: 'length' }, 1.5, 'Gap of 1.50 s'],
])('a break names its reason: %j', (ending, gapSec, text) => {
  const trip = [at('a', 0, ending), at('b', 60 + gapSec, { gapSec })];
  expect(placeInTrip(trip, 'a').next).toMatchObject({ text, isBreak: true });
});

test('deleted clips are never passed off as a short gap, or as the ends of the trip', () => {
  const trip = [at('b', 60, { gapSec: 0.1 }), at('d', 180, { gapSec: 0.1 })];
  expect(placeInTrip(trip, 'b')).toMatchObject({
    beginning: 'Earlier clips were deleted or damaged',
    next: { text: '01:00 missing: clips were deleted or damaged', isBreak: true },
  });
  expect(placeInTrip(trip, 'd').ending).toBe('Later clips were deleted or damaged');
});

test('an interruption is not passed off as the end of the trip', () => {
  const trip = [at('a', 0, { endReason: 'interruption', interruptedBy: 'call' })];
  expect(placeInTrip(trip, 'a').ending).toBe('Video cut off: a phone call');
});
