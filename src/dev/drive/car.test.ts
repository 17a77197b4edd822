import fc from 'fast-check';

import { createFixCleaner } from '@/features/telemetry/fix-cleaner';
import { createGMeter } from '@/features/telemetry/g-meter';
import { createObservable } from '@/utils/observable';

import { createCar, STEP_SEC } from './car';
import { followRoutes } from './chauffeur';
import { roundThrough } from './itinerary';
import { createSensors } from './sensors';
import { apartM, toLatLon } from '../town/plane';
import { coarseLine, legBetween, LEGS, legsThrough } from '../town/streets';
import { TOUR } from '../town/town';

/** The car with the app's own telemetry rules listening. */
function setUp() {
  const car = createCar(roundThrough(), { atM: 10, speedMps: 0 });
  const sensors = createSensors(car, 1);
  const route = createObservable(null);
  followRoutes(car, route);
  const events = new Map();
  const readings = [];
  const fixes = [];
  const states = [];
  let ids = 0;
  const meter = createGMeter({
    newId: () => String(ids++),
    onReading: (reading) => readings.push(reading),
    onExcursion: (event) => events.set(event.id, event),
  });
  const cleaner = createFixCleaner({
    onFix(fix) {
      fixes.push(fix);
      meter.addFix(fix);
    },
    onTrackFix() {},
  });
  sensors.motion.watch(meter.addSample);
  sensors.location.watch({ background: false }, (raw) => cleaner.add(raw, raw.atSec));
  return {
    car,
    sensors,
    route,
    readings,
    fixes,
    states,
    eventKinds: () => [...events.values()].map(({ kind }) => kind),
    junctions: () =>
      states.map(({ mark }) => mark.pass.leg.to).filter((to, i, all) => to !== all[i - 1]),
    drive(sec) {
      for (let step = 0; step < sec / STEP_SEC; step++) {
        sensors.step(states.length * STEP_SEC);
        states.push(car.state());
      }
    },
  };
}

const lineThrough = (...junctions) => ({
  points: legsThrough(junctions)
    .flatMap((leg) => coarseLine(leg, 15))
    .slice(0, -6)
    .map(toLatLon),
});

describe('a lap of the town', () => {
  const lap = setUp();
  beforeAll(() => lap.drive(400));

  test('goes round and starts over', () => {
    expect(lap.junctions().slice(0, TOUR.length)).toEqual([...TOUR.slice(1), TOUR[1]]);
  });

  test('keeps to the limits, stops at the lights and reaches the third speed band', () => {
    const over = lap.states.map(({ speedMps, mark }) => speedMps * 3.6 - mark.limitKmh);
    expect(Math.max(...over)).toBeLessThan(1);
    expect(Math.max(...lap.fixes.map((fix) => fix.speedMps)) * 3.6).toBeGreaterThan(95);
    const stops = lap.states.filter(({ speedMps }) => speedMps === 0);
    expect(new Set(stops.map(({ mark }) => mark.pass.leg.to))).toEqual(new Set(['east', 'south']));
  });

  test('gives a fix a second, whose steps add up to the distance driven', () => {
    const drivenM = lap.states.reduce((sum, { speedMps }) => sum + speedMps * STEP_SEC, 0);
    expect(lap.fixes).toHaveLength(400);
    expect(lap.fixes.reduce((sum, fix) => sum + fix.stepM, 0) / drivenM).toBeCloseTo(1, 1);
  });

  test('reads as the G-forces that were driven, with no event', () => {
    const rms = (reading, state) =>
      Math.sqrt(
        lap.readings.reduce((sum, one) => {
          const driven = lap.states[Math.round(one.atSec / STEP_SEC)][state] / 9.81;
          return sum + (one[reading] - driven) ** 2;
        }, 0) / lap.readings.length,
      );
    expect(rms('longG', 'longMps2')).toBeLessThan(0.035);
    expect(rms('latG', 'latMps2')).toBeLessThan(0.035);
    expect(lap.eventKinds()).toEqual([]);
  });

  test('the roundabout pulls to the left', () => {
    const index = lap.states.findIndex(({ mark }) => mark.pass.leg.to === 'ringEast');
    expect(lap.states[index + 50].latMps2).toBeLessThan(-1);
  });
});

