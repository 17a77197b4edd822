import type { VideoEditor, Watch } from '@/device/export/export-kit.types';
import type { Encoding, Film, Shot } from '@/device/export/film.types';
import type { MediaFiles } from '@/device/files/files.types';
import type { Size } from '@/features/map/viewport';
import { epochMsAt } from '@/features/timeline/clip-time';
import { messageOf } from '@/utils/errors';
import { bytesText, timerText } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { planOverlay, type Subject } from './overlay-plan';
import { cardPicture } from './overlay-shapes';
import { CARD_SEC, endOf, type Reel, type ReelPart } from './reel';
import { encodingFor, type Quality, smallBytes, uprightSize } from './video-size';

const LENGTH_TOLERANCE_SEC = 0.5;
const DISK_FULL = /No space left|quota/i;
/** A small video that came out too large is made again, at a rate lower by this much more. */
const RETRY_SHARE = 0.9;
const SMALL_TRIES = 3;

export type VideoTools = { kit: VideoEditor; files: Pick<MediaFiles, 'size'> };

export type Steering = {
  signal: AbortSignal;
  onProgress?(share: number): void;
  /** Told before work that would starve a camera. It may abort. */
  onEncoding?(): void;
  /** Asked after an encoder has failed; false keeps the next from being tried. */
  mayFallBack?(): boolean;
};

/** `folder` takes working files, which the caller removes. */
export type VideoOrder = Steering & Pick<Film, 'folder' | 'outPath'>;

function filmOf<Part extends Shot>(
  shots: Part[],
  [first]: ReelPart[],
  { folder, outPath }: VideoOrder,
): Film<Part> {
  return {
    shots,
    folder,
    outPath,
    startedAt: new Date(epochMsAt(first.clip, first.fromSec)).toISOString(),
  };
}

function watchOf(parts: ReelPart[], { signal, onProgress }: Steering): Watch {
  return { signal, onProgress: (sec) => onProgress?.(Math.min(1, sec / endOf(parts))) };
}

/** Rejects unless the result is whole, and is shown at this size. */
async function verify(
  { kit }: VideoTools,
  parts: ReelPart[],
  outPath: string,
  frame: Size,
): Promise<void> {
  const result = await kit.facts(outPath);
  const last = parts[parts.length - 1];
  const { framesPerSec } = last.video;
  const isNear = (sec: number): boolean =>
    Math.abs(result.pictureSec - sec) <= LENGTH_TOLERANCE_SEC + 2 / framesPerSec;
  if (!isNear(endOf(parts))) {
    // A recording that was cut off may state more than it holds.
    const heldSec = (await kit.countFrames(last.path)) / framesPerSec - last.fromSec;
    if (!isNear(last.atSec + Math.min(last.lengthSec, heldSec))) {
      throw new Error(
        `the result lasts ${timerText(result.pictureSec)}, not ${timerText(endOf(parts))}`,
      );
    }
  }
  const shown = uprightSize(result);
  if (shown.width !== frame.width || shown.height !== frame.height) {
    throw new Error('the result has the wrong size or rotation');
  }
  if (!result.audioCodec && parts.some(({ video }) => video.audioCodec))
    throw new Error('the result has no sound');
}

function shotsOf(parts: ReelPart[], frame: Size): Shot[] {
  return parts.flatMap((part): Shot[] => {
    if (!part.gap) return [part];
    const card = cardPicture(frame, ['No video', part.gap.text]);
    return [{ card, atSec: part.atSec - CARD_SEC, lengthSec: CARD_SEC }, part];
  });
}

async function encodeWith(
  tools: VideoTools,
  parts: ReelPart[],
  order: VideoOrder,
  encoding: Encoding,
  maxBytes: number,
): Promise<void> {
  const film = filmOf(shotsOf(parts, encoding.frame), parts, order);
  let { bitsPerSec } = encoding;
  for (let tries = 1; ; tries++) {
    await tools.kit.encode(film, { ...encoding, bitsPerSec }, watchOf(parts, order));
    await verify(tools, parts, order.outPath, encoding.frame);
    const bytes = (await tools.files.size(order.outPath)) ?? 0;
    if (bytes <= maxBytes) return;
    if (tries === SMALL_TRIES) throw new Error(`the result takes ${bytesText(bytes)}`);
    bitsPerSec *= (RETRY_SHARE * maxBytes) / bytes;
  }
}

/** Keeps a failure for the final message, unless no other way could do better. */
function note(failures: string[], way: string, error: unknown, { signal }: Steering): void {
  if (signal.aborted || DISK_FULL.test(messageOf(error))) throw error;
  failures.push(`${way}: ${messageOf(error)}`);
}

async function encode(
  tools: VideoTools,
  parts: ReelPart[],
  order: VideoOrder,
  { subject, quality, failures }: { subject: Subject | null; quality: Quality; failures: string[] },
): Promise<string> {
  order.onEncoding?.();
  const maxBytes = quality === 'small' ? smallBytes(endOf(parts)) : Infinity;
  for (const encoder of tools.kit.encoders) {
    if (order.signal.aborted) throw new Error('The export was stopped');
    const encoding = encodingFor(parts, encoder, quality);
    const overlay = subject && (await planOverlay(subject, parts, encoding.frame));
    try {
      await encodeWith(tools, parts, order, { ...encoding, overlay }, maxBytes);
      return encoder.name;
    } catch (error) {
      note(failures, encoder.name, error, order);
    }
    if (order.mayFallBack?.() === false) break;
  }
  throw new Error(`The video could not be encoded (${failures.join('. ')})`);
}

/** Joins the footage as it is where it can, and otherwise encodes it. Resolves with the parts that it holds. */
export async function makePlainVideo(
  tools: VideoTools,
  { parts, copyable }: Reel,
  order: VideoOrder,
): Promise<ReelPart[]> {
  const failures: string[] = [];
  if (copyable) {
    try {
      await tools.kit.join(filmOf(copyable, copyable, order), watchOf(copyable, order));
      await verify(tools, copyable, order.outPath, uprightSize(copyable[0].video));
      return copyable;
    } catch (error) {
      note(failures, 'copy', error, order);
    }
  }
  await encode(tools, parts, order, { subject: null, quality: 'full', failures });
  return parts;
}

/** Resolves with the name of the encoder that made it. */
export function makeStampedVideo(
  tools: VideoTools,
  { parts }: Reel,
  order: VideoOrder & { subject: Subject; quality: Quality },
): Promise<string> {
  return encode(tools, parts, order, { ...order, failures: [] });
}

/** Writes the frame that is on screen `tSec` into a file. */
export async function saveFrame(
  kit: VideoEditor,
  { path, video }: Pick<ReelPart, 'path' | 'video'>,
  {
    tSec,
    outPath,
    signal,
    maxLongPx,
  }: { tSec: number; outPath: string; signal: AbortSignal; maxLongPx?: number },
): Promise<void> {
  const lastFrameSec = video.pictureSec - 0.5 / video.framesPerSec;
  // A player forgives a time that is rounded to just before its frame.
  const sec = clamp(tSec + 0.001, 0, lastFrameSec);
  await kit.saveFrame({ path, video, sec, ...uprightSize(video, maxLongPx) }, outPath, signal);
}
