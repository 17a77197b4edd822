import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { SvgPicture } from '@/device/overlay/overlay-kit.types';

import type { OverlayPlan } from './overlay-plan';

export const GRAPH_OUTPUT = '[stamped]';

const UPRIGHT: Record<VideoFacts['rotationDeg'], string[]> = {
  0: [],
  90: ['transpose=cclock'],
  180: ['hflip', 'vflip'],
  270: ['transpose=clock'],
};

/** Waking other threads for so few pixels costs more than it saves. */
const OVERLAY = 'overlay=threads=1';

const VIDEO_COLORS = 'scale=out_color_matrix=bt709,format=yuva420p';

/** A picture that the graph reads: a drawing to turn into a PNG, or the bytes of a PAM file. */
export type GraphInput = SvgPicture | Uint8Array;

/**
 * FFmpeg's filter graph, and the pictures that follow the video as its inputs. It holds no path,
 * so nothing in it needs escaping.
 */
export function overlayGraph(
  { frame, cardMs, stamp, inset }: OverlayPlan,
  rotationDeg: VideoFacts['rotationDeg'],
): { graph: string; inputs: GraphInput[] } {
  const inputs: GraphInput[] = [];
  const read = (input: GraphInput): string => `[${inputs.push(input)}:v]`;
  // A phone draws at its screen's density, which may be a pixel off.
  const drawing = (svg: SvgPicture): string => `${read(svg)}scale=${svg.width}:${svg.height}`;
  const eachCard = 'loop=-1:1,settb=1/1000,setpts=N';

  const sideways = rotationDeg % 180 !== 0;
  const stored = sideways ? `${frame.height}:${frame.width}` : `${frame.width}:${frame.height}`;
  const prepare = [`scale=${stored}`, 'format=yuv420p', ...UPRIGHT[rotationDeg]];
  const chains = [`[0:v:0]${prepare.join(',')}[road]`];

  chains.push(`${drawing(stamp.panel)},format=rgba,${eachCard}[stamp0]`);
  stamp.fields.forEach(({ x, y, row, pam, rowAt }, index) => {
    const pick = `crop=${row.width}:${row.height}:0:'${row.height}*${rowAt}'`;
    chains.push(
      `${read(pam)}${eachCard},${pick},format=ya8[field${index}]`,
      `[stamp${index}][field${index}]${OVERLAY}:x=${x}:y=${y}:format=rgb[stamp${index + 1}]`,
    );
  });
  chains.push(`[stamp${stamp.fields.length}]${VIDEO_COLORS},setpts='${cardMs}'[stamp]`);

  if (inset) {
    const { picture, x, y, shown } = inset.marker;
    chains.push(
      `${drawing(inset.panel)},format=rgba,${VIDEO_COLORS}[inset]`,
      `${drawing(picture)},format=rgba,${VIDEO_COLORS}[marker]`,
      `[road][inset]${OVERLAY}:x=${inset.x}:y=${inset.y}[mapped]`,
      `[mapped][marker]${OVERLAY}:x='${x}':y='${y}':enable='${shown}'[marked]`,
    );
  }
  const under = inset ? '[marked]' : '[road]';
  chains.push(`${under}[stamp]${OVERLAY}:x=${stamp.x}:y=${stamp.y}:shortest=1${GRAPH_OUTPUT}`);
  return { graph: chains.join(';\n'), inputs };
}
