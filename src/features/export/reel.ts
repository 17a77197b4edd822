import type { VideoEditor } from '@/device/export/export-kit.types';
import type { Footage } from '@/device/export/film.types';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { Seam } from '@/features/timeline/seams';
import type { Span, Trip, TripClip } from '@/features/timeline/trip';
import { PlainError } from '@/utils/errors';

import { clipsIn } from './export-span';

/** How long a result says that there is no video, however long the break was. */
export const CARD_SEC = 3;
/** A span that ends this near a clip's end takes the file to its end. */
const END_SEC = 0.04;

/** One clip's part in a result. */
export type ReelPart = Footage & {
  clip: TripClip;
  /** The break or the missing footage before it, which a card tells of. */
  gap: Seam | null;
};

/** The footage of a span, laid end to end. There is at least one part. */
export type Reel = {
  parts: ReelPart[];
  /** The same from the key frame before the start. Null unless the pictures can be joined as they are. */
  copyable: ReelPart[] | null;
};

export function endOf(parts: ReelPart[]): number {
  const { atSec, lengthSec } = parts[parts.length - 1];
  return atSec + lengthSec;
}

/** Where a moment of the trip lies in the result; null if it does not. */
export function placeIn(parts: ReelPart[], tripSec: number): number | null {
  for (const { clip, fromSec, atSec, lengthSec } of parts) {
    const sec = tripSec - clip.tripSec - fromSec;
    if (sec >= 0 && sec <= lengthSec) return atSec + sec;
  }
  return null;
}

/** The instant that a split lost is kept, so that time in the result runs as it did on the road. */
function layOut(
  trip: Trip,
  clips: TripClip[],
  videos: VideoFacts[],
  startSec: number,
  toSec: number,
): ReelPart[] {
  const parts: ReelPart[] = [];
  clips.forEach((clip, index) => {
    const video = videos[index];
    const before = parts.at(-1);
    const seam = before && trip.seams[trip.clips.indexOf(clip) - 1];
    const gap = seam && seam.kind !== 'split' ? seam : null;
    const fromSec = before ? 0 : startSec;
    const toEnd = toSec - clip.tripSec >= Math.min(clip.durationSec, video.pictureSec) - END_SEC;
    const lengthSec = (toEnd ? video.pictureSec : toSec - clip.tripSec) - fromSec;
    if (lengthSec <= 0) return;
    let atSec = 0;
    if (before) {
      const apartSec = clip.tripSec - before.clip.tripSec - before.fromSec;
      atSec =
        before.atSec + (gap ? before.lengthSec + CARD_SEC : Math.max(before.lengthSec, apartSec));
    }
    parts.push({ clip, gap, video, path: clip.filePath, atSec, fromSec, lengthSec, toEnd });
  });
  return parts;
}

export async function loadReel(editor: VideoEditor, trip: Trip, span: Span): Promise<Reel> {
  const clips = clipsIn(trip, span);
  if (!clips.length) throw new PlainError('Nothing was filmed in that stretch.');
  const startSec = Math.round(Math.max(0, span.fromSec - clips[0].tripSec) * 1000) / 1000;
  const [keySec, ...videos] = await Promise.all([
    startSec > 0 ? editor.keyFrameSec(clips[0].filePath, startSec) : 0,
    ...clips.map(({ filePath }) => editor.facts(filePath)),
  ]);
  // A clip may last longer than its pictures, and the span begin after the last of them.
  if (startSec >= videos[0].pictureSec && clips.length > 1)
    return loadReel(editor, trip, { ...span, fromSec: clips[1].tripSec });
  const parts = layOut(trip, clips, videos, startSec, span.toSec);
  if (!parts.length) throw new PlainError('The recorded file ends before that stretch.');
  const isAlike = parts.every(
    ({ gap, video }) => !gap && video.coding.picture === videos[0].coding.picture,
  );
  const keyStartSec = Math.max(0, keySec - videos[0].startSec);
  return { parts, copyable: isAlike ? layOut(trip, clips, videos, keyStartSec, span.toSec) : null };
}
