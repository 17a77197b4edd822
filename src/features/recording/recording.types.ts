import type { Interruption, SpeedLimitEvent } from '@/db/schema';
import type { CameraSetup } from '@/device/camera/camera.types';
import type { RawFix } from '@/device/sensors/location.types';
import type { Cancel, Observable } from '@/utils/observable';

/** Follows the camera, not the button: `recording` only after a confirmed start. */
export type RecordingStatus =
  | { kind: 'idle' }
  | { kind: 'starting' }
  /** `recordedSec` is the trip's footage before this clip, without its breaks. */
  | {
      kind: 'recording';
      clipId: string;
      clipStartSec: number;
      clipEndSec: number;
      recordedSec: number;
    }
  | { kind: 'stopping' }
  /** The trip waits. With `resuming` it goes on by itself; otherwise the driver must resume it. */
  | { kind: 'interrupted'; by: Interruption; resuming: boolean; recordedSec: number };

/** Commands never reject: a failure becomes a status and a notice. */
export type Recording = {
  status: Observable<RecordingStatus>;
  /** True while a clip is being written or one may begin by itself. */
  busy: Observable<boolean>;
  /** Null while the camera is closed. */
  cameraSetup: Observable<CameraSetup | null>;
  /** Keeps the camera open for the preview while nothing is recorded. */
  holdPreview(): Cancel;
  /** Begins a trip, or resumes an interrupted one. `status` tells when the camera is rolling. */
  start(): Promise<void>;
  /** Resolves once the last clip is saved. */
  stop(): Promise<void>;
  /** Takes up, as auto-resume says, a trip that a kill cut off. For the app's launch. */
  takeUpTrip(): Promise<void>;
  /** Hands `work` the closed camera, to close again after use. A start waits until it settles. */
  borrowCamera<T>(work: () => Promise<T>): Promise<T>;
  /** Marks this moment, and protects the clips around it as an impact does. */
  protect(): Promise<void>;
  snapshot(): Promise<void>;
  /** Has an impact's notice say where it happened. `nameOf` never rejects, and is null where unsure. */
  namePlacesWith(nameOf: (position: RawFix) => Promise<string | null>): void;
  /** Stored in the clip that holds `atSec`. Each with `exceeded` adds one to its `speedingCount`. */
  noteSpeedLimit(
    event: Pick<SpeedLimitEvent, 'limitKmh' | 'confidence' | 'exceeded'> & { atSec: number },
  ): void;
};
