import { driveThrough, fixAt, mapPoint, planOf, TWO_TURNS } from '#test/guided-drive';
import { MPS2_PER_G } from '@/utils/units';

import { replayGuidance } from './guidance';
import { driveAlong } from '../bench/guidance/simulated-drive';

const replay = (route, fixes, samples = [], durationSec = fixes.at(-1).atSec) =>
  replayGuidance({ ...route, destName: 'Museum' }, { fixes, samples, durationSec });

const said = (entries) => entries.flatMap((entry) => entry.spoken ?? []);
const statuses = (entries) => [...new Set(entries.map((entry) => entry.status))];
const toPin = (route, eastM, northM) => {
  const { lat, lon } = mapPoint(eastM, northM);
  return { ...route, destLat: lat, destLon: lon };
};
const inTurn = (...parts) => parts.flat().map((fix, atSec) => ({ ...fix, atSec }));
const standing = (sec, eastM, northM) => Array(sec).fill(fixAt(0, eastM, northM));
const through = (speedMps, ...points) => driveThrough(points, { speedMps });

test('every fix gets an entry, and each second without one; a missed turn is not rerouted', async () => {
  const [first, ...rest] = through(10, [0, 0], [0, 900]);
  const entries = await replay(planOf(TWO_TURNS), [
    first,
    first,
    ...rest.slice(0, 9),
    ...rest.slice(19),
  ]);
  expect(entries.map((entry) => entry.tSec)).toEqual([0, 0, ...rest.map((fix) => fix.atSec)]);
  expect(entries.slice(0, 2)).toMatchObject([
    { status: 'onRoute', progressM: 0, spoken: 'Drive on Road 0.' },
    { status: 'onRoute', progressM: 0, spoken: null },
  ]);
  expect(entries[19]).toMatchObject({ estimated: true, progressM: expect.closeTo(180, -1) });
  expect(entries.at(-1).status).toBe('offRoute');
});

describe('GPS drops for 15 s, 190 m before two turns', () => {
  const route = planOf([
    { through: [[0, 1030]] },
    { through: [[40, 1030]], modifier: 'right' },
    { through: [[40, 1600]], modifier: 'left' },
  ]);
  const [LOST_SEC, BACK_SEC] = [60, 75];
  const ramp = (sec, fromSec, mps2, forSec) => mps2 * Math.min(forSec, Math.max(0, sec - fromSec));

  /** An upright phone in a car whose speed is 14 m/s plus `change`. */
  async function drive(change, { felt }) {
    const places = driveAlong(route.points, { speedMps: 0.1, noiseM: 0 });
    const [fixes, samples, trueM] = [[], [], []];
    for (let tick = 0, alongM = 0; alongM < 1300; tick++) {
      const atSec = tick / 50;
      const speedMps = 14 + change(atSec);
      const forward = (change(atSec + 0.02) - change(atSec)) * 50;
      samples.push({ atSec, x: 0, y: MPS2_PER_G, z: -forward });
      if (tick % 50 === 0) trueM.push(alongM);
      if (tick % 50 === 0 && (atSec <= LOST_SEC || atSec > BACK_SEC)) {
        fixes.push({ ...places[Math.round(alongM * 10)], atSec, speedMps });
      }
      alongM += speedMps / 50;
    }
    const entries = await replay(route, fixes, felt ? samples : []);
    const beforeM = (words, turnM) =>
      entries
        .filter(({ spoken }) => spoken?.startsWith(words))
        .map(({ tSec }) => turnM - trueM[tSec]);
    return { entries, right: beforeM('Turn right', 1030), left: beforeM('Turn left', 1070) };
  }

  const CARS = {
    stops: (sec) => ramp(sec, 61, -2, 7) + ramp(sec, 85, 1, 7),
    slows: (sec) => ramp(sec, 61, -1.5, 6),
    'slows gently': (sec) => ramp(sec, 61, -0.5, 16),
  };
  describe.each([true, false])('with the accelerometer: %s', (felt) => {
    test.each(Object.keys(CARS))(
      'the car %s, and each turn is spoken when it is reached',
      async (car) => {
        const { entries, right, left } = await drive(CARS[car], { felt });
        expect(said(entries).filter((text) => text.includes('GPS'))).toEqual(['GPS signal lost.']);
        expect([right.length, left.length]).toEqual([1, 1]);
        for (const metres of [...right, ...left]) {
          expect(metres).toBeGreaterThan(10);
          expect(metres).toBeLessThan(85);
        }
      },
    );
  });

  test('a car that is felt to keep its speed hears both turns in the gap, once', async () => {
    const { right, left } = await drive(() => 0, { felt: true });
    expect([right, left]).toEqual([[expect.closeTo(78, -1.3)], [expect.closeTo(30, -1.3)]]);
  });
});

