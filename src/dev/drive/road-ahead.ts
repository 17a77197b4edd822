import { clamp } from '@/utils/numbers';

import { type Itinerary, legTowards } from './itinerary';
import { apartM, between, curve, moved, type Pose, turnRad } from '../town/plane';
import { JUNCTION_REACH_M, LANE_WIDTH_M, type Leg, legsAfter, SIGN_AT_M } from '../town/streets';
import { TRAFFIC_LIGHTS } from '../town/town';

/** One pass along a leg. `step` is its place in the itinerary, or -1 off it. */
type Pass = { leg: Leg; step: number; wrong: boolean };

/** One metre of the car's way. */
export type Mark = Pose & {
  pass: Pass;
  /** Along the leg; 0 on the way through the junction before it. */
  legM: number;
  limitKmh: number;
  /** Radians a metre; a right turn is positive. */
  bend: number;
  redLight: boolean;
};

export type RoadAhead = {
  /** The marks from the car's own onwards. */
  marks(): Mark[];
  poseAt(aheadM: number): Pose;
  advance(metres: number): void;
  isDestination(mark: Mark): boolean;
  /** The way stays as it is for `keepM`, which the car needs to slow for a turn. */
  follow(itinerary: Itinerary, keepM: number): void;
  /** Makes a U-turn here, if the itinerary starts the other way along this street. */
  turnRoundFor(itinerary: Itinerary): void;
  takeWrongTurn(keepM: number): void;
};

const HORIZON_M = 300;
/** Leaves room at a red light for the car in front. */
const QUEUE_M = 7;
/** Gives a U-turn its depth. */
const LEAST_HANDLE_M = 4;

const laneEndM = (leg: Leg): number => leg.line.length - 1 - JUNCTION_REACH_M;

function lanePose(leg: Leg, legM: number): Pose {
  return moved(leg.line[legM], 0, leg.setting === 'ring' ? 0 : LANE_WIDTH_M / 2);
}

function marksOf(pass: Pass, fromM: number, before?: Mark): Mark[] {
  const { leg } = pass;
  const poses: (Pose & { legM: number })[] = [];
  if (before) {
    const entry = lanePose(leg, fromM);
    const handleM = Math.max(LEAST_HANDLE_M, 0.4 * apartM(before, entry));
    const turn = curve(before, moved(before, handleM, 0), moved(entry, -handleM, 0), entry);
    poses.push(...turn.slice(1, -1).map((pose) => ({ ...pose, legM: 0 })));
  }
  for (let legM = fromM; legM <= laneEndM(leg); legM++)
    poses.push({ ...lanePose(leg, legM), legM });

  // A lower limit is heeded from the junction, a higher one only from its sign.
  const earlyLimitKmh = Math.min(leg.limitKmh, before?.limitKmh ?? Infinity);
  return poses.map((pose, index) => ({
    ...pose,
    pass,
    limitKmh: pose.legM < SIGN_AT_M ? earlyLimitKmh : leg.limitKmh,
    bend: turnRad((poses[index - 1] ?? before ?? pose).headingRad, pose.headingRad),
    redLight: TRAFFIC_LIGHTS.includes(leg.to) && pose.legM === laneEndM(leg) - QUEUE_M,
  }));
}

/** The lane that the car will drive, from `startM` along the itinerary's first leg. */
export function createRoadAhead(first: Itinerary, startM: number): RoadAhead {
  let itinerary = first;
  let marks = marksOf({ leg: first.legs[0], step: 0, wrong: false }, startM);
  let pastMarkM = 0;
  let wrongTurnDue = false;

  function passAfter({ leg, step }: Pass): Pass {
    const { legs, stopM } = itinerary;
    const onward = step < 0 ? undefined : legs[step + 1];
    const right = onward ?? legTowards(leg, legs[stopM === undefined ? 0 : legs.length - 1]);
    const wrong =
      wrongTurnDue && !marks.some(({ pass }) => pass.wrong)
        ? legsAfter(leg)
            // Another lap of the roundabout would never leave the route by much.
            .filter((other) => other !== right && other.setting !== 'ring')
            .sort((a, b) => a.limitKmh - b.limitKmh)[0]
        : undefined;
    if (wrong) return { leg: wrong, step: legs.lastIndexOf(wrong), wrong: true };
    return { leg: right, step: onward ? step + 1 : legs.lastIndexOf(right), wrong: false };
  }

  function extend(): void {
    while (marks.length < HORIZON_M) {
      const last = marks[marks.length - 1];
      marks.push(...marksOf(passAfter(last.pass), JUNCTION_REACH_M, last));
    }
  }

  function dropBeyond(keepM: number): void {
    const { pass } = marks[Math.min(Math.ceil(keepM), marks.length - 1)];
    const end = marks.findIndex((mark, index) => index > keepM && mark.pass !== pass);
    if (end > 0) marks = marks.slice(0, end);
  }

  extend();
  return {
    marks: () => marks,
    poseAt(aheadM) {
      const index = Math.floor(pastMarkM + aheadM);
      return between(marks[index], marks[index + 1], pastMarkM + aheadM - index);
    },
    advance(metres) {
      for (pastMarkM += metres; pastMarkM >= 1; pastMarkM--) marks.shift();
      if (marks[0].pass.wrong) {
        marks[0].pass.wrong = false;
        wrongTurnDue = false;
      }
      extend();
    },
    isDestination: ({ pass, legM }) =>
      itinerary.stopM !== undefined &&
      pass.step === itinerary.legs.length - 1 &&
      legM === clamp(itinerary.stopM, JUNCTION_REACH_M, laneEndM(pass.leg)),
    follow(next, keepM) {
      itinerary = next;
      dropBeyond(keepM);
      let reached = -1;
      for (const pass of new Set(marks.map((mark) => mark.pass))) {
        pass.step = next.legs.indexOf(pass.leg, reached + 1);
        reached = Math.max(reached, pass.step);
      }
      extend();
    },
    turnRoundFor({ legs: [leg] }) {
      const [here] = marks;
      if (here.legM === 0 || leg.from !== here.pass.leg.to || leg.to !== here.pass.leg.from) return;
      marks = [
        here,
        ...marksOf({ leg, step: 0, wrong: false }, leg.line.length - 1 - here.legM, here),
      ];
    },
    takeWrongTurn(keepM) {
      wrongTurnDue = true;
      dropBeyond(keepM);
      extend();
    },
  };
}
