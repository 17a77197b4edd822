import { addClipRows, changeClip, type ClipRows, noRows, putClip } from '@/db/clip-writes';
import type { Queries } from '@/db/database';
import type { NewClip } from '@/db/schema';

export const inThousandths = (value: number): number => Math.round(value * 1000) / 1000;

/** Samples in a gap this short go to the clip before it, and the way driven to the clip after. */
const BRIDGED_GAP_SEC = 3;

/** A clip while it is being recorded: its row, and what of it has yet to reach the database. */
export class ClipLog {
  startSec = Infinity;
  endSec = Infinity;

  /** The start of the first clip that leads up to this one without a break. */
  unbrokenSinceSec = Infinity;
  /** The trip's next clip, once it has begun. */
  follower: ClipLog | null = null;
  unsaved: ClipRows = noRows();
  private changed: Partial<NewClip> = {};
  private stored = false;

  constructor(readonly row: NewClip) {}

  /** Only what is set here is ever written over, so protection given elsewhere survives. */
  set(change: Partial<NewClip>): void {
    Object.assign(this.row, change);
    Object.assign(this.changed, change);
  }

  tSec(atSec: number): number {
    return inThousandths(atSec - this.startSec);
  }

  /** Whether the clip was still running at `atSec`, or had ended within `gapSec` on a trip that goes on. */
  reaches(atSec: number, gapSec = BRIDGED_GAP_SEC): boolean {
    const tripGoesOn = this.row.endReason === 'length' || this.row.endReason === 'interruption';
    return atSec <= this.endSec + (tripGoesOn ? gapSec : 0);
  }

  get isDirty(): boolean {
    return (
      !this.stored ||
      Object.keys(this.changed).length > 0 ||
      Object.values(this.unsaved).some((rows) => rows.length > 0)
    );
  }

  /** Takes all that is unsaved. Call `settle` once it is known whether the write was committed. */
  take(): { write(tx: Queries): Promise<void>; settle(committed: boolean): void; isNews: boolean } {
    const { changed, unsaved, stored } = this;
    const row = { ...this.row };
    this.changed = {};
    this.unsaved = noRows();
    return {
      isNews:
        'state' in changed ||
        'protected' in changed ||
        unsaved.gEvents.length + unsaved.snapshots.length + unsaved.speedLimits.length > 0,
      async write(tx) {
        // The trip never changes; naming it keeps the update from being empty.
        if (!stored) await putClip(tx, row);
        else if (!(await changeClip(tx, row.id, { tripId: row.tripId, ...changed }))) return;
        await addClipRows(tx, row.id, unsaved);
      },
      settle: (committed) => {
        this.stored ||= committed;
        if (committed) return;
        const newer = this.unsaved;
        this.changed = { ...changed, ...this.changed };
        this.unsaved = {
          track: [...unsaved.track, ...newer.track],
          g: [...unsaved.g, ...newer.g],
          gEvents: [...unsaved.gEvents, ...newer.gEvents],
          speedLimits: [...unsaved.speedLimits, ...newer.speedLimits],
          snapshots: [...unsaved.snapshots, ...newer.snapshots],
        };
      },
    };
  }

  /** Gives up the unsaved samples from before `atSec`, and says whether there were any. */
  dropSamplesBefore(atSec: number): boolean {
    const { track, g } = this.unsaved;
    const isKept = ([tSec]: [number, ...unknown[]]): boolean => this.startSec + tSec >= atSec;
    this.unsaved = { ...this.unsaved, track: track.filter(isKept), g: g.filter(isKept) };
    return this.unsaved.track.length + this.unsaved.g.length < track.length + g.length;
  }
}