test.each([35, 70, 150])(
  'GPS drops %i m after a missed turn, and the position is unknown',
  async (pastM) => {
    const close = planOf([
      TWO_TURNS[0],
      { through: [[60, 600]], modifier: 'right' },
      { through: [[60, 900]], modifier: 'left' },
    ]);
    const fixes = through(10, [0, 0], [0, 600 + pastM]);
    const entries = await replay(close, fixes, [], fixes.length + 90);
    const blind = entries.slice(fixes.length + 2);
    expect(new Set(blind.map(({ banner }) => banner.detail))).toEqual(
      new Set(['Position unknown. Waiting for GPS.']),
    );
    expect(said(blind)).toEqual(['GPS signal lost. Your position is unknown.']);
  },
);

describe('the end', () => {
  test('a car that parks on a pin 70 m off the road has arrived', async () => {
    const fixes = inTurn(
      through(10, [0, 0], [0, 600], [600, 600], [600, 1050]),
      through(4, [600, 1050], [670, 1060], [670, 1200]),
      standing(10, 670, 1200),
    );
    const entries = await replay(toPin(planOf(TWO_TURNS), 670, 1200), fixes);
    expect(entries.at(-20).banner).toEqual({ lead: '30 m', detail: 'Museum is to the north' });
    expect(entries.at(-1).status).toBe('arrived');
    expect(said(entries).at(-1)).toBe('You have arrived at Museum.');
  });

  test('a car that stands 300 m from the pin has not', async () => {
    const fixes = inTurn(
      through(10, [0, 0], [0, 600], [900, 600], [900, 1200]),
      standing(60, 900, 1200),
    );
    expect((await replay(planOf(TWO_TURNS), fixes)).at(-1).status).toBe('offRoute');
  });

  test('a road that ends 2 km short is no arrival at the place', async () => {
    const route = toPin(planOf(TWO_TURNS), 600, 3200);
    const entries = await replay(route, driveAlong(route.points, { speedMps: 10 }));
    expect(said(entries).slice(-2)).toEqual([
      'In 250 meters, the road ends.',
      'The road ends here, 2 kilometers from Museum.',
    ]);
    expect(entries.at(-1).banner).toEqual({ lead: 'Road ends', detail: '2.0 km left to Museum' });
  });

  test.each([4, 9])(
    'a last turn 24 m before it is shown until it is taken, at %i m/s',
    async (speedMps) => {
      const route = planOf([TWO_TURNS[0], { through: [[24, 600]], modifier: 'right' }]);
      Object.assign(route.instructions[2], {
        text: 'Your destination is on the left.',
        door: 'Städtle 32',
      });
      const fixes = driveAlong(route.points, { speedMps, noiseM: 0 });
      const entries = await replay(route, fixes);
      const before = entries.filter((_, at) => fixes[at].trueM < 599);
      expect([statuses(before), before.at(-1).banner.detail]).toEqual([
        ['onRoute'],
        'Turn right onto Road 1',
      ]);
      expect(said(entries).slice(-2)).toEqual([
        'Turn right onto Road 1. Then your destination is on the left.',
        'You have arrived at Museum, Städtle 32, on the left.',
      ]);
    },
  );
});

describe('from a car park 131 m off the road', () => {
  test('the way to the start is given, and then the route', async () => {
    const fixes = inTurn(
      standing(30, -131, 0),
      through(4, [-131, 0], [-131, -40], [0, -40], [0, 100]),
    );
    const entries = await replay(planOf(TWO_TURNS), fixes);
    expect(statuses(entries)).toEqual(['onRoute']);
    expect(entries[20].banner).toEqual({ lead: '130 m', detail: 'Head east to Road 0' });
    expect(said(entries)).toEqual([
      'Head east to Road 0. The route starts in 150 meters.',
      'Drive on Road 0.',
    ]);
  });

  test('a car that leaves the other way is off the route', async () => {
    const entries = await replay(planOf(TWO_TURNS), through(8, [-131, 0], [-400, 0]));
    expect(statuses(entries)).toEqual(['onRoute', 'offRoute']);
  });
});
