import { countUpTo } from '@/utils/numbers';

import { LARGEST_FRAME_BYTES } from './aac';
import type { Codec } from './codec.types';
import { pacedLoop } from './paced';
import type { Picture } from './pictures';
import type { Span, Track } from './repair.types';
import { type SoundNeeds, tryFrames } from './split-sound';

type Found = { tail: Span; pictures: Picture[]; frames: Span[] };

/**
 * The pictures that lie within a frame of sound: such a one and the undecoded bytes round it are a
 * frame, to the last byte. Ruined sound can decode by luck, so nothing less will do, and a picture
 * that the next one's number needs is never doubted.
 */
export async function falsePictures(
  needs: SoundNeeds & { codec: Codec },
  sound: Track,
  { tail, pictures, frames }: Found,
): Promise<Set<Picture>> {
  const { codec, pacer } = needs;
  const doubted: (Span & { picture: Picture; tooSoon: number })[] = [];
  await pacedLoop(pacer, pictures.length, (index) => {
    const [before, picture, after] = [pictures[index - 1], pictures[index], pictures[index + 1]];
    if (before && after && !codec.follows(before.slice, after.slice)) return;
    const framesBefore = countUpTo(frames, picture.start, ({ end }) => end);
    const start = Math.max(before?.end ?? tail.start, frames[framesBefore - 1]?.end ?? 0);
    const soundEnd = Math.min(after?.start ?? tail.end, frames[framesBefore]?.start ?? Infinity);
    const end = Math.min(soundEnd, start + LARGEST_FRAME_BYTES);
    // Nothing shows where the file's last frame ends.
    const tooSoon = after ? end - 1 : picture.end;
    if (start < picture.start && picture.end < end) doubted.push({ picture, start, end, tooSoon });
  });

  const trials = doubted.flatMap(({ start, end, tooSoon }) => [
    { start, end: tooSoon },
    { start, end },
  ]);
  const ends = new Map<number, number>();
  await tryFrames(needs, sound, trials, ends);
  const within = doubted.filter(({ start, end }) => ends.get(start) === end);
  return new Set(within.map(({ picture }) => picture));
}
