import type { Clock } from '@/utils/clock';
import { createObservable, type Observable } from '@/utils/observable';

import { type Car, createCar, type Scene, STEP_SEC } from './car';
import { roundThrough } from './itinerary';
import { createSensors, type Sensors } from './sensors';

/** A sleeping computer's lost time is skipped, not driven. */
const MOST_CATCH_UP_SEC = 3;

export type LiveDrive = {
  car: Car;
  sensors: Sensors;
  street: Observable<string>;
  parked: Observable<boolean>;
  sceneNow(): Scene;
};

/** Drives the town's round in real time, for as long as the page is open. */
export function startLiveDrive(clock: Clock): LiveDrive {
  const car = createCar(roundThrough(), { atM: 10, speedMps: 0 });
  const sensors = createSensors(car, 1);
  const street = createObservable(car.state().mark.pass.leg.name);
  const parked = createObservable(false);
  let drivenToSec = clock.nowSec();

  function catchUp(): void {
    const nowSec = clock.nowSec();
    drivenToSec = Math.max(drivenToSec, nowSec - MOST_CATCH_UP_SEC);
    while (drivenToSec + STEP_SEC <= nowSec) sensors.step((drivenToSec += STEP_SEC));
    const state = car.state();
    street.set(state.mark.pass.leg.name);
    parked.set(state.parked);
  }
  clock.every(STEP_SEC, catchUp);

  return {
    car,
    sensors,
    street,
    parked,
    sceneNow() {
      catchUp();
      return car.scene(clock.nowSec() - drivenToSec);
    },
  };
}
