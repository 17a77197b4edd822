import { FRAMES_PER_SEC } from '@/constants/video';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { Pausable } from '@/utils/pacing';

import type { Encoding, Footage, OverlayPlan, Shot, SvgPicture, Waypoint } from './film.types';
import { piecewise } from './piecewise';

export const PICTURE_OUTPUT = '[picture]';
export const SOUND_OUTPUT = '[sound]';

type Size = Encoding['frame'];

const TURNS: Record<VideoFacts['rotationDeg'], string[]> = {
  0: [],
  90: ['transpose=cclock'],
  180: ['hflip', 'vflip'],
  270: ['transpose=clock'],
};

/** Waking other threads for so few pixels costs more than it saves. */
const OVERLAY = 'overlay=threads=1';
const VIDEO_COLORS = 'scale=out_color_matrix=bt709,format=yuva420p';
const EACH_WORDING = 'loop=-1:1,settb=1/1000,setpts=N';
const ONE_SOUND = 'aformat=sample_fmts=fltp:sample_rates=48000:channel_layouts=stereo';

/** Sets a video upright at this size, for an input whose own rotation is switched off. */
export function uprightFilters(
  video: VideoFacts,
  { width, height }: Size,
  format = 'yuv420p',
): string[] {
  const stored = video.rotationDeg % 180 ? `${height}:${width}` : `${width}:${height}`;
  const mirror = video.mirrored ? ['hflip'] : [];
  return [
    `scale=${stored}`,
    `format=${format}`,
    ...TURNS[video.rotationDeg],
    ...mirror,
    'setsar=1',
  ];
}

/** The largest size of the video's shape in the frame. Less than a border's worth is stretched. */
function fitted(video: VideoFacts, frame: Size): Size {
  const stored = (video.width * video.pixelAspect) / video.height;
  const aspect = video.rotationDeg % 180 ? 1 / stored : stored;
  const side = (wantedPx: number, roomPx: number): number =>
    wantedPx > roomPx - 4 ? roomPx : 2 * Math.ceil(wantedPx / 2);
  return {
    width: side(frame.height * aspect, frame.width),
    height: side(frame.width / aspect, frame.height),
  };
}

function markerAlong(waypoints: Waypoint[], axis: 'x' | 'y'): string {
  const pieces = waypoints.map((point, index) => {
    const next = waypoints[index + 1];
    const pxPerSec = next ? (next[axis] - point[axis]) / (next.atSec - point.atSec) : 0;
    const moved = pxPerSec ? `+(t-${point.atSec.toFixed(3)})*${pxPerSec.toFixed(2)}` : '';
    // FFmpeg rounds a place down to an even pixel; one more makes that the nearest.
    return { from: point.atSec, value: (point[axis] + 1).toFixed(1) + moved };
  });
  return piecewise('t', pieces);
}

/** From `[road]` to the output. The stamp is put together once a wording, not once a frame. */
function* overlayChains(
  { wordingsMs, stamp, inset }: OverlayPlan,
  drawing: (picture: SvgPicture) => string,
): Pausable<string[]> {
  const chains = [`${drawing(stamp.panel)},${EACH_WORDING}[stamp0]`];
  let count = 0;
  for (const { sheet, rowPx, cells } of stamp.lines) {
    const copies = cells.map((_, index) => `[sheet${count + index}]`).join('');
    chains.push(`${drawing(sheet)},split=${cells.length}${copies}`);
    for (const { x, y, width, rows } of cells) {
      const row = piecewise(
        'n',
        rows.map((value, from) => ({ from, value })),
      );
      chains.push(
        `[sheet${count}]${EACH_WORDING},crop=${width}:${rowPx}:0:'${rowPx}*${row}'[cell${count}]`,
        `[stamp${count}][cell${count}]${OVERLAY}:x=${x}:y=${y}:format=rgb[stamp${++count}]`,
      );
      yield;
    }
  }
  // The last wording repeats once a second for ever, so the video alone decides where the result ends.
  const last = wordingsMs.length - 1;
  const starts = wordingsMs.map((ms, from) => ({
    from,
    value: from < last ? ms : `${ms}+(N-${last})*1000`,
  }));
  chains.push(`[stamp${count}]${VIDEO_COLORS},setpts='${piecewise('N', starts)}'[stamp]`);

  // FFmpeg copies each frame to lay a changing picture on it. Done first, that is the only copy.
  const stamped = inset ? '[stamped]' : PICTURE_OUTPUT;
  chains.push(`[road][stamp]${OVERLAY}:x=${stamp.x}:y=${stamp.y}:shortest=1${stamped}`);

  if (inset) {
    yield;
    const [x, y] = (['x', 'y'] as const).map((axis) => markerAlong(inset.waypoints, axis));
    const shown = inset.markerShown.map((on, index) => ({
      from: wordingsMs[index] / 1000,
      value: Number(on),
    }));
    chains.push(
      `${drawing(inset.panel)},${VIDEO_COLORS}[inset]`,
      `${drawing(inset.marker)},${VIDEO_COLORS}[marker]`,
      `[stamped][inset]${OVERLAY}:x=${inset.x}:y=${inset.y}[mapped]`,
      `[mapped][marker]${OVERLAY}:x='${x}':y='${y}':enable='${piecewise('t', shown)}'${PICTURE_OUTPUT}`,
    );
  }
  return chains;
}

