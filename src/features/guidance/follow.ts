import type { RawFix } from '@/device/sensors/location.types';
import type { GReading } from '@/features/telemetry/telemetry.types';
import type { Units } from '@/utils/units';

import type { Course } from './course';
import { withReading } from './dead-reckoning';
import { LOST_AFTER_SEC } from './matching';
import { advance, estimate, type Progress, startProgress } from './progress';
import { prompt, SILENT_VOICE, type Voice } from './prompts';

/** All that guidance knows about a drive, and what it has just said. */
export type Following = { progress: Progress; voice: Voice; spoken: string | null };

export function startFollowing(...start: Parameters<typeof startProgress>): Following {
  return { progress: startProgress(...start), voice: SILENT_VOICE, spoken: null };
}

/** Guidance: a pure function of the route, its last state and a trusted fix. */
export function follow(course: Course, state: Following, fix: RawFix, units: Units): Following {
  const progress = advance(course, state.progress, fix);
  // The first fix after a hole may be placed wrongly; the second settles it.
  const afterHole = fix.atSec - (state.progress.fixSec ?? fix.atSec) > LOST_AFTER_SEC;
  const unsure = progress.basis === 'estimate' || (afterHole && progress.status === 'onRoute');
  if (unsure) return { progress, voice: state.voice, spoken: null };
  const { voice, spoken } = prompt(course, progress, state.voice, units, fix.atSec);
  return { progress, voice, spoken };
}

/** The same for a moment without a fix, as in a tunnel. */
export function followBlind(
  course: Course,
  state: Following,
  atSec: number,
  units: Units,
): Following {
  const progress = estimate(course, state.progress, atSec);
  return { progress, ...prompt(course, progress, state.voice, units, atSec) };
}

/** Takes in the accelerometer, which tells an estimate that the car has braked. */
export function feel(state: Following, reading: GReading): Following {
  const { anchor } = state.progress;
  if (!anchor) return state;
  return { ...state, progress: { ...state.progress, anchor: withReading(anchor, reading) } };
}
