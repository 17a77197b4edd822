import type { CameraConfig, Take, TakeEnd } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';

import { type CameraKeeper, isSameConfig } from './camera-keeper';
import type { ClipLifecycle, Ending } from './clip-lifecycle';
import type { OpenClip } from './open-clip';
import type { Trip } from './trip';
import { watchProgress } from './watchdog';

const ANSWER_TIMEOUT_SEC = 10;

export type RunNeeds = Pick<Core, 'camera' | 'clock' | 'notices' | 'settings' | 'telemetry'> & {
  keeper: CameraKeeper;
  clips: ClipLifecycle;
  wantedConfig(): CameraConfig;
  /** False when there is no room to record, and none can be made. */
  makeRoom(midTrip: boolean): Promise<boolean>;
  /** The camera has confirmed a clip. */
  onClip(clip: OpenClip, maxSec: number): void;
  /** Called once, as soon as the end is decided. With `length`, a new run must go on. */
  onEnding(ending: Ending): void;
};

type Prepared = { clip: OpenClip; take: Take; maxSec: number };

type Rolling = Prepared & {
  started: Promise<void>;
  ended: Promise<{ end: TakeEnd; atSec: number }>;
  /** The take that this one's finish callback started. */
  successor?: Rolling;
};

const cameraFault = (cause: unknown): Ending => ({ reason: 'interruption', by: 'camera', cause });

/** Back-to-back clips on one camera config, until something ends them. */
export class ClipRun {
  /** Null until it is this run's turn with the camera. */
  config: CameraConfig | null = null;

  /** The first reason given; later ones change nothing. */
  private ending: Ending | null = null;
  /** The take that the camera has confirmed last. */
  private confirmed: Prepared | null = null;
  private rolling: Rolling | null = null;
  private next: Prepared | null = null;
  private preparing: Promise<void> = Promise.resolve();
  private onEndAsked = (): void => {};

  constructor(
    private readonly needs: RunNeeds,
    private readonly trip: Trip,
  ) {
    void needs.keeper.lend(() => this.run());
  }

  end(ending: Ending): void {
    if (this.ending) return;
    this.ending = ending;
    this.onEndAsked();
    this.needs.onEnding(ending);
  }

  /** Resolves, and never rejects, when no take is running any more. Saving may still go on. */
  private async run(): Promise<void> {
    const { clips, clock, keeper, makeRoom, settings, wantedConfig } = this.needs;
    const unsubscribe = settings.subscribe(() => this.prepareNext());
    try {
      if (!this.ending && !(await makeRoom(this.trip.zeroUptimeSec !== null)))
        this.end({ reason: 'storage' });
      if (!this.ending) await keeper.open((this.config = wantedConfig()));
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
    const ending = this.ending ?? { reason: 'length' };
    this.end(ending);
    unsubscribe();
    await this.preparing;
    if (this.next) clips.end(this.trip, this.next.clip, ending, clock.nowSec());
    // Closing and opening again is what revives a frozen camera.
    if (ending.reason === 'interruption' && ending.cause) await keeper.close();
  }

  private wantedSec(): number {
    return this.needs.settings.get().clipMinutes * 60;
  }

  private async prepare(startsInSec: number): Promise<Prepared> {
    const { camera, clock, keeper, clips } = this.needs;
    const setup = keeper.setup.get();
    if (!setup || !this.config) throw new Error('the camera has closed');
    const maxSec = this.wantedSec();
    const clip = await clips.plan(
      this.trip,
      { ...setup, resolution: this.config.resolution },
      startsInSec,
    );
    try {
      return { clip, maxSec, take: await this.inTime(camera.prepare(clip.row.filePath, maxSec)) };
    } catch (error) {
      clips.end(this.trip, clip, cameraFault(error), clock.nowSec());
      throw error;
    }
  }

  /** Keeps the next take ready. Without one, the split takes the slower way of a new run. */
  private prepareNext(): void {
    const { clock, clips, notices } = this.needs;
    const refresh = async (): Promise<void> => {
      const { confirmed, next } = this;
      if (this.ending || !confirmed || next?.maxSec === this.wantedSec()) return;
      this.next = null;
      if (next) clips.end(this.trip, next.clip, { reason: 'length' }, clock.nowSec());
      this.next = await this.prepare(confirmed.clip.startSec + confirmed.maxSec - clock.nowSec());
    };
    this.preparing = this.preparing
      .then(refresh)
      .catch(notices.failure('The next clip could not be prepared'));
  }

  /** Runs inside the camera's finish callback, where every millisecond widens the gap. */
  private startNext(): Rolling | null {
    const { config, next, needs } = this;
    if (!next || !config || this.ending || next.maxSec !== this.wantedSec()) return null;
    if (this.rolling && !isSameConfig(config, needs.wantedConfig())) return null;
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
    const { clock, makeRoom, keeper, clips, onClip, telemetry } = this.needs;
    let result: Awaited<Rolling['ended']> | null = null;
    try {
      // A stop must wait for the start, or the camera can hang. A take may end without one.
      const began = await this.inTime(
        Promise.race([rolling.started.then(() => true), rolling.ended.then(() => false)]),
      );
      if (began) {
        clips.begin(this.trip, rolling.clip, clock.nowSec() - rolling.take.recordedSec());
        this.confirmed = rolling;
        onClip(rolling.clip, rolling.maxSec);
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
      this.end((await makeRoom(true)) ? cameraFault(end.error) : { reason: 'storage' });
    } else if (end?.kind === 'stopped')
      this.end(cameraFault(new Error('the camera was taken away')));
    const ending = rolling.successor ? null : this.ending;
    if (ending) telemetry.flush();
    clips.end(
      this.trip,
      rolling.clip,
      ending ?? { reason: 'length' },
      result?.atSec ?? clock.nowSec(),
    );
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
