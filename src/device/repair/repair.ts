import { createPacer, type Pacer } from '@/utils/pacing';

import { frameStartTest } from './aac';
import { movieFromStream, movieLike } from './borrow-movie';
import type { Codec } from './codec.types';
import { falsePictures } from './false-pictures';
import { pacedLoop } from './paced';
import { codecOf, indexedPictures, LARGEST_UNIT_BYTES, type Picture } from './pictures';
import { type Index, readIndex } from './read-index';
import type { Movie, OpenFile, Repair, RepairTools, Span, Track } from './repair.types';
import { scanPictures } from './scan';
import { type SoundNeeds, splitSound } from './split-sound';
import { addPictures, addSound, reorderPictures } from './timing';
import { indexedInput, type Source } from './write-index';

/** Below this share of sound that decodes, it is no clock for the pictures. */
const WHOLE_SOUND_SHARE = 0.98;

type RepairJob = {
  path: string;
  /** Written as QuickTime if it ends in `.mov`, and otherwise as MP4. */
  outPath: string;
  /** An empty folder for some megabytes of working files. */
  folder: string;
  /** A clip from the same camera settings. It describes a file that was cut before any index. */
  likePath?: string;
  /** Writes `outPath` even when the file is finished already, or data is left unread. */
  always?: boolean;
  signal?: AbortSignal;
};

export type RepairReport = Repair & {
  /** False when the file was finished, and needed nothing. */
  cutOff: boolean;
  frames: number;
  /** Those of them that the index did not name. */
  recoveredFrames: number;
  durationSec: number;
};

type Work = { pacer: Pacer; tools: RepairTools; file: OpenFile; source: Source };

