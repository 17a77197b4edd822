import type { ClipRun } from './clip-run';
import type { Pause } from './pause';
import type { RecordingStatus } from './recording.types';
import type { Trip } from './trip';

/** Recording for this long shows that the camera works again. */
const HEALTHY_SEC = 30;

/** `faults` counts the camera's failures in a row. */
type OnTrip = { trip: Trip; faults: number };

/** All of the recorder's state. `docs/development/recorder.md` draws the ways between them. */
export type TripPhase =
  | { kind: 'idle' }
  /** `after` is the pause that this run ends by itself, if it does. */
  | ({ kind: 'starting'; run: ClipRun; after: Pause | null } & OnTrip)
  | ({
      kind: 'recording';
      run: ClipRun;
      /** When the run's first clip began. */
      sinceSec: number;
      clip: { clipId: string; clipStartSec: number; clipEndSec: number; recordedSec: number };
    } & OnTrip)
  | ({ kind: 'interrupted'; pause: Pause; recordedSec: number } & OnTrip)
  | { kind: 'stopping' };

export function statusOf(phase: TripPhase): RecordingStatus {
  switch (phase.kind) {
    case 'recording':
      return { kind: phase.kind, ...phase.clip };
    case 'interrupted': {
      const { kind, pause, recordedSec } = phase;
      return { kind, by: pause.by, resuming: pause.resuming, recordedSec };
    }
    default:
      return { kind: phase.kind };
  }
}

export function faultsOf(phase: TripPhase, nowSec: number): number {
  if (phase.kind === 'recording' && nowSec - phase.sinceSec >= HEALTHY_SEC) return 0;
  return 'faults' in phase ? phase.faults : 0;
}

export function isOnTrip({ kind }: RecordingStatus): boolean {
  return kind !== 'idle' && kind !== 'stopping';
}

/** A clip is being written, or one may begin by itself. */
export function isBusy(status: RecordingStatus): boolean {
  return status.kind === 'interrupted' ? status.resuming : status.kind !== 'idle';
}
