import type { CameraOutput, CameraPreviewOutput } from 'react-native-vision-camera';

import type { Resolution } from '@/constants/video';
import type { Listenable, Observable, Writable } from '@/utils/observable';

export type CameraConfig = {
  resolution: Resolution;
  audio: boolean;
  stabilization: boolean;
};

/** What the camera really runs with. Video always wins over the other outputs. */
export type CameraSetup = {
  hasAudio: boolean;
  stabilized: boolean;
  photos: boolean;
  /** False when a frame output was asked for and refused. */
  frames: boolean;
};

/** How a take ended. `stopped` also comes unasked, when the camera is taken away. */
export type TakeEnd = { kind: 'length' } | { kind: 'stopped' } | { kind: 'failed'; error: unknown };

/** One file's recorder, good for one start. */
export type Take = {
  /**
   * Resolves once the first frame is recorded, which was `recordedSec()` ago; never, for a take
   * that ends without one. `onEnd` follows when the next take may start.
   */
  start(onEnd: (end: TakeEnd) => void): Promise<void>;
  /**
   * The footage so far by the recorder's own count, from the start until a stop or the end.
   * The file's size is no measure of it: Android's stays flat for minutes at a time.
   */
  recordedSec(): number;
  /** Asks for the end. Only for the take that is running: on iOS any take stops the current one. */
  stop(): Promise<void>;
};

/** The live picture, for the preview and for reading signs. */
export type CameraFeed =
  | {
      kind: 'native';
      preview: CameraPreviewOutput;
      /** An output set here joins the session at its next `open`. */
      frameOutput: Writable<CameraOutput | null>;
      /** At each `open`, before the first frame. */
      opened: Listenable<CameraSetup>;
    }
  | { kind: 'stream'; stream: Observable<MediaStream | null> }
  | { kind: 'none' };

export type Camera = {
  feed: CameraFeed;
  /** The container that takes are written in, without the dot. */
  extension: string;
  /** Starts or reconfigures the camera. Never during a take; earlier takes become unusable. */
  open(config: CameraConfig): Promise<CameraSetup>;
  /** Also ends a take that is still running. */
  close(): Promise<void>;
  /** While locked, every take keeps the rotation of the first. */
  lockRotation(locked: boolean): void;
  /** Focuses on what the camera sees now, and keeps that until the next `open`. */
  holdFocus(): Promise<void>;
  /** May be called while another take runs. It creates no file yet. */
  prepare(path: string, maxSec: number): Promise<Take>;
  /** The largest still on offer, as a JPEG, without disturbing the video. */
  takePhoto(path: string): Promise<void>;
  /** The camera failed or was taken away. It must be closed and opened again. */
  lost: Listenable<unknown>;
};
