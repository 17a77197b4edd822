import type { RouteInstruction } from '@/features/routing/routing.types';
import type { Units } from '@/utils/units';

import { closeFollower, type Course, upcomingIndex } from './course';
import type { Progress } from './progress';
import { spokenDistance } from './turn-distance';

/** A prompt is due this long before its maneuver, and no nearer than the floor. */
type Lead = { sec: number; floorM: number };

const TURN_LEAD: Lead = { sec: 6, floorM: 30 };
/** Any earlier, and the driver would take the exit before. */
const ROUNDABOUT_EXIT_LEAD: Lead = { sec: 2.5, floorM: 25 };
const AHEAD_LEAD: Lead = { sec: 25, floorM: 150 };
/** On fast roads there is one more, in time to change lanes. */
const FAR_LEAD: Lead = { sec: 70, floorM: 0 };
const FAST_MPS = 20;

/** A stretch this long is announced when it begins. */
const LONG_STRETCH_M = 3000;
/** "Drive north" is stale beyond this. */
const DEPART_M = 60;
/** Nearer than this, a moving car may be in the turn already. */
const STALE_M = 8;
const KNOT_M = 50;
/** An older estimate is too rough to say "now". */
const TURN_ESTIMATE_SEC = 30;
/** A prompt that can wait lets the last one finish, and the car get clear of the last turn. */
const CHARACTERS_PER_SEC = 15;
const CLEAR_M = 20;
/** It stops waiting this long before the prompt at the turn is due. */
const SENTENCE_SEC = 4;
const REMEMBERED_MANEUVERS = 16;

const Stage = { none: 0, stretch: 1, far: 2, ahead: 3, turn: 4 } as const;

export type Voice = {
  /** The last stage spoken of each recent maneuver, newest first. */
  said: { index: number; stage: number }[];
  lastText: string;
  lastSec: number;
};

export const SILENT_VOICE: Voice = { said: [], lastText: '', lastSec: -Infinity };

type Prompt = { index: number; stage: number; text: string; follower?: number | null };

const leadM = ({ sec, floorM }: Lead, speedMps: number): number => Math.max(floorM, sec * speedMps);

const midSentence = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** The engine words an arrival in the past tense. */
const foretold = ({ text }: RouteInstruction): string =>
  midSentence(text).replace(/^you have arrived/, 'you will arrive');

function stageSaid(voice: Voice, index: number): number {
  return voice.said.find((entry) => entry.index === index)?.stage ?? Stage.none;
}

function turnPrompt(course: Course, index: number, speedMps: number): Prompt {
  const { instructions } = course;
  const follower = closeFollower(course, index, speedMps);
  const named = follower === null ? [] : [instructions[follower]];
  // In a knot of three, the car may pass the last two between fixes.
  const third = follower === null ? undefined : instructions[follower + 1];
  const isKnot = third && third.offsetM - instructions[index].offsetM < KNOT_M;
  if (isKnot && third.maneuver !== 'roundaboutExit') named.push(third);
  const text = [instructions[index].text, ...named.map((then) => `Then ${foretold(then)}`)].join(
    ' ',
  );
  return { index, stage: Stage.turn, text, follower };
}

function duePrompt(
  course: Course,
  { status, basis, progressM, speedMps, anchor }: Progress,
  voice: Voice,
  units: Units,
  atSec: number,
): Prompt | null {
  const last = course.instructions.length - 1;
  if (status === 'arrived') {
    if (stageSaid(voice, last) === Stage.turn) return null;
    return { index: last, stage: Stage.turn, text: course.instructions[last].text };
  }
  if (status === 'offRoute' || basis === 'astray') return null;

  const index = upcomingIndex(course, progressM);
  const next = course.instructions[index];
  const distanceM = next.offsetM - progressM;
  const said = stageSaid(voice, index);
  const isExit = next.maneuver === 'roundaboutExit';
  const turnM = leadM(isExit ? ROUNDABOUT_EXIT_LEAD : TURN_LEAD, speedMps);

  if (!voice.lastText && progressM < DEPART_M) {
    // A turn right at the start is said in place of the departure, even if the fix lies just past it.
    const toFirstM = course.instructions[1].offsetM - progressM;
    if (last === 1 || toFirstM > turnM) return turnPrompt(course, 0, speedMps);
    if (toFirstM > -2 * STALE_M) return turnPrompt(course, 1, speedMps);
  }
  if (distanceM <= turnM) {
    const rough = atSec - (anchor?.fix.atSec ?? atSec) > TURN_ESTIMATE_SEC;
    if (index === last || said === Stage.turn || distanceM < Math.min(STALE_M, speedMps) || rough)
      return null;
    return turnPrompt(course, index, speedMps);
  }

  // The way out of a roundabout was named on the way in.
  if (isExit && next.exit) return null;
  const urgent = distanceM < turnM + SENTENCE_SEC * speedMps;
  const talking = atSec - voice.lastSec < voice.lastText.length / CHARACTERS_PER_SEC;
  const turning = index > 1 && progressM - course.instructions[index - 1].offsetM < CLEAR_M;
  if ((talking || turning) && !urgent) return null;
  const aheadM = leadM(AHEAD_LEAD, speedMps);
  const isFar = speedMps >= FAST_MPS && distanceM <= leadM(FAR_LEAD, speedMps);
  let stage: number = Stage.none;
  if (distanceM <= aheadM) stage = Stage.ahead;
  else if (isFar && distanceM > 1.5 * aheadM) stage = Stage.far;
  else if (distanceM >= LONG_STRETCH_M) stage = Stage.stretch;
  if (stage <= said) return null;
  const distance = spokenDistance(units, distanceM);
  const text =
    stage === Stage.stretch ? `Continue for ${distance}.` : `In ${distance}, ${foretold(next)}`;
  return { index, stage, text };
}

/** What to say at this moment, if anything. Pure. */
export function prompt(
  course: Course,
  progress: Progress,
  voice: Voice,
  units: Units,
  atSec: number,
): { voice: Voice; spoken: string | null } {
  const due = duePrompt(course, progress, voice, units, atSec);
  if (!due) {
    // A driver who comes back to a missed turn needs to hear it again.
    const forget = progress.status === 'offRoute' && voice.said.length > 0;
    return { voice: forget ? { ...voice, said: [] } : voice, spoken: null };
  }
  const { index, stage, text, follower } = due;
  const said = [{ index, stage }, ...voice.said.slice(0, REMEMBERED_MANEUVERS)];
  if (follower && stageSaid(voice, follower) < Stage.ahead) {
    said.unshift({ index: follower, stage: Stage.ahead });
  }
  // Two like turns in a row must not sound like one prompt repeated.
  const spoken = text === voice.lastText ? `Again, ${midSentence(text)}` : text;
  return { voice: { said, lastText: spoken, lastSec: atSec }, spoken };
}
