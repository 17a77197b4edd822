import type { Recorder } from 'react-native-vision-camera';

import type { Take, TakeEnd } from './camera.types';

const FIRST_FRAME_POLL_MS = 10;

/** The take keeps the recorder referenced: CameraX ends one that is garbage collected. */
export function takeOf(recorder: Recorder, beforeStart: () => void): Take {
  // iOS answers NaN until it has a frame.
  const recordedSec = (): number => recorder.recordedDuration || 0;

  return {
    recordedSec,
    stop: async () => recorder.stopRecording(),

    start: (onEnd) =>
      new Promise((resolve, reject) => {
        let ended = false;
        function end(how: TakeEnd): void {
          ended = true;
          onEnd(how);
        }
        // Android reports the start when it starts the encoder, and then waits for a key frame.
        function awaitFirstFrame(): void {
          if (ended) return;
          if (recordedSec() > 0) resolve();
          else setTimeout(awaitFirstFrame, FIRST_FRAME_POLL_MS);
        }
        beforeStart();
        recorder
          .startRecording(
            (_path, reason) => end({ kind: reason === 'stopped' ? 'stopped' : 'length' }),
            (error) => end({ kind: 'failed', error }),
          )
          .then(awaitFirstFrame, reject);
      }),
  };
}
