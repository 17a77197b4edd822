import simplify from 'simplify-js';

import { countUpTo } from '@/utils/numbers';
import type { Pacer } from '@/utils/pacing';

import type { Codec } from './codec.types';
import { pacedLoop } from './paced';
import type { Picture } from './pictures';
import type { Span, Track } from './repair.types';

/** Sound and pictures reach the muxer this much out of step when all is well. */
const DRIFT_TOLERANCE_SEC = 0.15;
const DROPOUT_SEC = 0.5;
const PICTURES_PER_POINT = 15;
const LAG_PICTURES = 60;

/** `x` is a picture's time at the usual rate, and `y` how much later the sound says it was. */
type Drift = { x: number; y: number };

function addSample(track: Track, { start, end }: Span, duration: number): void {
  track.offsets.push(start);
  track.sizes.push(end - start);
  track.durations.push(duration);
}

/**
 * Adds the frames that were found in `gaps`. Bytes there that did not decode leave a silence of
 * about their length. Gives the share of the bytes that did.
 */
export async function addSound(
  pacer: Pacer,
  sound: Track,
  gaps: Span[],
  frames: Span[],
): Promise<number> {
  let decodedBytes = 0;
  await pacedLoop(pacer, frames.length, (n) => (decodedBytes += frames[n].end - frames[n].start));
  const lostTicksPerByte = (sound.usualDuration * frames.length) / decodedBytes;
  const { durations, usualDuration } = sound;
  if (frames.length > 0 && durations.length > 0)
    durations[durations.length - 1] = Math.round(usualDuration);

  let [gap, readTo, lostBytes] = [0, gaps[0]?.start, 0];
  await pacedLoop(pacer, frames.length, (index) => {
    const frame = frames[index];
    let skipped = 0;
    for (; gaps[gap].end <= frame.start; readTo = gaps[++gap].start)
      skipped += gaps[gap].end - readTo;
    skipped += frame.start - readTo;
    readTo = frame.end;
    lostBytes += skipped;
    if (durations.length > 0)
      durations[durations.length - 1] += Math.round(skipped * lostTicksPerByte);
    const ticks = Math.round((index + 1) * usualDuration) - Math.round(index * usualDuration);
    addSample(sound, frame, ticks);
  });
  return decodedBytes / (decodedBytes + lostBytes);
}

/**
 * Sound comes at a fixed rate and lies between the pictures in the order of its arrival, so it shows
 * where the camera slowed or stalled. Pictures from number `anchor` on have the usual duration so far.
 */
async function driftFromSound(
  pacer: Pacer,
  video: Track,
  sound: Track,
  anchor: number,
): Promise<Drift[]> {
  const first = Math.max(0, anchor - LAG_PICTURES);
  let pictureSec = 0;
  for (let index = first; index < anchor; index++)
    pictureSec -= video.durations[index] / video.timescale;
  let frame = countUpTo(sound.offsets, video.offsets[first]);
  let [soundSec, lagSec, lags, lastY, pointAt] = [0, 0, 0, 0, anchor];
  const points: Drift[] = [{ x: 0, y: 0 }];

  await pacedLoop(pacer, video.offsets.length - first, (step) => {
    const index = first + step;
    const firstNew = frame;
    for (; sound.offsets[frame] < video.offsets[index]; frame++)
      soundSec += sound.durations[frame] / sound.timescale;
    const x = pictureSec;
    pictureSec += video.durations[index] / video.timescale;
    if (frame === firstNew) return;
    if (index <= anchor || lags === 0) lagSec += (x - soundSec - lagSec) / ++lags;
    if (index <= anchor) return;

    // Pictures never come faster than usual by a leap: it is the sound that was away.
    const missingSec = Math.min(0, lastY) - (soundSec + lagSec - x);
    if (missingSec > DROPOUT_SEC && firstNew > 0) {
      sound.durations[firstNew - 1] += Math.round(missingSec * sound.timescale);
      soundSec += missingSec;
    }
    const y = soundSec + lagSec - x;
    const isNearEnd = index + PICTURES_PER_POINT >= video.offsets.length;
    if (index - pointAt >= PICTURES_PER_POINT || isNearEnd) {
      points.push({ x, y });
      pointAt = index;
    }
    lastY = y;
  });
  const drifts = points.some(({ y }) => Math.abs(y) > DRIFT_TOLERANCE_SEC);
  return drifts ? simplify(points, DRIFT_TOLERANCE_SEC) : points.slice(0, 1);
}

function driftAt(line: Drift[], x: number): number {
  const next = countUpTo(line, x, (point) => point.x);
  const [from, to] = [line[next - 1], line[next]];
  return to ? from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x) : from.y;
}

/**
 * Adds the pictures that were found, and times all from number `anchor` on: at the usual rate, and
 * by the sound where that is whole and tells otherwise.
 */
export async function addPictures(
  pacer: Pacer,
  video: Track,
  pictures: Picture[],
  anchor: number,
  sound: Track | undefined,
): Promise<void> {
  const { durations, usualDuration, timescale } = video;
  durations.fill(usualDuration, anchor);
  await pacedLoop(pacer, pictures.length, (index) => {
    if (pictures[index].slice.key) video.keys.push(video.sizes.length);
    addSample(video, pictures[index], usualDuration);
  });

  const line = sound ? await driftFromSound(pacer, video, sound, anchor) : [{ x: 0, y: 0 }];
  let ticks = 0;
  await pacedLoop(pacer, durations.length - anchor, (index) => {
    const usualSec = ((index + 1) * usualDuration) / timescale;
    const wanted = (usualSec + driftAt(line, usualSec)) * timescale - ticks;
    durations[anchor + index] = Math.round(Math.max(wanted, usualDuration / 4, 1));
    ticks += durations[anchor + index];
  });
}

/** With B-frames: shows `pictures`, the track's last ones from a key frame on, in their own order. */
export async function reorderPictures(
  pacer: Pacer,
  video: Track,
  { orderWrap }: Codec,
  pictures: Picture[],
): Promise<void> {
  const first = video.sizes.length - pictures.length;
  const decodedAt = [0];
  const shown: { index: number; order: number }[] = [];
  let order = 0;
  await pacedLoop(pacer, pictures.length, (index) => {
    const { slice } = pictures[index];
    const ahead = slice.order - (pictures[index - 1]?.slice.order ?? slice.order);
    order += slice.restarts ? 2 ** 20 : ahead - orderWrap * Math.round(ahead / orderWrap);
    // No picture is shown far from where it is decoded, so this insertion is short.
    let place = index;
    while (place > 0 && shown[place - 1].order > order) place--;
    shown.splice(place, 0, { index, order });
    decodedAt.push(decodedAt[index] + video.durations[first + index]);
  });

  const keyShift = (video.shifts[first] ?? 0) - decodedAt[shown.findIndex(({ index }) => !index)];
  await pacedLoop(pacer, shown.length, (place) => {
    const { index } = shown[place];
    video.shifts[first + index] = decodedAt[place] - decodedAt[index] + keyShift;
  });
}
