import type { Units } from '@/utils/units';

import { closeFollower, type Course, upcomingIndex } from './course';
import { isFelt } from './dead-reckoning';
import { crossingAt } from './ferry';
import type { Progress } from './progress';
import { type Situation, situationOf } from './situation';
import { spokenDistance } from './turn-distance';
import { announcement, foretold, midSentence } from './wording';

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
/** An older estimate is too rough to say "now": with the accelerometer's help, and without it. */
const FELT_ESTIMATE_SEC = 30;
const BARE_ESTIMATE_SEC = 3.5;
/** A shorter loss of GPS, or another this soon, is not worth a word. */
const LOST_SEC = 6;
const LOST_AGAIN_SEC = 60;
/** A prompt that can wait lets the last one finish, and the car get clear of the last turn. */
const CHARACTERS_PER_SEC = 15;
const CLEAR_M = 20;
/** It stops waiting this long before the prompt at the turn is due. */
const SENTENCE_SEC = 4;
const REMEMBERED_MANEUVERS = 16;

const Stage = { none: 0, stretch: 1, far: 2, ahead: 3, turn: 4 } as const;

export type Voice = {
  /** The last stage spoken of each recent maneuver, newest first, and when if that was on an estimate. */
  said: { index: number; stage: number; blindSec?: number }[];
  lastText: string;
  lastSec: number;
  departed: boolean;
  announced: Situation['kind'] | null;
  /** When guidance began, and when the loss of GPS was last spoken. */
  beganSec: number | null;
  lostSec: number;
};

export const SILENT_VOICE: Voice = {
  said: [],
  lastText: '',
  lastSec: -Infinity,
  departed: false,
  announced: null,
  beganSec: null,
  lostSec: -Infinity,
};

type Prompt = { index: number; stage: number; text: string; follower?: number | null };

const leadM = ({ sec, floorM }: Lead, speedMps: number): number => Math.max(floorM, sec * speedMps);

const isTalking = ({ lastSec, lastText }: Voice, atSec: number): boolean =>
  atSec - lastSec < lastText.length / CHARACTERS_PER_SEC;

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
  const text = [
    instructions[index].text,
    ...named.map((then) => `Then ${foretold(course, then)}`),
  ].join(' ');
  return { index, stage: Stage.turn, text, follower };
}

function duePrompt(
  course: Course,
  { basis, progressM, speedMps, anchor }: Progress,
  voice: Voice,
  units: Units,
  atSec: number,
): Prompt | null {
  const last = course.instructions.length - 1;
  if (!anchor || (basis !== 'fix' && basis !== 'estimate')) return null;
  const blindSec = basis === 'estimate' ? atSec - anchor.fix.atSec : 0;
  const felt = isFelt(anchor, atSec);
  const rough = blindSec > (felt ? FELT_ESTIMATE_SEC : BARE_ESTIMATE_SEC);

  const index = upcomingIndex(course, progressM);
  // With nothing to show that the car took one turn, the next may be a long way off.
  if (rough && !felt && index > upcomingIndex(course, anchor.offsetM)) return null;
  const next = course.instructions[index];
  const distanceM = next.offsetM - progressM;
  const said = stageSaid(voice, index);
  const isExit = next.maneuver === 'roundaboutExit';
  const turnM = leadM(isExit ? ROUNDABOUT_EXIT_LEAD : TURN_LEAD, speedMps);

  if (!voice.departed && progressM < DEPART_M) {
    // A turn right at the start is said in place of the departure, even if the fix lies just past it.
    const toFirstM = course.instructions[1].offsetM - progressM;
    if (last === 1 || toFirstM > turnM) return turnPrompt(course, 0, speedMps);
    if (toFirstM > -2 * STALE_M) return turnPrompt(course, 1, speedMps);
  }
  if (distanceM <= turnM) {
    if (index === last || said === Stage.turn || distanceM < Math.min(STALE_M, speedMps) || rough)
      return null;
    return turnPrompt(course, index, speedMps);
  }

  // The way out of a roundabout was named on the way in.
  if ((isExit && next.exit) || crossingAt(course, progressM, 0)) return null;
  const urgent = distanceM < turnM + SENTENCE_SEC * speedMps;
  const turning = index > 1 && progressM - course.instructions[index - 1].offsetM < CLEAR_M;
  if ((isTalking(voice, atSec) || turning) && !urgent) return null;
  const aheadM = leadM(AHEAD_LEAD, speedMps);
  const isFar = speedMps >= FAST_MPS && distanceM <= leadM(FAR_LEAD, speedMps);
  let stage: number = Stage.none;
  if (distanceM <= aheadM) stage = Stage.ahead;
  else if (isFar && distanceM > 1.5 * aheadM) stage = Stage.far;
  else if (distanceM >= LONG_STRETCH_M) stage = Stage.stretch;
  if (stage <= said) return null;
  const distance = `${rough ? 'about ' : ''}${spokenDistance(units, distanceM)}`;
  const text =
    stage === Stage.stretch
      ? `Continue for ${distance}.`
      : `In ${distance}, ${foretold(course, next)}`;
  return { index, stage, text };
}