async function withFile<T>(
  tools: RepairTools,
  path: string,
  work: (file: OpenFile) => Promise<T>,
): Promise<T> {
  const file = tools.open(path);
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

async function sumOf(pacer: Pacer, values: number[], count = values.length): Promise<number> {
  let sum = 0;
  await pacedLoop(pacer, count, (index) => (sum += values[index]));
  return sum;
}

/** For a file that has no index to say how it is encoded. */
async function borrowMovie(work: Work, tail: Span, likePath: string | undefined): Promise<Movie> {
  const { pacer, tools, file } = work;
  const like = likePath
    ? await withFile(tools, likePath, (other) => readIndex(pacer, other))
    : null;
  const movie = like?.movie ? movieLike(like.movie) : movieFromStream(file, tail);
  if (!movie) throw new Error('The file has no index to say how its video is encoded');
  return movie;
}

/** Sound that FFmpeg cannot read at all gives no times, and so costs no picture. */
async function decodedTimes({ pacer, tools, source }: Work, track: Track): Promise<number[]> {
  const input = await indexedInput(pacer, tools, source, [], [track]);
  const times = ['-of', 'csv=p=0', '-show_entries', 'frame=pts'];
  const { output } = await tools.ffmpeg.probe(['-v', 'quiet', ...times, ...input]);
  return output.match(/^\d+/gm)?.map(Number) ?? [];
}

async function gapsBetween(pacer: Pacer, pictures: Picture[], tail: Span): Promise<Span[]> {
  const gaps: Span[] = [];
  await pacedLoop(pacer, pictures.length + 1, (index) => {
    const start = pictures[index - 1]?.end ?? tail.start;
    const end = pictures[index]?.start ?? tail.end;
    if (end > start) gaps.push({ start, end });
  });
  return gaps;
}

/** The frames of sound between the pictures, once those that are themselves sound are left out. */
async function findSound(
  needs: SoundNeeds & { codec: Codec },
  sound: Track,
  tail: Span,
  pictures: Picture[],
): Promise<{ pictures: Picture[]; gaps: Span[]; frames: Span[] }> {
  const gaps = await gapsBetween(needs.pacer, pictures, tail);
  const frames = await splitSound(needs, sound, gaps);
  const unreal = await falsePictures(needs, sound, { tail, pictures, frames });
  if (unreal.size === 0) return { pictures, gaps, frames };
  const real = pictures.filter((picture) => !unreal.has(picture));
  return findSound(needs, sound, tail, real);
}

/** Adds the samples that lie past the index to the movie's tracks. */
async function indexTail(work: Work, movie: Movie, index: Index): Promise<Repair> {
  const { pacer, file } = work;
  const { video, sound } = movie;
  const { tail } = index;
  const codec = codecOf(file, video);
  if (!codec) {
    const leftUnread = tail.end - tail.start > 1024 && file.read(tail.start, 1024).some(Boolean);
    return { estimatedFromSec: null, leftUnread };
  }

  const needs = { pacer, file, codec, startsSound: frameStartTest(file, sound) };
  const scan = await scanPictures(needs, video, tail);
  const leftUnread = scan.unreadBytes > index.indexBytes + LARGEST_UNIT_BYTES;
  let { pictures } = scan;
  let clock: Track | undefined;
  if (sound && pictures.length > 0) {
    const decode = (track: Track): Promise<number[]> => decodedTimes(work, track);
    const found = await findSound({ ...needs, decodedTimes: decode }, sound, tail, pictures);
    pictures = found.pictures;
    if ((await addSound(pacer, sound, found.gaps, found.frames)) >= WHOLE_SOUND_SHARE)
      clock = sound;
  }
  if (pictures.length === 0) return { estimatedFromSec: null, leftUnread };

  // B-frames past the index may be shown before the last indexed picture, so its group is redone.
  const indexed = video.sizes.length;
  const reordered = video.shifts.length > 0;
  const anchor = reordered ? (video.keys.at(-1) ?? 0) : Math.max(0, indexed - 1);
  const group = indexedPictures(file, codec, video, anchor).filter((picture) => picture !== null);
  await addPictures(pacer, video, pictures, anchor, clock);
  if (reordered) await reorderPictures(pacer, video, codec, [...group, ...pictures]);

  const knownTicks = await sumOf(pacer, video.durations, reordered ? anchor : indexed);
  return { estimatedFromSec: Math.round((1000 * knownTicks) / video.timescale) / 1000, leftUnread };
}

async function runFfmpeg(tools: RepairTools, job: RepairJob, args: string[]): Promise<void> {
  const watch = { signal: job.signal ?? new AbortController().signal, onProgress: (): void => {} };
  const { ok, output } = await tools.ffmpeg.run(['-v', 'error', '-nostdin', '-y', ...args], watch);
  if (!ok) throw new Error(`FFmpeg failed: ${output.trim().split('\n')[0] || 'it was stopped'}`);
}

/** The result must be finished, and hold every picture and every frame of sound, each at its size. */
async function verify({ pacer, tools }: Work, outPath: string, movie: Movie): Promise<void> {
  const { finished, movie: written } = await withFile(tools, outPath, (file) =>
    readIndex(pacer, file),
  );
  let isWhole = finished;
  for (const kind of ['video', 'sound'] as const) {
    const [wanted, got] = [movie, written].map((each) => each?.[kind]?.sizes ?? []);
    isWhole &&= got.length === wanted.length;
    await pacedLoop(pacer, wanted.length, (index) => (isWhole &&= got[index] === wanted[index]));
  }
  if (!isWhole) throw new Error('The repaired file does not hold all that was found');
}

/**
 * Makes a finished, ordinary file of a recording that was cut off, with the samples that its index
 * never came to name. The recording is only read. FFmpeg does the copying, off this thread.
 */
export function repairRecording(tools: RepairTools, job: RepairJob): Promise<RepairReport> {
  return withFile(tools, job.path, async (file) => {
    const pacer = createPacer();
    const source = { path: job.path, size: file.size, folder: job.folder };
    const work = { pacer, tools, file, source };
    const index = await readIndex(pacer, file);
    const movie = index.movie ?? (await borrowMovie(work, index.tail, job.likePath));
    const { video, sound } = movie;
    const indexed = video.sizes.length;
    const repair = await indexTail(work, movie, index);
    const frames = video.sizes.length;
    if (frames === 0) throw new Error('The file holds no whole frame of video');

    const cutOff = !index.finished || frames > indexed;
    const durationSec = (await sumOf(pacer, video.durations)) / video.timescale;
    const report = { ...repair, cutOff, frames, recoveredFrames: frames - indexed, durationSec };
    if ((!cutOff || repair.leftUnread) && !job.always) return report;

    const tracks = sound?.sizes.length ? [video, sound] : [video];
    const input = cutOff
      ? await indexedInput(pacer, tools, source, movie.header, tracks)
      : ['-i', `file:${job.path}`];
    const output = ['-f', /\.mov$/i.test(job.outPath) ? 'mov' : 'mp4', `file:${job.outPath}`];
    const streams = ['-map', '0:v:0', '-map', '0:a:0?', '-map_metadata', '0'];
    await runFfmpeg(tools, job, [...input, ...streams, '-c', 'copy', '-copyinkf', ...output]);
    if (cutOff) await verify(work, job.outPath, movie);
    if (!index.movie) {
      // A borrowed description fits only if the pictures decode by it.
      const strictly = ['-xerror', '-err_detect', 'explode', '-t', '1'];
      await runFfmpeg(tools, job, [...strictly, '-i', `file:${job.outPath}`, '-f', 'null', '-']);
    }
    return report;
  });
}
