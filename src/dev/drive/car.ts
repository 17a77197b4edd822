import { clamp } from '@/utils/numbers';
import { KMH_PER_MPS, MPS2_PER_G } from '@/utils/units';

import type { Itinerary } from './itinerary';
import { createRoadAhead, type Mark } from './road-ahead';
import type { Pose } from '../town/plane';
import type { Leg } from '../town/streets';

export const STEP_SEC = 0.02;

const CORNER_MPS2 = 2.3;
const PLANNED_BRAKE_MPS2 = 1.7;
const MOST_BRAKE_MPS2 = 3.2;
const MOST_PULL_MPS2 = 1.7;
const REACTION_SEC = 0.9;
/** The driver looks ahead ten times a second. */
const STEPS_PER_LOOK = 5;
const PEDAL_SEC = 0.2;
const UNDER_LIMIT_KMH = 2;
const OVER_LIMIT_KMH = 22;
const WALKING_MPS = 1.5;
const RED_LIGHT_SEC = 3;
const HARD_BRAKE_MPS2 = 0.68 * MPS2_PER_G;
/** Any slower, and a hard brake is over before it counts as one. */
const INCIDENT_FROM_MPS = 7.5;
const IMPACT_MPS2 = 4.2 * MPS2_PER_G;
const IMPACT_AT_MPS = 4;
const REST_SEC = { brake: 1.5, crash: 6 };
/** From the camera to the back of the car in front. */
const GAP_M = { touching: 2.6, standing: 5.5, perMps: 0.38 };

export type Incident = keyof typeof REST_SEC;

/** All that the camera can see of a moment. */
export type Scene = {
  pose: Pose;
  /** Nose down is positive. */
  pitchRad: number;
  carInFront: Pose;
  braking: boolean;
  redLightOn: Leg | null;
};

export type CarState = {
  speedMps: number;
  /** Braking and left turns are negative. */
  longMps2: number;
  latMps2: number;
  mark: Mark;
  parked: boolean;
};

export type Car = {
  /** Moves on by `STEP_SEC`. */
  step(): void;
  state(): CarState;
  /** `aheadSec` reaches between two steps. */
  scene(aheadSec?: number): Scene;
  follow(itinerary: Itinerary): void;
  /** Null without a destination on the road ahead. */
  metresToDestination(): number | null;
  takeWrongTurn(): void;
  /** It happens as soon as the car is fast enough. */
  cause(incident: Incident): void;
  setSpeeding(on: boolean): void;
};

type Phase =
  | { kind: 'driving' | 'parked' | 'impact' }
  | { kind: 'emergency'; incident: Incident }
  | { kind: 'resting'; leftSec: number };

