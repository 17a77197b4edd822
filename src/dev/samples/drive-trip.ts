import { type ClipRows, noRows } from '@/db/clip-writes';
import type { Clip } from '@/db/schema';
import { createFixCleaner } from '@/features/telemetry/fix-cleaner';
import { createGMeter } from '@/features/telemetry/g-meter';
import { KMH_PER_MPS } from '@/utils/units';

import type { TripScript } from './trip-scripts';
import { createCar, type Scene, STEP_SEC } from '../drive/car';
import { roundThrough } from '../drive/itinerary';
import { createSensors } from '../drive/sensors';
import { SIGN_AT_M } from '../town/streets';

export const SAMPLE_FRAMES_PER_SEC = 15;

const TOLERANCE_KMH = 5;
const SPEEDING_SEC = 3;
const SIGN_READ_FROM_M = 20;

export type DrivenClip = TripScript['clips'][number] & {
  id: string;
  facts: Pick<Clip, 'distanceM' | 'maxSpeedMps' | 'startLat' | 'startLon' | 'speedingCount'>;
  rows: ClipRows;
  /** One a video frame. */
  scenes: Scene[];
};

/** Drives a script through the app's own telemetry rules, at once and always alike. */
export function driveTrip(script: TripScript): DrivenClip[] {
  const car = createCar(roundThrough(script.through), script.start);
  const sensors = createSensors(car, script.daysAgo);
  const clips = script.clips.map((span, index): DrivenClip => ({
    ...span,
    id: `${script.id}-${index + 1}`,
    facts: { distanceM: 0, maxSpeedMps: 0, startLat: null, startLon: null, speedingCount: 0 },
    rows: noRows(),
    scenes: [],
  }));
  let ids = 0;
  const newId = (): string => `${script.id}-event-${++ids}`;
  function inClip(atSec: number, file: (clip: DrivenClip, tSec: number) => void): void {
    const clip = clips.find(({ fromSec, toSec }) => atSec >= fromSec && atSec < toSec);
    if (clip) file(clip, Math.round((atSec - clip.fromSec) * 1000) / 1000);
  }

  const meter = createGMeter({
    newId,
    onReading: ({ atSec, longG, latG }) =>
      inClip(atSec, ({ rows }, tSec) => rows.g.push([tSec, longG, latG])),
    onExcursion: ({ atSec, ...event }) =>
      inClip(atSec, ({ id, rows }, tSec) => rows.gEvents.push({ ...event, clipId: id, tSec })),
  });
  const cleaner = createFixCleaner({
    onFix: meter.addFix,
    onTrackFix: (fix) =>
      inClip(fix.atSec, ({ rows, facts }, tSec) => {
        rows.track.push([
          tSec,
          fix.lat,
          fix.lon,
          fix.speedMps,
          fix.headingDeg,
          fix.accuracyM,
          Number(fix.impossible),
        ]);
        facts.distanceM += fix.stepM;
        facts.maxSpeedMps = Math.max(facts.maxSpeedMps, fix.speedMps ?? 0);
        facts.startLat ??= fix.lat;
        facts.startLon ??= fix.lon;
      }),
  });
  const neverFails = (error: unknown): never => {
    throw error;
  };
  sensors.motion.watch(meter.addSample, neverFails);
  sensors.location.watch({ background: false }, (raw) => cleaner.add(raw, raw.atSec), neverFails);

  const noteLimit = (atSec: number, limitKmh: number, exceeded: boolean): void =>
    inClip(atSec, ({ id: clipId, rows, facts }, tSec) => {
      rows.speedLimits.push({ id: newId(), clipId, tSec, limitKmh, confidence: 1, exceeded });
      facts.speedingCount += Number(exceeded);
    });

  let wasAtSign = false;
  let overLimitSteps = 0;
  for (let step = 0; step * STEP_SEC <= clips[clips.length - 1].toSec; step++) {
    const atSec = step * STEP_SEC;
    const during = ([from, to] = [0, 0]): boolean => atSec >= from && atSec < to;
    car.setSpeeding(during(script.speedingSec));
    sensors.gpsLost.set(during(script.noGpsSec));
    for (const { atSec: dueSec, incident } of script.incidents) {
      if (step === Math.round(dueSec / STEP_SEC)) car.cause(incident);
    }
    sensors.step(atSec);

    const { mark, speedMps } = car.state();
    const atSign = mark.legM === SIGN_AT_M - SIGN_READ_FROM_M;
    if (atSign && !wasAtSign) noteLimit(atSec, mark.pass.leg.limitKmh, false);
    wasAtSign = atSign;
    const over = speedMps * KMH_PER_MPS > mark.limitKmh + TOLERANCE_KMH;
    overLimitSteps = over ? overLimitSteps + 1 : 0;
    if (overLimitSteps === SPEEDING_SEC / STEP_SEC) noteLimit(atSec, mark.limitKmh, true);

    inClip(atSec, ({ scenes, fromSec, toSec }, tSec) => {
      const frameSec = scenes.length / SAMPLE_FRAMES_PER_SEC;
      if (frameSec >= toSec - fromSec || frameSec >= tSec + STEP_SEC) return;
      scenes.push(car.scene(Math.max(0, frameSec - tSec)));
    });
  }
  cleaner.flush();
  meter.flush();
  return clips;
}
