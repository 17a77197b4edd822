import { clipRow } from '#test/clips';
import { createTrip } from '@/features/timeline/trip';

import { cutShortText, filmedPartOf, focusOf, gapsIn, spanAround } from './export-span';

const at = (tripSec, fields) =>
  clipRow(String(tripSec), {
    tripSec,
    startedAt: new Date(Date.UTC(2026, 2, 14, 13, 0, tripSec)).toISOString(),
    gapSec: tripSec ? 0 : null,
    endReason: 'length',
    ...fields,
  });

/** Two minutes, a call of five, one minute, one that was deleted, and the last. */
const trip = createTrip('trip', [
  at(0),
  at(60, { endReason: 'interruption', interruptedBy: 'call' }),
  at(420, { gapSec: 300 }),
  at(540, { endReason: 'stop' }),
]);
const [first] = trip.clips;

test('an incident is about the nearest impact, else a press of Protect, else the playhead', () => {
  const events = [
    { kind: 'protect', tripSec: 10 },
    { kind: 'hardBrake', tripSec: 12 },
    { kind: 'impact', tripSec: 70 },
    { kind: 'impact', tripSec: 100 },
  ];
  expect(focusOf(events, first, 12)).toEqual({ kind: 'impact', tripSec: 70 });
  expect(focusOf(events.slice(0, 2), first, 50)).toEqual({ kind: 'protect', tripSec: 10 });
  expect(focusOf(events, trip.clips[2], 430)).toEqual({ kind: 'playhead', tripSec: 430 });
});

test('every part of a span that has no video is told', () => {
  expect(gapsIn(trip, { fromSec: 10, toSec: 110 })).toEqual([]);
  expect(gapsIn(trip, { fromSec: -60, toSec: 660 })).toEqual([
    'No video before 14:00:00. Start of the trip.',
    'At 14:02:00: Break of 05:00: a phone call.',
    'At 14:08:00: 01:00 missing: clips were deleted or damaged.',
    'No video after 14:10:00. Trip ended: you stopped recording.',
  ]);
  expect([spanAround(270), spanAround(200)].map((span) => filmedPartOf(trip, span))).toEqual([
    null,
    { fromSec: 80, toSec: 120 },
  ]);
});

test.each([
  [0, 59.2, 'This clip ends 00:01 after the impact. Incident has more.'],
  [1, 63, 'This clip begins 00:03 before the impact. Incident has more.'],
  [0, 63, 'The impact is not in this clip. Incident has it.'],
])('clip %i with an impact at %d s: %s', (index, tripSec, text) => {
  expect(cutShortText(trip, trip.clips[index], { kind: 'impact', tripSec })).toBe(text);
});
