import { countFrames, readVideoFacts } from '@/device/ffmpeg/ffmpeg-probe';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { MediaFiles } from '@/device/files/files.types';
import type { OverlayKit } from '@/device/overlay/overlay-kit.types';
import type { Size } from '@/features/map/viewport';
import { messageOf } from '@/utils/errors';
import { timerText } from '@/utils/format';

import { encodingArgs, frameFor } from './encoding';
import { GRAPH_OUTPUT, overlayGraph } from './overlay-graph';
import { planOverlay } from './overlay-plan';
import type { OverlaySubject } from './stamp-cards';

const LENGTH_TOLERANCE_SEC = 0.5;
const LOG_LINES_TOLD = 3;
const DISK_FULL = 'No space left on device';

export type OverlayTools = OverlayKit & Pick<MediaFiles, 'write'>;

export type OverlayOrder = {
  subject: OverlaySubject;
  /** Native. */
  videoPath: string;
  video: VideoFacts;
  /** Takes the drawings and the result. The caller removes it. */
  folder: string;
  fileName: string;
  signal: AbortSignal;
  onProgress?(share: number): void;
  /** Asked after an encoder has failed; false keeps the next from being tried. */
  mayFallBack?(): boolean;
};

/** FFmpeg's first complaints are the cause; the later ones follow from them. */
function causeIn(log: string): string {
  const lines = log
    .split(/[\r\n]/)
    .map((line) => line.replace(/^(\[.*? @ \w+\] )+|^(frame|size)=.*/, '').trim());
  return (
    [...new Set(lines.filter(Boolean))].slice(0, LOG_LINES_TOLD).join('; ') || 'no reason given'
  );
}

/** Writes the drawings and the graph, and returns the arguments that read them. */
async function prepare(tools: OverlayTools, order: OverlayOrder, frame: Size): Promise<string[]> {
  const { subject, video, folder } = order;
  const plan = await planOverlay(subject, frame, video.durationSec);
  const { graph, inputs } = overlayGraph(plan, video.rotationDeg);
  async function written(name: string, bytes: Uint8Array): Promise<string> {
    await tools.write(`${folder}/${name}`, bytes);
    return tools.nativePath(`${folder}/${name}`);
  }

  // The graph turns the picture, as FFmpeg 7's own turning also leaves the rotation tag behind.
  const args = ['-display_rotation', '0', '-i', order.videoPath];
  for (const [index, input] of inputs.entries()) {
    const path = await ('xml' in input
      ? written(`${index}.png`, await tools.toPng(input))
      : written(`${index}.pam`, input));
    args.push('-f', 'image2', '-pattern_type', 'none', '-i', path);
  }
  const graphPath = await written('graph.txt', new TextEncoder().encode(graph));
  return [...args, '-filter_complex_script', graphPath, '-map', GRAPH_OUTPUT];
}

/** Null when the result is whole. */
async function flawOf(
  { ffmpeg }: OverlayTools,
  { video: source, videoPath }: OverlayOrder,
  frame: Size,
  resultPath: string,
): Promise<string | null> {
  const result = await readVideoFacts(ffmpeg, resultPath);
  if (Math.abs(result.pictureSec - source.pictureSec) > LENGTH_TOLERANCE_SEC) {
    // A recording that was cut off may state more than it holds, and end in a torn frame.
    const lost = (await countFrames(ffmpeg, videoPath)) - (await countFrames(ffmpeg, resultPath));
    if (lost !== 0 && lost !== 1) {
      return `the result lasts ${timerText(result.pictureSec)}, not ${timerText(source.pictureSec)}`;
    }
  }
  if (result.width !== frame.width || result.height !== frame.height || result.rotationDeg !== 0) {
    return 'the result has the wrong size or rotation';
  }
  return source.audioCodec && !result.audioCodec ? 'the result has no sound' : null;
}

/** Resolves with the path of a result that has been probed. Rejects when aborted. */
export async function renderOverlay(tools: OverlayTools, order: OverlayOrder): Promise<string> {
  const { subject, video, signal } = order;
  const path = `${order.folder}/${order.fileName}`;
  const failures: string[] = [];

  for (const encoder of tools.encoders) {
    const frame = frameFor(video, encoder);
    const args = [
      // With -nostats, FFmpegKit reports progress at every packet instead of twice a second.
      ...['-v', 'error', '-nostdin', '-y'],
      ...(await prepare(tools, order, frame)),
      ...encodingArgs(video, encoder),
      ...['-metadata', `creation_time=${subject.startedAt}`, tools.nativePath(path)],
    ];
    if (signal.aborted) break;
    const { ok, output } = await tools.ffmpeg.run(args, {
      signal,
      onProgress: (sec) => order.onProgress?.(Math.min(1, sec / video.durationSec)),
    });
    if (signal.aborted) break;
    if (output.includes(DISK_FULL)) throw new Error('The storage is full. Free some space.');

    const flaw = ok
      ? await flawOf(tools, order, frame, tools.nativePath(path)).catch(messageOf)
      : causeIn(output);
    if (!flaw) return path;
    failures.push(`${encoder.name}: ${flaw}`);
    if (order.mayFallBack?.() === false) break;
  }
  throw new Error(
    signal.aborted
      ? 'The export was stopped'
      : `The video could not be encoded (${failures.join('. ')})`,
  );
}
