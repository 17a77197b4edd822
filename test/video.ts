import { Resvg } from '@resvg/resvg-js';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { extname } from 'node:path';

import { lettering, linePx, textWidthPx } from '@/features/export/lettering';
import { picture } from '@/features/export/overlay-shapes';

import { ffmpegPath, ffprobePath } from '../scripts/lib/ffmpeg';

/** Threads cost more than they save on videos this small. */
const ONE_THREAD = ['-threads', '1', '-filter_threads', '1'];

export const ffmpeg = (...args) =>
  execFileSync(ffmpegPath(), ['-v', 'error', '-y', ...ONE_THREAD, ...args], { maxBuffer: 2 ** 30 });

export const ffprobe = (path, ...args) =>
  JSON.parse(
    execFileSync(ffprobePath(), ['-v', 'error', '-of', 'json', ...args, '-i', path], {
      maxBuffer: 2 ** 30,
    }),
  );

function encodeVideo(path, options) {
  const {
    sec = 2,
    size = '1280x720',
    fps = 10,
    audio = null,
    filter = 'null',
    args = [],
  } = options;
  const picture = `color=0x606060:${size}:${fps}:${sec},drawbox=0:0:8:8:purple:fill,${filter}`;
  const sound = audio ? ['-f', 'lavfi', '-i', `sine=d=${sec}`, '-c:a', audio] : [];
  ffmpeg(
    '-f',
    'lavfi',
    '-i',
    picture,
    ...sound,
    '-c:v',
    'mpeg4',
    '-q:v',
    '3',
    '-threads',
    '1',
    ...args,
    path,
  );
}

const made = new Map();

/**
 * A grey video with a purple block in its stored top left corner, which tells how it was turned.
 * `turn` holds the options that tag it as turned. Each kind is encoded once.
 */
export function makeVideo(path, { turn, ...options } = {}) {
  const upright = turn ? `${path}.upright${extname(path)}` : path;
  const kind = JSON.stringify([extname(path), options]);
  if (made.has(kind)) writeFileSync(upright, made.get(kind));
  else {
    encodeVideo(upright, options);
    made.set(kind, readFileSync(upright));
  }
  if (turn) ffmpeg(...turn, '-i', upright, '-c', 'copy', path);
}

/** When each frame is shown, in seconds. */
export const frameTimes = (path) =>
  ffprobe(path, '-select_streams', 'v', '-show_entries', 'packet=pts_time')
    .packets.map((packet) => Number(packet.pts_time))
    .sort((a, b) => a - b);

/** Seeks as a player does, and decodes `count` frames, upright. */
export function readFrames(path, fromSec, count) {
  const frames = ['-frames:v', String(count), '-fps_mode', 'passthrough'];
  const bytes = ffmpeg(
    '-ss',
    String(fromSec),
    '-i',
    path,
    ...frames,
    '-c:v',
    'ppm',
    '-threads',
    '1',
    '-f',
    'image2pipe',
    '-',
  );
  const [header, width, height] = /^P6\n(\d+) (\d+)\n255\n/.exec(bytes.toString('latin1', 0, 32));
  const length = header.length + 3 * width * height;
  return Array.from({ length: bytes.length / length }, (_, index) => ({
    width: Number(width),
    height: Number(height),
    rgb: bytes.subarray(index * length + header.length, (index + 1) * length),
  }));
}

export const frameAt = (path, sec) => readFrames(path, sec, 1)[0];

export const COLORS = {
  marker: (r, g, b) => b > 180 && r < 90,
  path: (r, g, b) => r > 200 && g > 200 && b > 200,
  red: (r, g, b) => r > 180 && g < 120 && b < 120,
  purple: (r, g, b) => r > 90 && b > 90 && g < 50,
  panel: (r, g, b) => r < 60 && g < 60 && b < 60,
};

