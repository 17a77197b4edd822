import { addClipRows, changeClip, type ClipRows, noRows, putClip } from '@/db/clip-writes';
import type { Queries } from '@/db/database';
import type { NewClip } from '@/db/schema';

/** A clip while it is being recorded: its row, and what of it has yet to reach the database. */
export class ClipLog {
  startSec = Infinity;
  endSec = Infinity;
  /** Samples up to this moment are the clip's own. */
  acceptsUntilSec = Infinity;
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

  /** In whole milliseconds. */
  tSec(atSec: number): number {
    return Math.round((atSec - this.startSec) * 1000) / 1000;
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