export function createCar(itinerary: Itinerary, start: { atM: number; speedMps: number }): Car {
  const road = createRoadAhead(itinerary, start.atM);
  let phase: Phase = { kind: 'driving' };
  let due: Incident | null = null;
  let speeding = false;
  let waitingAt: Leg | null = null;
  let { speedMps } = start;
  let aimMps = 0;
  let steps = 0;
  let longMps2 = 0;
  let latMps2 = 0;
  let pitchRad = 0;
  let gapM = GAP_M.standing + GAP_M.perMps * speedMps;

  const turnNoticeM = (): number => gapM + 5 + speedMps ** 2 / (2 * MOST_BRAKE_MPS2);
  const isHalt = (mark: Mark): boolean => mark.redLight || road.isDestination(mark);

  /** The fastest from which every limit, bend and halt ahead can still be met in comfort. */
  function wantedMps(): number {
    const extraKmh = speeding ? OVER_LIMIT_KMH : -UNDER_LIMIT_KMH;
    let squared = Infinity;
    const marks = road.marks();
    for (let aheadM = 0; aheadM < marks.length; aheadM++) {
      const mark = marks[aheadM];
      const roomM = Math.max(0, aheadM - speedMps * REACTION_SEC);
      const slack = 2 * PLANNED_BRAKE_MPS2 * roomM;
      if (slack >= squared) break;
      const limitMps = isHalt(mark) ? 0 : (mark.limitKmh + extraKmh) / KMH_PER_MPS;
      squared = Math.min(
        squared,
        slack + Math.min(limitMps ** 2, CORNER_MPS2 / Math.abs(mark.bend)),
      );
    }
    return Math.sqrt(squared);
  }

  /** Moves to the next phase when it is due, and returns the acceleration that the driver wants. */
  function decide(): number {
    switch (phase.kind) {
      case 'parked':
      case 'resting':
        if (phase.kind === 'resting' && (phase.leftSec -= STEP_SEC) <= 0)
          phase = { kind: 'driving' };
        return -MOST_BRAKE_MPS2;
      case 'impact':
        if (speedMps === 0) phase = { kind: 'resting', leftSec: REST_SEC.crash };
        return -IMPACT_MPS2;
      case 'emergency':
        if (phase.incident === 'crash' && speedMps <= IMPACT_AT_MPS) phase = { kind: 'impact' };
        else if (speedMps === 0) phase = { kind: 'resting', leftSec: REST_SEC.brake };
        return -HARD_BRAKE_MPS2;
      case 'driving': {
        const halt = speedMps < WALKING_MPS ? road.marks().slice(0, 3).find(isHalt) : undefined;
        if (halt?.redLight) {
          halt.redLight = false;
          waitingAt = halt.pass.leg;
          phase = { kind: 'resting', leftSec: RED_LIGHT_SEC };
        } else if (halt) {
          phase = { kind: 'parked' };
        } else {
          waitingAt = null;
          if (due && speedMps >= INCIDENT_FROM_MPS) {
            phase = { kind: 'emergency', incident: due };
            due = null;
          }
        }
        if (steps % STEPS_PER_LOOK === 0) aimMps = wantedMps();
        const wanted = (aimMps - speedMps) / (REACTION_SEC - PEDAL_SEC);
        return clamp(wanted, -MOST_BRAKE_MPS2, MOST_PULL_MPS2);
      }
    }
  }

  function moveCarInFront(): void {
    if (phase.kind === 'emergency' && phase.incident === 'crash') {
      const untilImpactSec = (speedMps - IMPACT_AT_MPS) / HARD_BRAKE_MPS2;
      gapM += (GAP_M.touching - gapM) * (STEP_SEC / Math.max(STEP_SEC, untilImpactSec));
    } else if (speedMps > 0 && phase.kind !== 'impact') {
      gapM += (GAP_M.standing + GAP_M.perMps * speedMps - gapM) * STEP_SEC;
    }
  }

  return {
    step() {
      const wanted = decide();
      longMps2 += (wanted - longMps2) * (phase.kind === 'impact' ? 1 : STEP_SEC / PEDAL_SEC);
      longMps2 = Math.max(longMps2, -speedMps / STEP_SEC);
      speedMps += longMps2 * STEP_SEC;
      if (speedMps < 1e-6) speedMps = 0;
      road.advance(speedMps * STEP_SEC);
      latMps2 += (speedMps ** 2 * road.marks()[1].bend - latMps2) * (STEP_SEC / PEDAL_SEC);
      pitchRad += (-0.0035 * longMps2 - pitchRad) * (STEP_SEC / PEDAL_SEC);
      moveCarInFront();
      steps++;
    },
    state: () => ({
      speedMps,
      longMps2,
      latMps2,
      mark: road.marks()[0],
      parked: phase.kind === 'parked',
    }),
    scene: (aheadSec = 0) => ({
      pose: road.poseAt(speedMps * aheadSec),
      pitchRad,
      carInFront: road.poseAt(speedMps * aheadSec + gapM),
      braking: longMps2 < -0.6 || speedMps === 0,
      redLightOn: waitingAt ?? road.marks().find((mark) => mark.redLight)?.pass.leg ?? null,
    }),
    follow(next) {
      // A route from a standstill has no heading, and may start backwards.
      if (speedMps < WALKING_MPS) road.turnRoundFor(next);
      road.follow(next, turnNoticeM());
      if (phase.kind === 'parked') phase = { kind: 'driving' };
    },
    metresToDestination() {
      const index = road.marks().findIndex(road.isDestination);
      return index < 0 ? null : index;
    },
    takeWrongTurn: () => road.takeWrongTurn(turnNoticeM()),
    cause(incident) {
      due = incident;
    },
    setSpeeding(on) {
      speeding = on;
    },
  };
}
