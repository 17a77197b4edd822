import type { Interruption, SpeedLimitEvent } from '@/db/schema';
import type { CameraSetup } from '@/device/camera/camera.types';
import type { Cancel, Observable } from '@/utils/observable';

/** Follows the camera, not the button: `recording` only after a confirmed start. */
export type RecordingStatus =
  /** `stoppedAtSec` is when the driver ended the last trip; null if anything else ended it. */
  | { kind: 'idle'; stoppedAtSec: number | null }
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
  /** Protects every clip within 60 s of now. */
  protect(): Promise<void>;
  snapshot(): Promise<void>;
  /** Stored in the clip that holds `atSec`. Each with `exceeded` adds one to its `speedingCount`. */
  noteSpeedLimit(
    event: Pick<SpeedLimitEvent, 'limitKmh' | 'confidence' | 'exceeded'> & { atSec: number },
  ): void;
};
