import fs from 'node:fs';
import { Platform } from 'react-native';

import { reservedSec } from '@/dev/virtual/muxer-growth';

const ios = Platform.OS === 'ios';
const START_MS = 120;
const FINISH_MS = 80;
const FRAMES_PER_SEC = 30;
/** Far less than a camera writes, which keeps an hour's file small. */
const BYTES_PER_SEC = 8;

/** VisionCamera's recorder, in the world of `fakeCamera`. */
export function createRecorder(fakeCamera, output, { filePath, maxDuration }) {
  let timers = [];
  let startedMs = null;
  let callbacks;
  let finishing = false;
  let footageSec = 0;
  let stopAsked = false;

  function recorded() {
    if (!fakeCamera.frozen && !finishing && startedMs !== null) {
      const sinceMs = Math.max(0, performance.now() - startedMs - fakeCamera.firstFrameMs);
      footageSec = Math.floor((sinceMs * FRAMES_PER_SEC) / 1000) / FRAMES_PER_SEC;
    }
    return footageSec;
  }

  function grow(closing) {
    if (startedMs === null || !fs.existsSync(filePath)) return;
    const sec = recorded();
    const roomSec = ios || closing ? sec : reservedSec(sec, output.options.enableAudio);
    fs.truncateSync(filePath, Math.ceil(roomSec * BYTES_PER_SEC));
    fakeCamera.lengths.set(filePath, sec);
  }

  const recorder = {
    recorded,
    /** On iOS that of whichever recording runs, or NaN. On Android a stop zeroes it. */
    get recordedDuration() {
      if (ios) return fakeCamera.recorder?.recorded() || NaN;
      return stopAsked ? 0 : recorded();
    },

    /** Ends with a reason or an error. The file is complete only at the callback. */
    finish(outcome) {
      if (finishing) return;
      grow(true);
      finishing = true;
      for (const timer of timers) clearTimeout(timer);
      setTimeout(() => {
        fakeCamera.recorder = null;
        if (typeof outcome === 'string') callbacks.onFinished(filePath, outcome);
        else (startedMs === null ? callbacks.reject : callbacks.onError)(outcome);
      }, FINISH_MS);
    },
    /** On Android, one that is cut off before its start leaves the start promise unsettled. */
    cutOff: () => recorder.finish(ios ? new Error('Recording Stopped') : 'stopped'),

    startRecording: (onFinished, onError) =>
      new Promise((resolve, reject) => {
        if (fakeCamera.recorder) {
          if (!ios) fakeCamera.misuses.push('started while another records');
          throw new Error('Active recording already in progress!');
        }
        if (callbacks) fakeCamera.misuses.push('a recorder was used twice');
        if (!fakeCamera.session?.outputs.includes(output) || !fakeCamera.session.isRunning) {
          throw new Error('VideoOutput is not yet connected to the CameraSession!');
        }
        fakeCamera.recorder = recorder;
        callbacks = { onFinished, onError, reject };
        timers = [
          setTimeout(() => {
            startedMs = performance.now();
            fs.writeFileSync(filePath, '');
            fakeCamera.lengths.set(filePath, 0);
            fakeCamera.takes.push({
              filePath,
              firstFrameMs: startedMs + fakeCamera.firstFrameMs,
              orientation: output.outputOrientation,
              codec: output.codec,
              ...output.options,
            });
            timers = [
              setInterval(grow, 1000),
              setTimeout(
                recorder.finish,
                fakeCamera.firstFrameMs + maxDuration * 1000,
                'max-duration-reached',
              ),
            ];
            resolve();
          }, START_MS),
        ];
      }),

    async stopRecording() {
      if (fakeCamera.recorder === recorder && startedMs === null)
        fakeCamera.misuses.push('stopped before the start');
      // On iOS all recorders share one movie output.
      if (ios) return fakeCamera.recorder?.finish('stopped');
      if (fakeCamera.recorder !== recorder || finishing)
        throw new Error('Not currently recording!');
      stopAsked = true;
      recorder.finish('stopped');
    },
  };
  return recorder;
}