const footageOf = (shots: Shot[]): Shot[] => shots.filter((shot) => 'path' in shot);
const labels = (shots: Shot[], name: string): string =>
  shots.map((_, index) => `[${name}${index}]`).join('');

/**
 * One sound for all the shots, with silence where there is none. In a join the footage follows the
 * list of clips as input, and comes with its files' own times.
 */
export function soundGraph(shots: Shot[], use: 'join' | 'encode'): string {
  const footage = footageOf(shots);
  const read = (shot: Footage): string =>
    use === 'join'
      ? `[${footage.indexOf(shot) + 1}:a:0]asetpts=PTS-(${(shot.video.startSec + shot.fromSec).toFixed(6)})/TB,`
      : `[${footage.indexOf(shot)}:a:0]`;
  const chains = shots.map((shot, index) => {
    const heard =
      'path' in shot && shot.video.audioCodec
        ? `${read(shot)}aresample=async=1:first_pts=0,${ONE_SOUND},apad`
        : `anullsrc=r=48000,${ONE_SOUND}`;
    const slotSec = index + 1 < shots.length ? shots[index + 1].atSec - shot.atSec : shot.lengthSec;
    return `${heard},atrim=end=${slotSec.toFixed(6)}[heard${index}]`;
  });
  return [
    ...chains,
    `${labels(shots, 'heard')}concat=n=${shots.length}:v=0:a=1${SOUND_OUTPUT}`,
  ].join(';\n');
}

/**
 * FFmpeg's filter graph. Its inputs are the footage, in order, and then the pictures. It holds no
 * path, so nothing in it needs escaping.
 */
export function* filmGraph(
  shots: Shot[],
  { frame, overlay }: Encoding,
  joinsSound: boolean,
): Pausable<{ graph: string; pictures: SvgPicture[] }> {
  const footage = footageOf(shots);
  const pictures: SvgPicture[] = [];
  // A phone draws at its screen's density, which may be a pixel off.
  const drawing = (svg: SvgPicture): string =>
    `[${footage.length + pictures.push(svg) - 1}:v]scale=${svg.width}:${svg.height},format=rgba`;
  const centred = `pad=${frame.width}:${frame.height}:-1:-1`;

  function framed(shot: Footage): string[] {
    const size = fitted(shot.video, frame);
    const upright = `[${footage.indexOf(shot)}:v:0]${uprightFilters(shot.video, size).join(',')}`;
    // `pad` copies each frame, even where it adds nothing.
    return size.width === frame.width && size.height === frame.height
      ? [upright]
      : [upright, centred];
  }

  const chains = shots.map((shot, index) => {
    const filters =
      'card' in shot
        ? [
            `${drawing(shot.card)},format=yuv420p,setsar=1,${centred}`,
            `loop=${Math.round(shot.lengthSec * FRAMES_PER_SEC) - 1}:1,settb=1/${FRAMES_PER_SEC},setpts=N`,
          ]
        : framed(shot);
    return `${filters.join(',')},settb=AVTB,setpts=PTS+${Math.round(shot.atSec * 1e6)}[shot${index}]`;
  });
  // Unlike `concat`, this leaves each frame at the time that it was given.
  const inTurn = shots.length > 1 ? `interleave=n=${shots.length}` : 'null';
  chains.push(`${labels(shots, 'shot')}${inTurn}${overlay ? '[road]' : PICTURE_OUTPUT}`);
  if (overlay) chains.push(...(yield* overlayChains(overlay, drawing)));

  if (joinsSound) chains.push(soundGraph(shots, 'encode'));
  return { graph: chains.join(';\n'), pictures };
}
