import { addClipRows, changeClip, type ClipRows, noRows, putClip } from '@/db/clip-writes';
import type { Queries } from '@/db/database';
import type { NewClip } from '@/db/schema';

export const inThousandths = (value: number): number => Math.round(value * 1000) / 1000;

/** Samples in a gap this short go to the clip before it. */
export const BRIDGED_GAP_SEC = 3;

/** The way from one trusted fix to the next, and the speed at the later one. */
export type Step = { fromSec: number; toSec: number; distanceM: number; speedMps: number };

/** What a clip had not saved yet, on its way into a transaction. */
export type UnsavedChanges = {
  /** More than the samples and running figures of a clip that is being recorded. */
  showsOnScreens: boolean;
  write(tx: Queries): Promise<void>;
  /** What was not committed becomes unsaved again. */
  settle(committed: boolean): void;
};

type Row = NewClip & Required<Pick<NewClip, 'durationSec' | 'tripSec'>>;

const ROW_KINDS = Object.keys(noRows()) as (keyof ClipRows)[];
const MOMENT_KINDS = ROW_KINDS.filter((kind) => kind !== 'track' && kind !== 'g');

/** A clip that the recorder still writes to: its row, and what has yet to reach the database. */
export class OpenClip {
  /** Of its first frame; Infinity until the camera confirms one. */
  startSec = Infinity;
  /** When its take ended, which may be well after its last frame. */
  endSec = Infinity;
  /** It holds an impact, a press of Protect or a snapshot. */
  holdsEvidence = false;
  hasUnsaved = true;

  private steps: Step[] = [];
  private unsaved = noRows();
  private changed: Partial<NewClip> = {};
  /** Its row is stored as saved or corrupt, so the driver may have deleted it since. */
  private finished = false;

  constructor(
    readonly row: Row,
    private readonly onChange: (clip: OpenClip) => void,
  ) {}

  get isRolling(): boolean {
    return this.startSec < Infinity && this.endSec === Infinity;
  }

  /** Only what is set here is ever written over, so protection given elsewhere survives. */
  set(change: Partial<NewClip>): void {
    Object.assign(this.row, change);
    Object.assign(this.changed, change);
    this.touch();
  }

  add<Kind extends keyof ClipRows>(kind: Kind, row: ClipRows[Kind][number]): void {
    (this.unsaved[kind] as (typeof row)[]).push(row);
    this.touch();
  }

  tSec(atSec: number): number {
    return inThousandths(atSec - this.startSec);
  }

  /** Whether it was still running at `atSec`, or had ended within `gapSec` on a trip that goes on. */
  reaches(atSec: number, gapSec = BRIDGED_GAP_SEC): boolean {
    const tripGoesOn = this.row.endReason === 'length' || this.row.endReason === 'interruption';
    return atSec <= this.endSec + (tripGoesOn ? gapSec : 0);
  }

  /** How much of a step's time is on this clip's video. */
  filmedSec({ fromSec, toSec }: Step): number {
    return Math.max(0, Math.min(toSec, this.lastFrameSec) - Math.max(fromSec, this.startSec));
  }

  addStep(step: Step): void {
    this.steps.push(step);
    this.count([step], this.row);
  }

  /** Call when the length has changed: the figures cover only what the video covers. */
  recount(): void {
    this.count(this.steps, {});
  }

  takeUnsaved(): UnsavedChanges {
    const { changed, unsaved, finished } = this;
    const row = { ...this.row };
    this.changed = {};
    this.unsaved = noRows();
    this.hasUnsaved = false;
    return {
      showsOnScreens:
        !this.isRolling ||
        'state' in changed ||
        'protected' in changed ||
        MOMENT_KINDS.some((kind) => unsaved[kind].length > 0),
      async write(tx) {
        // Naming the zone, which no index holds, keeps the update from being empty.
        if (!(await changeClip(tx, row.id, { utcOffsetMin: row.utcOffsetMin, ...changed }))) {
          if (finished) return;
          // It is new, or a damaged database has lost it.
          await putClip(tx, row);
        }
        await addClipRows(tx, row.id, unsaved);
      },
      settle: (committed) => {
        this.finished ||= committed && (row.state === 'saved' || row.state === 'corrupt');
        if (committed) return;
        const newer = this.unsaved;
        this.unsaved = unsaved;
        for (const kind of ROW_KINDS) for (const each of newer[kind]) this.add(kind, each);
        this.set({ ...changed, ...this.changed });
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

  private get lastFrameSec(): number {
    return this.isRolling ? Infinity : this.startSec + this.row.durationSec;
  }

  private count(steps: Step[], { distanceM = 0, maxSpeedMps = 0 }: Partial<NewClip>): void {
    for (const step of steps) {
      const { fromSec, toSec } = step;
      if (toSec > fromSec) distanceM += (step.distanceM * this.filmedSec(step)) / (toSec - fromSec);
      if (toSec >= this.startSec && toSec < this.lastFrameSec)
        maxSpeedMps = Math.max(maxSpeedMps, step.speedMps);
    }
    this.set({ distanceM, maxSpeedMps });
  }

  private touch(): void {
    if (this.hasUnsaved) return;
    this.hasUnsaved = true;
    this.onChange(this);
  }
}
