import { EARTH_RADIUS_M, RAD_PER_DEG } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import { G } from './measure';

const STEP_SEC = 0.01;
const START = { lat: 47, lon: 9 };

/** Normally distributed, from a linear congruential generator. */
export function seededNoise(seed) {
  let state = seed;
  const uniform = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
}

export function placeAt(northM, eastM = 0) {
  const degPerM = 1 / (EARTH_RADIUS_M * RAD_PER_DEG);
  return {
    lat: START.lat + northM * degPerM,
    lon: START.lon + (eastM * degPerM) / Math.cos(START.lat * RAD_PER_DEG),
  };
}

/** `sizeG` from `fromSec` for `forSec`, with edges of 0.2 s. */
export const during = (fromSec, forSec, sizeG) => (sec) =>
  sizeG * clamp(Math.min(sec - fromSec, fromSec + forSec - sec) / 0.2, 0, 1);

function turn([a, b], deg) {
  const [cos, sin] = [Math.cos(deg * RAD_PER_DEG), Math.sin(deg * RAD_PER_DEG)];
  return [a * cos - b * sin, a * sin + b * cos];
}

/** What a phone reads that is tilted back by `tiltDeg` and then rolled around its camera's axis. */
export function inMount({ longG = 0, latG = 0, upG = 0 }, { tiltDeg = 0, rollDeg = 0 } = {}) {
  const [up, z] = turn([1 + upG, -longG], tiltDeg);
  const [x, y] = turn([latG, up], rollDeg);
  return { x: x * G, y: y * G, z: z * G };
}

/** Drives a car by its accelerations, and records it with a noisy phone and a lagging receiver. */
export function simulate({
  seconds,
  longG = () => 0,
  latG = () => 0,
  slope = () => 0,
  mount = () => ({}),
  startMps = 20,
  hz = 50,
  shakeG = 0.02,
  gpsLagSec = 0.5,
  seed = 1,
}) {
  const noise = seededNoise(seed);
  const car = { northM: 0, eastM: 0, speedMps: startMps, headingDeg: 30, odometerM: 0 };
  const states = [];
  for (let step = 0; step <= seconds / STEP_SEC; step++) {
    states.push({ ...car });
    const stepM = car.speedMps * STEP_SEC;
    car.northM += stepM * Math.cos(car.headingDeg * RAD_PER_DEG);
    car.eastM += stepM * Math.sin(car.headingDeg * RAD_PER_DEG);
    car.odometerM += stepM;
    if (stepM)
      car.headingDeg += (latG(step * STEP_SEC) * G * STEP_SEC) / car.speedMps / RAD_PER_DEG;
    car.speedMps = Math.max(0, car.speedMps + longG(step * STEP_SEC) * G * STEP_SEC);
  }
  const stateAt = (sec) => states[Math.max(0, Math.round(sec / STEP_SEC))];
  const times = (rate) => Array.from({ length: seconds * rate + 1 }, (_, index) => index / rate);

  return {
    durationSec: seconds,
    odometerM: stateAt(seconds).odometerM,
    truth: times(10).map((atSec) => ({ atSec, longG: longG(atSec), latG: latG(atSec) })),
    fixes: times(1).map((atSec) => {
      const { northM, eastM } = stateAt(atSec);
      const { speedMps, headingDeg } = stateAt(atSec - gpsLagSec);
      return {
        atSec,
        ...placeAt(northM + 0.2 * noise(), eastM + 0.2 * noise()),
        speedMps: Math.abs(speedMps + 0.1 * noise()),
        headingDeg: (((headingDeg + 0.3 * noise()) % 360) + 360) % 360,
        accuracyM: 5,
      };
    }),
    samples: times(hz).map((atSec) => {
      const pull = {
        longG: longG(atSec) + slope(atSec) + shakeG * noise(),
        latG: latG(atSec) + shakeG * noise(),
        upG: shakeG * noise(),
      };
      return { atSec, ...inMount(pull, mount(atSec)) };
    }),
  };
}
