import type { Pacer } from '@/utils/pacing';

import { endsFrame, type FrameStartTest, LARGEST_FRAME_BYTES, MAY_END, MAY_START } from './aac';
import { pacedLoop } from './paced';
import type { OpenFile, Span, Track } from './repair.types';

/** Some seconds of sound. Between two pictures there are one or two frames. */
const LONGEST_RUN_BYTES = 2 ** 18;
/** A frame that a false picture has cut may show only past its run that it is one. */
const LOOK_PAST_BYTES = 512;
/** A frame in five holds a false cut. These bound the work on sound that is full of them. */
const [MOST_FALSE_CUTS, STARTS_PER_ROUND, MOST_ROUNDS] = [32, 8, 12];
const LAST_FRAME_STARTS = 4;
const TRIALS_PER_PROBE = 6000;
const TRIAL_TICKS = 1024;

export type SoundNeeds = {
  pacer: Pacer;
  file: OpenFile;
  startsSound: FrameStartTest;
  /** The times of those of a track's samples that FFmpeg's decoder takes. */
  decodedTimes(track: Track): Promise<number[]>;
};

/** A run of sound between pictures, and the places in it where a frame could start or end. */
type Run = Span & { cuts: number[] };

async function findCuts({ pacer, file, startsSound }: SoundNeeds, span: Span): Promise<Run> {
  const length = Math.min(span.end - span.start, LONGEST_RUN_BYTES, file.size - span.start);
  const bytes = file.read(span.start, length + LOOK_PAST_BYTES);
  const cuts = [span.start];
  const [mayEnd, mayStart] = [MAY_END, MAY_START];
  for (let at = 2; at < length;) {
    for (const stop = Math.min(length, at + LARGEST_FRAME_BYTES); at < stop; at++) {
      if (!mayStart[bytes[at]] || !mayEnd[bytes[at - 1]]) continue;
      if (endsFrame(bytes, at) && startsSound(bytes, at)) cuts.push(span.start + at);
    }
    if (pacer.due()) await pacer.rest();
  }
  if (endsFrame(bytes, length)) cuts.push(span.start + length);
  return { ...span, cuts };
}

/** Notes in `ends`, by their start, the shortest of the trials that decode. */
export async function tryFrames(
  { pacer, decodedTimes }: SoundNeeds,
  sound: Track,
  trials: Span[],
  ends: Map<number, number>,
): Promise<void> {
  for (let first = 0; first < trials.length; first += TRIALS_PER_PROBE) {
    const batch = trials.slice(first, first + TRIALS_PER_PROBE);
    const times = await decodedTimes({
      ...sound,
      description: { ...sound.description, edts: undefined },
      offsets: batch.map(({ start }) => start),
      sizes: batch.map(({ start, end }) => end - start),
      durations: batch.map(() => TRIAL_TICKS),
    });
    await pacedLoop(pacer, times.length, (index) => {
      const trial = batch[times[index] / TRIAL_TICKS];
      if (trial && trial.end < (ends.get(trial.start) ?? Infinity))
        ends.set(trial.start, trial.end);
    });
  }
}

/** Longer frames, from the first few cuts of each stretch that did not decode and is not `tried` yet. */
function longerTrials({ cuts }: Run, ends: Map<number, number>, tried: Set<number>): Span[] {
  let [readTo, starts] = [0, 0];
  return cuts.flatMap((start, index) => {
    if (start < readTo) return [];
    const end = ends.get(start);
    if (end) [readTo, starts] = [end, 0];
    if (end || tried.has(start) || ++starts > STARTS_PER_ROUND) return [];
    tried.add(start);
    return cuts
      .slice(index + 2, index + 2 + MOST_FALSE_CUTS)
      .filter((cut) => cut - start <= LARGEST_FRAME_BYTES)
      .map((cut) => ({ start, end: cut }));
  });
}

/** No frame follows the file's last one to show where it ends, so every end is tried. */
function lastFrameTrials(file: OpenFile, run: Run, ends: Map<number, number>): Span[] {
  const lastWhole = run.cuts.map((cut) => ends.has(cut)).lastIndexOf(true);
  return run.cuts.slice(Math.max(0, lastWhole), lastWhole + LAST_FRAME_STARTS).flatMap((start) => {
    const bytes = file.read(start, Math.min(run.end - start, LARGEST_FRAME_BYTES));
    const trials = Array.from(bytes, (_, index) => ({ start, end: start + index + 1 }));
    return trials.filter(({ end }) => endsFrame(bytes, end - start));
  });
}

/**
 * Splits the bytes between pictures into AAC frames, which carry no lengths. Byte patterns offer
 * the cuts and the decoder judges them, since a frame that is cut too soon does not decode. The
 * frames stay as they were recorded.
 */
export async function splitSound(needs: SoundNeeds, sound: Track, gaps: Span[]): Promise<Span[]> {
  const { pacer, file } = needs;
  const runs: Run[] = [];
  const pieces: Span[] = [];
  for (const gap of gaps) {
    const run = await findCuts(needs, gap);
    runs.push(run);
    run.cuts.forEach((end, index) => {
      const start = run.cuts[index - 1];
      if (end - start <= LARGEST_FRAME_BYTES) pieces.push({ start, end });
    });
  }

  const ends = new Map<number, number>();
  await tryFrames(needs, sound, pieces, ends);
  const tried = new Set<number>();
  for (let round = 0, known = -1; round < MOST_ROUNDS && ends.size > known; round++) {
    known = ends.size;
    const last = round === 0 ? runs.slice(-1) : [];
    const trials = last.flatMap((run) => lastFrameTrials(file, run, ends));
    await pacedLoop(pacer, runs.length, (n) => trials.push(...longerTrials(runs[n], ends, tried)));
    await tryFrames(needs, sound, trials, ends);
  }

  const frames: Span[] = [];
  await pacedLoop(pacer, runs.length, (index) => {
    for (const start of runs[index].cuts) {
      const end = ends.get(start);
      if (end && start >= (frames.at(-1)?.end ?? 0)) frames.push({ start, end });
    }
  });
  return frames;
}
