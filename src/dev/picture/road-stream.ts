import { FRAMES_PER_SEC, VIDEO_FORMATS } from '@/constants/video';

import { drawScene } from './draw-scene';
import { LIGHTS } from './view';
import type { Scene } from '../drive/car';

/** Starts a frame this early rather than a whole display frame late. */
const SLACK_MS = 4;

/**
 * The road as a camera stream, upright or wide like the window. It is always 720p, which a
 * computer without a graphics card can draw and encode at once.
 */
export function openRoadStream(sceneNow: () => Scene): MediaStream {
  const { longPx, shortPx } = VIDEO_FORMATS.low;
  const [width, height] = innerWidth >= innerHeight ? [longPx, shortPx] : [shortPx, longPx];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('this browser cannot draw the road');
  const stream = canvas.captureStream();

  let dueMs = 0;
  const onDisplayFrame = (nowMs: number): void => {
    if (!stream.active) return;
    requestAnimationFrame(onDisplayFrame);
    if (nowMs < dueMs - SLACK_MS) return;
    dueMs = Math.max(dueMs + 1000 / FRAMES_PER_SEC, nowMs);
    drawScene(context, sceneNow(), LIGHTS.day);
  };
  onDisplayFrame(performance.now());
  return stream;
}
