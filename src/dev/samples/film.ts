import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';

import { SAMPLE_FRAMES_PER_SEC } from './drive-trip';
import type { Scene } from '../drive/car';
import { drawScene } from '../picture/draw-scene';
import type { Light } from '../picture/view';

const VIDEO_WIDTH_PX = 960;
const VIDEO_BITS_PER_SEC = 1.5e6;
const KEY_FRAME_SEC = 1;
/** Lets the live drive and the screens run between frames. */
const LONGEST_WORK_MS = 25;

function contextOf(widthPx: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(widthPx, (widthPx * 9) / 16).getContext('2d', {
    alpha: false,
  });
  if (!context) throw new Error('this browser cannot draw the road');
  return context;
}

/** An H.264 MP4 of the scenes, made as fast as the browser can encode. */
export async function film(
  scenes: Scene[],
  light: Light,
  onFrame: () => void,
): Promise<Uint8Array> {
  const context = contextOf(VIDEO_WIDTH_PX);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: VIDEO_BITS_PER_SEC,
    keyFrameInterval: KEY_FRAME_SEC,
  });
  output.addVideoTrack(source, { frameRate: SAMPLE_FRAMES_PER_SEC });
  await output.start();
  let restedAtMs = performance.now();
  for (const [frame, scene] of scenes.entries()) {
    drawScene(context, scene, light);
    await source.add(frame / SAMPLE_FRAMES_PER_SEC, 1 / SAMPLE_FRAMES_PER_SEC);
    onFrame();
    if (performance.now() - restedAtMs < LONGEST_WORK_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    restedAtMs = performance.now();
  }
  await output.finalize();
  if (!target.buffer) throw new Error('the encoder wrote nothing');
  return new Uint8Array(target.buffer);
}

export async function photograph(scene: Scene, light: Light, widthPx: number): Promise<Uint8Array> {
  const context = contextOf(widthPx);
  drawScene(context, scene, light);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
