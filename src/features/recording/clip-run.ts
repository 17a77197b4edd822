import type { CameraConfig, Take, TakeEnd } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';

import { type CameraKeeper, isSameConfig } from './camera-keeper';
import type { ClipLife, Ending, Trip } from './clip-life';
import type { ClipLog } from './clip-log';
import { watchProgress } from './watchdog';

const ANSWER_TIMEOUT_SEC = 10;

export type RunNeeds = Pick<Core, 'camera' | 'clock' | 'notices' | 'settings' | 'telemetry'> & {
  keeper: CameraKeeper;
  life: ClipLife;
  wantedConfig(): CameraConfig;
  hasRoom(): Promise<boolean>;
  onClip(): void;
  /** Called as soon as the end is decided, before the camera has answered. */
  onEnding(ending: Ending): void;
};

type Prepared = { log: ClipLog; take: Take; maxSec: number };

type Rolling = Prepared & {
  started: Promise<void>;
  ended: Promise<{ end: TakeEnd; atSec: number }>;
  /** The take that this one's finish callback started. */
  successor?: Rolling;
};

const cameraFault = (cause: unknown): Ending => ({ reason: 'interruption', by: 'camera', cause });

/** Back-to-back clips on one camera config, until something ends them. */
export class ClipRun {
  /** The clip that the camera has confirmed last. */
  clip: Prepared | null = null;
  /** The first reason given; later ones change nothing. */
  ending: Ending | null = null;
  /** Resolves, and never rejects, when no take is running any more. Saving may still go on. */
  readonly done: Promise<Ending>;
  readonly config: CameraConfig;

  private rolling: Rolling | null = null;
  private next: Prepared | null = null;
  private preparing: Promise<void> = Promise.resolve();
  private onEndAsked = (): void => {};

  constructor(
    private readonly needs: RunNeeds,
    private readonly trip: Trip,
  ) {
    this.config = needs.wantedConfig();
    this.done = this.run();
  }

  end(ending: Ending): void {
    if (this.ending) return;
    this.ending = ending;
    this.onEndAsked();
    this.needs.onEnding(ending);
  }

  private async run(): Promise<Ending> {
    const { clock, hasRoom, keeper, life, settings } = this.needs;
    const unsubscribe = settings.subscribe(() => this.prepareNext());
    try {
      if (!(await hasRoom())) this.end({ reason: 'storage' });
      if (!this.ending) await keeper.open(this.config);
      if (!this.ending) this.next = await this.prepare(0);
      for (
        this.rolling = this.startNext();
        this.rolling;
        this.rolling = this.rolling.successor ?? null
      ) {
        await this.record(this.rolling);
      }
    } catch (error) {
      this.end(cameraFault(error));
    }
    const ending = (this.ending ??= { reason: 'length' });
    unsubscribe();
    await this.preparing;
    if (this.next) life.end(this.next.log, ending, clock.nowSec());
    return ending;
  }

  private wantedSec(): number {
    return this.needs.settings.get().clipMinutes * 60;
  }

  private async prepare(startsInSec: number): Promise<Prepared> {
    const { camera, clock, keeper, life } = this.needs;
    const setup = keeper.setup.get();
    if (!setup) throw new Error('the camera has closed');
    const maxSec = this.wantedSec();
    const log = await life.plan(
      this.trip,
      { ...setup, resolution: this.config.resolution },
      startsInSec,
    );
    try {
      return { log, maxSec, take: await this.inTime(camera.prepare(log.row.filePath, maxSec)) };
    } catch (error) {
      life.end(log, cameraFault(error), clock.nowSec());
      throw error;
    }
  }

  /** Keeps the next take ready. Without one, the split takes the slower way of a new run. */
  private prepareNext(): void {
    const { clock, life, notices } = this.needs;
    const refresh = async (): Promise<void> => {
      const { clip, next } = this;
      if (this.ending || !clip || next?.maxSec === this.wantedSec()) return;
      this.next = null;
      if (next) life.end(next.log, { reason: 'length' }, clock.nowSec());
      this.next = await this.prepare(clip.log.startSec + clip.maxSec - clock.nowSec());
    };
    this.preparing = this.preparing
      .then(refresh)
      .catch(notices.failure('The next clip could not be prepared'));
  }

  /** Runs inside the camera's finish callback, where every millisecond widens the gap. */
  private startNext(): Rolling | null {
    const { next, needs } = this;
    if (!next || this.ending || next.maxSec !== this.wantedSec()) return null;
    if (this.rolling && !isSameConfig(this.config, needs.wantedConfig())) return null;
    this.next = null;

    let heard = false;
    let resolve: (result: Awaited<Rolling['ended']>) => void;
    const rolling: Rolling = {
      ...next,
      ended: new Promise((settle) => (resolve = settle)),
      started: next.take.start((end) => {
        if (heard) return;
        heard = true;
        const atSec = needs.clock.nowSec();
        if (end.kind === 'length' && this.rolling === rolling)
          rolling.successor = this.startNext() ?? undefined;
        resolve({ end, atSec });
      }),
    };
    return rolling;
  }

  private async record(rolling: Rolling): Promise<void> {
    const { clock, hasRoom, keeper, life, onClip, telemetry } = this.needs;
    let result: Awaited<Rolling['ended']> | null = null;
    try {
      // A stop must wait for the start, or the camera can hang. A take may end without one.
      const began = await this.inTime(
        Promise.race([rolling.started.then(() => true), rolling.ended.then(() => false)]),
      );
      if (began) {
        life.begin(this.trip, rolling.log, clock.nowSec() - rolling.take.recordedSec());
        this.clip = rolling;
        onClip();
        this.prepareNext();
      }
      result = await this.untilEnded(rolling);
    } catch (error) {
      this.end(cameraFault(error));
      // Whether the take still runs is unknown; closing the camera ends it.
      await keeper.close();
    }

    const end = result?.end;
    if (end?.kind === 'failed') {
      // A camera that runs out of disk reports an error like any other.
      this.end((await hasRoom()) ? cameraFault(end.error) : { reason: 'storage' });
    } else if (end?.kind === 'stopped')
      this.end(cameraFault(new Error('the camera was taken away')));
    const ending = rolling.successor ? null : this.ending;
    if (ending) telemetry.flush();
    life.end(rolling.log, ending ?? { reason: 'length' }, result?.atSec ?? clock.nowSec());
  }

  private async untilEnded({ take, ended }: Rolling): Rolling['ended'] {
    const stopWatching = watchProgress(this.needs.clock, take, (cause) =>
      this.end({ reason: 'interruption', by: 'stall', cause }),
    );
    const asked = new Promise<null>((resolve) => {
      this.onEndAsked = () => resolve(null);
      if (this.ending) resolve(null);
    });
    const result = await Promise.race([ended, asked]);
    stopWatching();
    if (result) return result;
    // Android refuses a stop when the take has just ended by itself; the end is what counts.
    let refusal: unknown;
    take.stop().catch((error) => (refusal = error));
    return this.inTime(ended).catch((timeout) => Promise.reject(refusal ?? timeout));
  }

  private inTime<T>(work: Promise<T>): Promise<T> {
    return within(this.needs.clock, ANSWER_TIMEOUT_SEC, 'the camera does not answer', work);
  }
}
