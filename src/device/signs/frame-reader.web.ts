import wasmFile from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { Asset } from 'expo-asset';

import type { CameraFeed } from '@/device/camera/camera.types';
import { watch } from '@/utils/observable';

import { type FrameReaderOptions, MOST_FAILURES } from './frame-reader.types';
import type { WorkerAnswer, WorkerJob } from './frame-worker';
import { MODEL_FILES } from './model-files';
import type { SignReading } from './sign-pipeline';

const urlOf = (file: number | string) => new URL(Asset.fromModule(file).uri, location.href).href;

/** Gives a function that has the worker read one picture at a time. */
function startWorker(): (picture: ImageBitmap) => Promise<SignReading[]> {
  const worker = new Worker(new URL('./frame-worker', window.location.href));
  const urls = {
    wasm: urlOf(wasmFile),
    'landscape-finder': urlOf(MODEL_FILES['landscape-finder']),
    'portrait-finder': urlOf(MODEL_FILES['portrait-finder']),
    reader: urlOf(MODEL_FILES.reader),
  };
  let crash: Error | null = null;
  let fail: ((error: Error) => void) | undefined;
  worker.onerror = (event) => {
    crash = new Error(event.message || 'Its worker did not load');
    fail?.(crash);
  };
  return (picture) =>
    new Promise((resolve, reject) => {
      if (crash) return reject(crash);
      fail = reject;
      worker.onmessage = ({ data }: MessageEvent<WorkerAnswer>) =>
        'readings' in data ? resolve(data.readings) : reject(new Error(data.failure));
      worker.postMessage({ urls, picture } satisfies WorkerJob, [picture]);
    });
}

/** Reads signs from the camera's stream in a web worker, which starts with the first frame. */
export async function readFrames(
  feed: CameraFeed,
  { clock, intervalSec, onFrame, onError }: FrameReaderOptions,
): Promise<void> {
  if (feed.kind !== 'stream') return;
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  let read: ReturnType<typeof startWorker> | undefined;
  let busy = false;
  let failures = 0;
  let dueSec = -Infinity;

  async function readPicture(atSec: number) {
    read ??= startWorker();
    const picture = await createImageBitmap(video);
    const readings = await read(picture).finally(() => picture.close());
    failures = 0;
    onFrame({ atSec, readings }, (clock.nowSec() - atSec) * 1000);
  }

  // Called once for each new frame, so a frozen picture cannot confirm its own reading.
  function onVideoFrame() {
    video.requestVideoFrameCallback(onVideoFrame);
    const nowSec = clock.nowSec();
    if (busy || nowSec < dueSec || failures >= MOST_FAILURES) return;
    busy = true;
    dueSec = nowSec + intervalSec.get();
    readPicture(nowSec)
      .catch((error) => {
        failures++;
        onError(error);
      })
      .finally(() => (busy = false));
  }

  video.requestVideoFrameCallback(onVideoFrame);
  watch(feed.stream, (stream) => {
    video.srcObject = stream;
    failures = 0;
    if (!stream) return;
    video.play().catch((error) => {
      // A newer stream aborts the play of the one before.
      if (video.srcObject === stream) onError(error);
    });
  });
}
