import { clamp } from '@/utils/numbers';

import type { Point, Pose } from '../town/plane';

export type Rgb = readonly [number, number, number];
export type Context = OffscreenCanvasRenderingContext2D | CanvasRenderingContext2D;
/** In the camera's frame, in metres. `up` is from the ground. */
export type Seen = { right: number; up: number; ahead: number };

/** `tint` multiplies every surface's colour. */
export type Light = { sky: Rgb; haze: Rgb; cloud: string; tint: Rgb; lampsOn: boolean };

export const LIGHTS = {
  day: {
    sky: [66, 135, 212],
    haze: [205, 224, 236],
    cloud: 'rgba(255,255,255,0.85)',
    tint: [1, 1, 1],
    lampsOn: false,
  },
  overcast: {
    sky: [138, 150, 166],
    haze: [200, 205, 210],
    cloud: 'rgba(222,226,231,0.7)',
    tint: [0.82, 0.85, 0.89],
    lampsOn: false,
  },
  evening: {
    sky: [62, 78, 138],
    haze: [244, 178, 130],
    cloud: 'rgba(255,196,170,0.6)',
    tint: [0.82, 0.68, 0.66],
    lampsOn: true,
  },
} satisfies Record<string, Light>;

export const SIGHT_M = 320;
const NEAR_M = 0.8;

const EYE_HEIGHT_M = 1.35;
/** Of the picture's long side: a view 67° wide, like a phone's main camera. */
const FOCAL_SHARE = 0.75;
/** Upright, the car in front sits above the Record screen's map. */
const HORIZON_SHARE = { wide: 0.52, upright: 0.44 };

export type View = {
  context: Context;
  light: Light;
  width: number;
  height: number;
  horizonPx: number;
  focalPx: number;
  headingRad: number;
  see(point: Point, upM?: number): Seen;
  /** Whether anything within `radiusM` of the point may be in the picture. */
  shows(point: Seen, radiusM: number): boolean;
  /** A surface's colour in this light, through the haze of its distance. */
  paint(color: Rgb, aheadM: number, brightness?: number): string;
  /** Adds the part of a polygon that lies in front of the camera to the current path. */
  trace(corners: Seen[]): void;
  fill(color: string, polygons: Seen[][]): void;
  /** Draws flat, facing the camera, in metres from `foot`; up is negative. */
  upright(foot: Seen, draw: () => void): void;
};

export function createView(context: Context, light: Light, pose: Pose, pitchRad: number): View {
  const { width, height } = context.canvas;
  const focalPx = Math.max(width, height) * FOCAL_SHARE;
  const horizonPx =
    height * HORIZON_SHARE[width > height ? 'wide' : 'upright'] - pitchRad * focalPx;
  const [sin, cos] = [Math.sin(pose.headingRad), Math.cos(pose.headingRad)];
  const xPx = (right: number, ahead: number): number => width / 2 + (right * focalPx) / ahead;
  const yPx = (up: number, ahead: number): number =>
    horizonPx - ((up - EYE_HEIGHT_M) * focalPx) / ahead;

  function trace(corners: Seen[]): void {
    let started = false;
    const add = (right: number, up: number, ahead: number): void => {
      if (started) context.lineTo(xPx(right, ahead), yPx(up, ahead));
      else context.moveTo(xPx(right, ahead), yPx(up, ahead));
      started = true;
    };
    let a = corners[corners.length - 1];
    for (const b of corners) {
      if (a.ahead < NEAR_M !== b.ahead < NEAR_M) {
        const share = (NEAR_M - a.ahead) / (b.ahead - a.ahead);
        add(a.right + (b.right - a.right) * share, a.up + (b.up - a.up) * share, NEAR_M);
      }
      if (b.ahead >= NEAR_M) add(b.right, b.up, b.ahead);
      a = b;
    }
  }

  return {
    context,
    light,
    width,
    height,
    horizonPx,
    focalPx,
    headingRad: pose.headingRad,
    trace,
    see: ({ x, y }, up = 0) => ({
      right: (x - pose.x) * cos - (y - pose.y) * sin,
      ahead: (x - pose.x) * sin + (y - pose.y) * cos,
      up,
    }),
    shows: ({ right, ahead }, radiusM) =>
      ahead > -radiusM &&
      ahead < SIGHT_M &&
      Math.abs(right) - radiusM < ((ahead + radiusM) * width) / 2 / focalPx,
    paint(color, aheadM, brightness = 1) {
      const haze = 0.75 * clamp(aheadM / SIGHT_M, 0, 1);
      const [r, g, b] = color.map((value, channel) =>
        Math.round(
          value * brightness * light.tint[channel] * (1 - haze) + light.haze[channel] * haze,
        ),
      );
      return `rgb(${r},${g},${b})`;
    },
    fill(color, polygons) {
      context.fillStyle = color;
      context.beginPath();
      polygons.forEach(trace);
      context.fill();
    },
    upright({ right, up, ahead }, draw) {
      if (ahead < NEAR_M) return;
      const scale = focalPx / ahead;
      context.setTransform(scale, 0, 0, scale, xPx(right, ahead), yPx(up, ahead));
      draw();
      context.resetTransform();
    },
  };
}

export function fillDisc(context: Context, color: string, x: number, y: number, r: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, r, 0, 2 * Math.PI);
  context.fill();
}

export function fillBox(
  context: Context,
  color: string,
  [x, y, width, height]: readonly [number, number, number, number],
  radius = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Centred on a point, in the current transform's units. */
export function fillLabel(
  context: Context,
  color: string,
  text: string,
  { x, y, height, maxWidth }: { x: number; y: number; height: number; maxWidth: number },
): void {
  // Browsers lay out fonts of under a pixel badly, so the text is set large and scaled down.
  const [fontPx, capitalPx] = [100, 72];
  const scale = height / capitalPx;
  context.save();
  context.translate(x, y);
  context.scale(scale, scale);
  context.font = `bold ${fontPx}px Arial, Helvetica, sans-serif`;
  context.textAlign = 'center';
  context.fillStyle = color;
  context.fillText(text, 0, capitalPx / 2, maxWidth / scale);
  context.restore();
}
