import type { CameraConfig, CameraSetup } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';
import { createHolds } from '@/utils/holds';
import { createObservable, type Observable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

const OPEN_TIMEOUT_SEC = 15;

export type CameraKeeper = {
  setup: Observable<CameraSetup | null>;
  /** Does nothing when the camera already runs with this config. */
  open(config: CameraConfig): Promise<CameraSetup>;
  /** Never rejects. */
  close(): Promise<void>;
  /** Gives `work` the camera to itself, once those who asked before have given it back. */
  lend<T>(work: () => Promise<T>): Promise<T>;
  lent: Observable<boolean>;
  whenReturned(): Promise<void>;
};

export function isSameConfig(one: CameraConfig, other: CameraConfig): boolean {
  return (
    one.resolution === other.resolution &&
    one.audio === other.audio &&
    one.stabilization === other.stabilization
  );
}

/** Opens and closes the camera one step at a time, for the preview and for recording alike. */
export function createCameraKeeper({
  camera,
  clock,
  notices,
  sound,
  system,
}: Pick<Core, 'camera' | 'clock' | 'notices' | 'sound' | 'system'>): CameraKeeper {
  const queue = createSerialQueue();
  const turns = createSerialQueue();
  const loans = createHolds();
  const setup = createObservable<CameraSetup | null>(null);
  /** Set from the first try to open until the close, as a failed open may leave the camera on. */
  let asked: CameraConfig | null = null;
  const inTime = <T>(work: Promise<T>): Promise<T> =>
    within(clock, OPEN_TIMEOUT_SEC, 'the camera does not answer', work);

  return {
    setup,
    lent: loans.held,
    lend: (work) => turns(work).finally(loans.take()),
    whenReturned: () => turns(async () => {}),
    open: (config) =>
      queue(async () => {
        const running = setup.get();
        if (running && asked && isSameConfig(asked, config)) return running;
        asked = config;
        setup.set(null);
        // On iOS a call holds the audio session. Android's mode is set at launch, and lasts.
        if (!system.inCall.get()) {
          await sound
            .prepare({ microphone: config.audio })
            .catch(notices.failure('Sound could not be set up'));
        }
        const opened = await inTime(camera.open(config));
        setup.set(opened);
        return opened;
      }),
    close: () =>
      queue(async () => {
        if (!asked) return;
        asked = null;
        setup.set(null);
        await inTime(camera.close()).catch(notices.failure('The camera did not close'));
      }),
  };
}
