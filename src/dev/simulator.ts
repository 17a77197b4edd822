import type { Devices } from '@/boot/devices';
import type { Services } from '@/boot/services';
import { createStreamCamera } from '@/device/camera/stream-camera';
import type { Permissions } from '@/device/permissions/permissions.types';
import type { Heat } from '@/device/system/system.types';
import { type Cancel, createObservable, type Observable, type Writable } from '@/utils/observable';

import { cutConnectionWhile } from './cut-connection';
import { followRoutes } from './drive/chauffeur';
import { roundThrough } from './drive/itinerary';
import { startLiveDrive } from './drive/live-drive';
import { openRoadStream } from './picture/road-stream';
import { createSampleTrips, type SampleTrips } from './samples/sample-trips';
import { TOWN_COUNTRY } from './town/town';

const CALL_SEC = 6;

export type DemoControls = {
  street: Observable<string>;
  /** At the end of a route, until there is another or `driveOn`. */
  parked: Observable<boolean>;
  driveOn(): void;
  takeWrongTurn(): void;
  brakeHard(): void;
  crash(): void;
  ringPhone(): void;
  inCall: Observable<boolean>;
  speeding: Writable<boolean>;
  gpsLost: Writable<boolean>;
  offline: Writable<boolean>;
  hot: Writable<boolean>;
  sampleTrips: SampleTrips;
};

export type Simulator = { devices: Devices; connect(services: Services): DemoControls };

const ALL_GRANTED: Permissions = {
  status: createObservable({ camera: 'granted', microphone: 'granted', location: 'granted' }),
  request: async () => {},
  openSettings: null,
};

/** Puts the app in the simulated car. Its files, database and clock stay real. */
export function startSimulator(real: Devices): Simulator {
  const { car, sensors, street, parked, sceneNow } = startLiveDrive(real.clock);
  const inCall = createObservable(false);
  const heat = createObservable<Heat>('nominal');
  const hot = createObservable(false);
  const offline = createObservable(false);
  const speeding = createObservable(false);
  let cancelHangUp: Cancel | undefined;

  hot.subscribe((on) => heat.set(on ? 'critical' : 'nominal'));
  speeding.subscribe(car.setSpeeding);
  cutConnectionWhile(offline);

  const driveOn = (): void => void (parked.get() && car.follow(roundThrough()));
  const underWay = (act: () => void) => (): void => {
    driveOn();
    act();
  };

  return {
    devices: {
      ...real,
      camera: createStreamCamera(real.files, async () => openRoadStream(sceneNow)),
      location: sensors.location,
      motion: sensors.motion,
      permissions: ALL_GRANTED,
      system: { ...real.system, inCall, heat, unplugged: createObservable(false) },
      region: TOWN_COUNTRY,
      units: 'kmh',
    },
    connect({ core, guidance }) {
      followRoutes(car, guidance.route);
      speeding.subscribe((on) => {
        if (!on) return;
        driveOn();
        core.settings
          .update({ speedAlert: true })
          .catch(core.notices.failure('The speed alert setting was not saved'));
      });
      return {
        street,
        parked,
        driveOn,
        takeWrongTurn: underWay(car.takeWrongTurn),
        brakeHard: underWay(() => car.cause('brake')),
        crash: underWay(() => car.cause('crash')),
        ringPhone() {
          cancelHangUp?.();
          inCall.set(true);
          cancelHangUp = real.clock.after(CALL_SEC, () => inCall.set(false));
        },
        inCall,
        speeding,
        gpsLost: sensors.gpsLost,
        offline,
        hot,
        sampleTrips: createSampleTrips(core),
      };
    },
  };
}