test.each([
  ['brake', ['hardBrake']],
  ['crash', ['hardBrake', 'impact']],
])(
  'a %s is recorded as such whenever it is asked for, and the car drives on',
  (incident, kinds) => {
    for (const askedSec of [0, 24, 66, 140]) {
      const { car, drive, eventKinds, states } = setUp();
      drive(askedSec);
      car.cause(incident);
      drive(40);
      expect(eventKinds().sort()).toEqual(kinds);
      expect(Math.max(...states.slice(-500).map(({ speedMps }) => speedMps))).toBeGreaterThan(4);
    }
  },
);

test('without GPS there are no fixes', () => {
  const { sensors, drive, fixes } = setUp();
  sensors.gpsLost.set(true);
  drive(5);
  expect(fixes).toEqual([]);
  sensors.gpsLost.set(false);
  drive(5);
  expect(fixes).toHaveLength(5);
});

test('follows a route and stays parked at its end, also once the route is cleared', () => {
  const { car, route, drive, junctions } = setUp();
  const line = lineThrough('west', 'ringWest', 'ringSouth', 'south');
  route.set(line);
  drive(70);
  route.set(null);
  drive(10);
  expect(junctions()).toEqual(['ringWest', 'ringSouth', 'south']);
  expect(car.state()).toMatchObject({ parked: true, speedMps: 0 });
  expect(
    apartM(car.scene().pose, coarseLine(legBetween('ringSouth', 'south'), 15).at(-7)),
  ).toBeLessThan(5);
});

test('after a wrong turn it finds its own way when no new route comes', () => {
  const { car, route, drive, junctions } = setUp();
  route.set(lineThrough('west', 'ringWest', 'ringSouth', 'ringEast', 'east'));
  car.takeWrongTurn();
  drive(400);
  expect(junctions().slice(0, 3)).toEqual(['ringWest', 'ringSouth', 'south']);
  expect(junctions().at(-1)).toBe('east');
  expect(car.state().parked).toBe(true);
});

test('a cancelled route, or one from another map, leaves it on its round', () => {
  const { route, drive, junctions } = setUp();
  route.set(lineThrough('west', 'ringWest', 'ringSouth', 'south'));
  drive(3);
  route.set({ points: [47, 47.01].map((lat) => ({ lat, lon: 9 })) });
  drive(50);
  expect(junctions()).toEqual(TOUR.slice(1, 5));
});

test('any order of controls keeps it on the road, without a leap', () => {
  const control = fc.oneof(
    fc.constantFrom(
      (car) => car.takeWrongTurn(),
      (car) => car.cause('crash'),
      (car) => car.setSpeeding(true),
      (car) => car.follow(roundThrough()),
    ),
    fc.constantFrom(...LEGS).map((leg) => (car) => car.follow({ legs: [leg], stopM: 20 })),
  );
  const isOnRoad = (pose) =>
    LEGS.some(
      ({ line }) => apartM(line[0], pose) < 7 || line.some((point) => apartM(point, pose) < 3),
    );
  fc.assert(
    fc.property(fc.array(fc.tuple(control, fc.nat(25)), { maxLength: 10 }), (plan) => {
      const car = createCar(roundThrough(), { atM: 10, speedMps: 0 });
      for (const [act, sec] of plan) {
        act(car);
        let longestStepM = 0;
        for (let step = 0; step < sec / STEP_SEC; step++) {
          const before = car.scene().pose;
          car.step();
          longestStepM = Math.max(longestStepM, apartM(before, car.scene().pose));
        }
        const { pose } = car.scene();
        expect(longestStepM).toBeLessThan(0.75);
        expect(isOnRoad(pose)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});
