import fc from 'fast-check';

import { measure } from '#test/drives/measure';
import { placeAt, simulate } from '#test/drives/synthetic';

import { createPlausibilityJudge } from './plausibility';

const cruise = (speedMps = 14, count = 40) =>
  Array.from({ length: count }, (_, atSec) => ({
    atSec,
    ...placeAt(atSec * speedMps),
    speedMps,
    headingDeg: 0,
    accuracyM: 5,
  }));
const range = (from, count) => Array.from({ length: count }, (_, index) => from + index);
const spoilt = (fixes, secs, change) =>
  fixes.map((fix) => (secs.includes(fix.atSec) ? { ...fix, ...change(fix) } : fix));
const eastBy =
  (eastM) =>
  ({ lon }) => ({ lon: lon + placeAt(0, eastM).lon - placeAt(0).lon });
const impossibleIn = (fixes) =>
  measure({ fixes }).fixes.flatMap(({ atSec, impossible }) => (impossible ? atSec : []));

function judged(fixes) {
  const early = [];
  let nowSec;
  const judge = createPlausibilityJudge({
    onEarly: ({ fix, ...verdict }) => early.push({ ...verdict, lateSec: nowSec - fix.atSec }),
    onFinal() {},
  });
  for (const fix of fixes) {
    nowSec = fix.atSec;
    judge.add(fix);
  }
  return early;
}

describe.each([1, 2, 3, 5])('a run of %d', (count) => {
  test.each([19, 25, 40, 130])('at %d m/s among fixes at 14 is impossible', (speedMps) => {
    for (const secs of [range(15, count), range(40 - count, count)])
      expect(impossibleIn(spoilt(cruise(), secs, () => ({ speedMps })))).toEqual(secs);
  });

  test.each([60, 150, 5000])('that lies %d m beside the road is impossible', (eastM) => {
    const secs = range(15, count);
    const fixes = spoilt(cruise(), secs, eastBy(eastM));
    expect(impossibleIn(fixes)).toEqual(secs);
    expect(measure({ fixes }).distanceM).toBeCloseTo(39 * 14, 3);
  });

  test('from across town before the first real fix is impossible', () => {
    const secs = range(0, count);
    const cached = () => ({ ...placeAt(-3000, 2000), speedMps: 0 });
    expect(impossibleIn(spoilt(cruise(), secs, cached))).toEqual(secs);
  });

  test('with a wrong speed at the very start is impossible', () => {
    const secs = range(0, count);
    expect(impossibleIn(spoilt(cruise(), secs, () => ({ speedMps: 30 })))).toEqual(secs);
  });

  test('whose speed and position leap together is impossible', () => {
    const secs = range(15, count);
    const leap = ({ atSec }) => ({ ...placeAt(14 * 14 + (atSec - 14) * 70), speedMps: 70 });
    expect(impossibleIn(spoilt(cruise(), secs, leap))).toEqual(secs);
  });
});

test('a fix at 0, 0 is impossible, first, alone or for long', () => {
  const nowhere = () => ({ lat: 0, lon: 0, speedMps: 0, accuracyM: null });
  for (const secs of [[0, 15], range(0, 20), range(0, 40)])
    expect(impossibleIn(spoilt(cruise(), secs, nowhere))).toEqual(secs);
});

test('a cached fix is overturned however often it came, and is never confirmed', () => {
  const secs = range(0, 20);
  const fixes = spoilt(cruise(), secs, () => ({ ...placeAt(-3000), speedMps: null }));
  expect(impossibleIn(fixes)).toEqual(secs);
  expect(judged(fixes).findIndex(({ confirmed }) => confirmed)).toBe(25);
});

test('a cached fix is overturned by a receiver that takes half a minute to start', () => {
  const fixes = spoilt(cruise(), [0], () => ({ ...placeAt(-3000), speedMps: 0 }));
  expect(impossibleIn([fixes[0], ...fixes.slice(30)])).toEqual([0]);
});

test('a spike at the end of a tunnel, a dip, and a jump while standing are impossible', () => {
  const tunnel = cruise().filter(({ atSec }) => atSec < 10 || atSec >= 30);
  expect(impossibleIn(spoilt(tunnel, [30], () => ({ speedMps: 25 })))).toEqual([30]);
  expect(impossibleIn(spoilt(cruise(30), [15], () => ({ speedMps: 4 })))).toEqual([15]);
  expect(impossibleIn(spoilt(cruise(0), [15], eastBy(60)))).toEqual([15]);
  expect(impossibleIn(spoilt(cruise(0), [15], () => ({ speedMps: 9 })))).toEqual([15]);
});

test('a leap that lasts is believed after 5 s, and both sides of it stand', () => {
  const fixes = spoilt(cruise(), range(15, 25), eastBy(800));
  expect(impossibleIn(fixes)).toEqual([]);
  const lateSecs = judged(fixes).map(({ lateSec }) => lateSec);
  expect(lateSecs.slice(14, 22)).toEqual([0, 5, 4, 3, 2, 1, 0, 0]);
});

test.each([0, 2])('a crash from 108 km/h to %d m/s stands, also as the last fix', (speedMps) => {
  const crashed = spoilt(cruise(30), range(20, 20), ({ atSec }) => ({
    ...placeAt(595),
    speedMps: atSec === 20 ? speedMps : 0,
  }));
  expect(impossibleIn(crashed)).toEqual([]);
  expect(impossibleIn(crashed.slice(0, 21))).toEqual([]);
  expect(impossibleIn(crashed.slice(18))).toEqual([]);
});

test('no real drive loses a fix or its top speed, however hard it is driven', () => {
  const drives = fc.record({
    startMps: fc.integer({ min: 0, max: 50 }),
    gainG: fc.double({ min: 0.1, max: 0.7, noNaN: true }),
    brakeG: fc.double({ min: 0.1, max: 1, noNaN: true }),
    peakSec: fc.double({ min: 12, max: 16, noNaN: true }),
    gpsLagSec: fc.double({ min: 0, max: 1.5, noNaN: true }),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(drives, ({ gainG, brakeG, peakSec, ...more }) => {
      const longG = (sec) => (sec < 10 ? 0 : sec < peakSec ? gainG : -brakeG);
      expect(impossibleIn(simulate({ seconds: 30, hz: 1, longG, ...more }).fixes)).toEqual([]);
    }),
    { seed: 13, numRuns: 200 },
  );
});

test('any fixes at all come out once each and in order', () => {
  const noise = fc.record({
    afterSec: fc.constantFrom(1, 1, 1, 2, 10, 90),
    northM: fc.constantFrom(0, 10, 20, 80, 3000),
    speedMps: fc.constantFrom(null, 0, 10, 25, 130),
    accuracyM: fc.constantFrom(null, 5, 500),
  });
  fc.assert(
    fc.property(fc.array(noise, { maxLength: 40, size: 'max' }), (rows) => {
      let atSec = 0;
      const fixes = rows.map(({ afterSec, northM, ...rest }) => ({
        ...rest,
        ...placeAt(northM),
        atSec: (atSec += afterSec),
      }));
      const stored = measure({ fixes }).fixes;
      expect(stored.map((fix) => fix.atSec)).toEqual(fixes.map((fix) => fix.atSec));
    }),
    { seed: 13, numRuns: 200 },
  );
});