/** The box round the pixels of a colour, and their centre; null when there are none. */
export function find({ width, height, rgb }, isColor, bottom = height) {
  const box = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  let [count, sumX, sumY] = [0, 0, 0];
  for (let pixel = 0; pixel < width * bottom; pixel++) {
    if (!isColor(rgb[3 * pixel], rgb[3 * pixel + 1], rgb[3 * pixel + 2])) continue;
    const x = pixel % width;
    const y = (pixel - x) / width;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = y + 1;
    count++;
    sumX += x + 0.5;
    sumY += y + 0.5;
  }
  return count ? { ...box, x: sumX / count, y: sumY / count } : null;
}

/** The stretches of `from` to `to` in which `has` holds. */
function runsOf(from, to, has) {
  const runs = [];
  for (let at = from; at < to; at++) {
    if (!has(at)) continue;
    if (runs.at(-1)?.[1] === at) runs.at(-1)[1]++;
    else runs.push([at, at + 1]);
  }
  return runs;
}

const GRID = 8;

/** Splits a picture of text into lines of shapes: each glyph's ink on a grid, and its proportions. */
function shapesIn(inkAt, width, top, bottom) {
  const inked = (...box) => {
    for (let y = box[2]; y < box[3]; y++) {
      for (let x = box[0]; x < box[1]; x++) if (inkAt(x, y) > 0.5) return true;
    }
    return false;
  };
  return runsOf(top, bottom, (y) => inked(0, width, y, y + 1)).map(([above, below]) =>
    runsOf(0, width, (x) => inked(x, x + 1, above, below)).map(([left, right]) => {
      const rows = runsOf(above, below, (y) => inked(left, right, y, y + 1));
      const [w, h] = [right - left, rows.at(-1)[1] - rows[0][0]];
      const cells = new Array(GRID * GRID).fill(0);
      const fine = 4 * GRID;
      for (let at = 0; at < fine * fine; at++) {
        const [u, v] = [at % fine, Math.floor(at / fine)];
        const x = left + Math.floor(((u + 0.5) * w) / fine);
        const y = rows[0][0] + Math.floor(((v + 0.5) * h) / fine);
        cells[(v >> 2) * GRID + (u >> 2)] += inkAt(x, y) / 16;
      }
      const isSpeck = Math.max(w, h) < 0.45 * (below - above) && w < 1.5 * h;
      return Object.assign([...cells, 4 * Math.log(w / h)], { isSpeck });
    }),
  );
}

const CHARACTERS = Array.from('0123456789:+-–/CGNPSTUhkmop');

function drawTemplates() {
  const text = CHARACTERS.join(' ');
  const size = { width: textWidthPx(text, 96), height: linePx(96) };
  const { xml } = picture(size, lettering(text, 96, 0, 0, '#FFF'));
  const { pixels } = new Resvg(xml, { font: { loadSystemFonts: false } }).render();
  return shapesIn(
    (x, y) => pixels[4 * (y * size.width + x) + 3] / 255,
    size.width,
    0,
    size.height,
  )[0];
}

let templates;

/** Reads the white text in the lower half of a frame, a string a line, without spaces, points or commas. */
export function readStamp({ width, height, rgb }) {
  const inkAt = (x, y) => Math.max(0, rgb[3 * (y * width + x) + 1] - 34) / 221;
  return shapesIn(inkAt, width, height >> 1, height).map((line) =>
    line
      // Points and commas are too small to tell apart.
      .filter((shape) => !shape.isSpeck)
      .map((shape) => {
        const errors = (templates ??= drawTemplates()).map((template) =>
          template.reduce((sum, value, index) => sum + (value - shape[index]) ** 2, 0),
        );
        return CHARACTERS[errors.indexOf(Math.min(...errors))];
      })
      .join(''),
  );
}

/** A stamp as `readStamp` gives it. */
export const stamp = (...lines) => lines.map((line) => line.replace(/[ .,]/g, ''));
