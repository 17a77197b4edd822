import {
  type CameraOrientation,
  type CameraOutput,
  VisionCamera,
} from 'react-native-vision-camera';

export type CameraRotation = {
  /** Keeps stills and frames upright from now on. */
  follow(outputs: CameraOutput[]): void;
  stop(): void;
  lock(locked: boolean): void;
  /** Call just before a take: a video's rotation is fixed at its start and left alone during it. */
  turnVideo(video: CameraOutput): void;
};

/** Follows the accelerometer, so that a locked screen does not lay the video on its side. */
export function createCameraRotation(): CameraRotation {
  const manager = VisionCamera.createOrientationManager('device');
  let locked = false;
  let kept: CameraOrientation | undefined;

  return {
    follow(outputs) {
      manager.startOrientationUpdates((orientation) => {
        for (const output of outputs) output.outputOrientation = orientation;
      });
    },
    stop: () => manager.stopOrientationUpdates(),
    lock(on) {
      locked = on;
      if (!on) kept = undefined;
    },
    turnVideo(video) {
      const orientation = kept ?? manager.currentOrientation;
      if (locked) kept = orientation;
      if (orientation && orientation !== video.outputOrientation)
        video.outputOrientation = orientation;
    },
  };
}