/** Forgets what the driver needs to hear again. */
function afterSurprise(voice: Voice, { status, basis }: Progress, atSec: number): Voice {
  // A driver who comes back to a missed turn.
  if (status === 'offRoute') return voice.said.length > 0 ? { ...voice, said: [] } : voice;
  if (basis !== 'fix' || voice.said[0]?.blindSec === undefined) return voice;
  // A turn that was spoken on an estimate long ago, and that GPS shows to be still ahead.
  const said = voice.said.map(({ index, stage, blindSec = atSec }) => ({
    index,
    stage: atSec - blindSec > TURN_LEAD.sec ? Math.min(stage, Stage.ahead) : stage,
  }));
  return { ...voice, said };
}

function isLossDue(course: Course, progress: Progress, voice: Voice, atSec: number): boolean {
  const { fix, progressM } = progress;
  const sinceSec = fix?.atSec ?? voice.beganSec ?? atSec;
  return (
    atSec - sinceSec >= LOST_SEC &&
    voice.lostSec < sinceSec &&
    atSec - voice.lostSec >= LOST_AGAIN_SEC &&
    !isTalking(voice, atSec) &&
    !crossingAt(course, progressM)
  );
}

type Speaking = { voice: Voice; spoken: string | null };

function speak(voice: Voice, text: string, atSec: number): Speaking {
  // Two like turns in a row must not sound like one prompt repeated.
  const spoken = text === voice.lastText ? `Again, ${midSentence(text)}` : text;
  return { voice: { ...voice, lastText: spoken, lastSec: atSec }, spoken };
}

/** What to say at this moment, if anything. Pure. */
export function prompt(
  course: Course,
  progress: Progress,
  before: Voice,
  units: Units,
  atSec: number,
): Speaking {
  const voice = afterSurprise(
    before.beganSec === null ? { ...before, beganSec: atSec } : before,
    progress,
    atSec,
  );
  const situation = situationOf(course, progress);
  const news = situation.kind !== voice.announced && announcement(course, situation, units);
  if (news) return speak({ ...voice, announced: situation.kind }, news, atSec);

  const due = progress.status === 'onRoute' && duePrompt(course, progress, voice, units, atSec);
  if (due) {
    const { index, stage, text, follower } = due;
    const blindSec = progress.basis === 'estimate' ? atSec : undefined;
    const said = [{ index, stage, blindSec }, ...voice.said.slice(0, REMEMBERED_MANEUVERS)];
    if (follower && stageSaid(voice, follower) < Stage.ahead) {
      said.unshift({ index: follower, stage: Stage.ahead, blindSec });
    }
    return speak({ ...voice, said, departed: true }, text, atSec);
  }
  if (!isLossDue(course, progress, voice, atSec)) return { voice, spoken: null };
  const loss = `GPS signal lost.${situation.kind === 'unknown' ? ' Your position is unknown.' : ''}`;
  return speak({ ...voice, lostSec: atSec, lastText: '' }, loss, atSec);
}
