import type { CameraConfig, CameraSetup, Take, TakeEnd } from '@/device/camera/camera.types';
import type { Core } from '@/features/core';
import { within } from '@/utils/clock';
import { PlainError } from '@/utils/errors';

import { attempt, type Outcome } from './outcome';

export const TAKE_SEC = 15;
const SNAPSHOT_AT_SEC = 5;
const ANSWER_SEC = 15;
const TAKEN_AWAY = 'The camera was taken away. Try again.';

export type TestTake = { path: string; startSec: number };

export type TestFootage = {
  setup: CameraSetup;
  takes: [TestTake, TestTake];
  /** Null where the camera gives no stills beside the video. */
  snapshot: Outcome<{ path: string; tookSec: number }> | null;
};

type Order = {
  config: CameraConfig;
  folder: string;
  signal: AbortSignal;
  onRolling(startSec: number): void;
};

type Rolling = {
  take: Take;
  started: Promise<number>;
  ended: Promise<TakeEnd['kind']>;
  over: boolean;
};

/**
 * Records two takes back to back, as a trip does at a split, with a snapshot in the first. It is
 * given the closed camera, and leaves it closed with no file still being written.
 */
export async function recordTestTakes(
  { camera, clock, sound }: Pick<Core, 'camera' | 'clock' | 'sound'>,
  { config, folder, signal, onRolling }: Order,
): Promise<TestFootage> {
  const inTime = <T>(work: Promise<T>, extraSec = 0): Promise<T> =>
    within(clock, ANSWER_SEC + extraSec, 'the camera does not answer', work);

  let breakOff: (cause: unknown) => void = () => {};
  const brokenOff = new Promise<unknown>((resolve) => (breakOff = resolve));
  const unlessBrokenOff = <T>(work: Promise<T>): Promise<T> =>
    Promise.race([work, brokenOff.then((cause) => Promise.reject(cause))]);
  signal.addEventListener('abort', () => breakOff(new Error('the test was stopped')));
  const stopListening = camera.lost.subscribe((cause) =>
    breakOff(new PlainError(TAKEN_AWAY, { cause })),
  );

  const rolled: Rolling[] = [];
  let closing = false;

  function roll(take: Take, next?: Take): void {
    let onEnd: (kind: TakeEnd['kind']) => void;
    const rolling: Rolling = {
      take,
      over: false,
      ended: new Promise((resolve) => (onEnd = resolve)),
      started: take
        .start((end) => {
          if (rolling.over) return;
          rolling.over = true;
          if (end.kind === 'failed') breakOff(end.error);
          else if (end.kind === 'stopped') breakOff(new PlainError(TAKEN_AWAY));
          else if (next && !closing) roll(next);
          onEnd(end.kind);
        })
        .then(() => clock.nowSec() - take.recordedSec()),
    };
    rolled.push(rolling);
  }

  async function runOut({ ended }: Rolling): Promise<void> {
    if ((await unlessBrokenOff(inTime(ended, TAKE_SEC))) !== 'length') throw await brokenOff;
  }

  async function takeSnapshot(): Promise<{ path: string; tookSec: number }> {
    const path = `${folder}/snapshot.jpg`;
    const askedSec = clock.nowSec();
    await inTime(camera.takePhoto(path));
    return { path, tookSec: clock.nowSec() - askedSec };
  }

  /** A stop must wait for the start, or the camera can hang. */
  async function stop({ take, started, ended }: Rolling): Promise<void> {
    await inTime(Promise.race([started.then(take.stop), ended]));
    await inTime(ended);
  }

  try {
    await sound.prepare({ microphone: config.audio });
    const setup = await inTime(camera.open(config));
    const paths = ['first', 'second'].map((name) => `${folder}/${name}.${camera.extension}`);
    const [first, second] = await inTime(
      Promise.all(paths.map((path) => camera.prepare(path, TAKE_SEC))),
    );
    if (signal.aborted) throw new Error('the test was stopped');

    roll(first, second);
    const firstSec = await unlessBrokenOff(inTime(rolled[0].started));
    onRolling(firstSec);
    await unlessBrokenOff(new Promise<void>((resolve) => clock.after(SNAPSHOT_AT_SEC, resolve)));
    const snapshot = setup.photos ? attempt(takeSnapshot) : null;
    await runOut(rolled[0]);
    const secondSec = await unlessBrokenOff(inTime(rolled[1].started));
    await runOut(rolled[1]);
    return {
      setup,
      takes: [
        { path: paths[0], startSec: firstSec },
        { path: paths[1], startSec: secondSec },
      ],
      snapshot: await snapshot,
    };
  } finally {
    closing = true;
    stopListening();
    // Only a test that has failed already has a take to stop, and closing ends one that will not.
    await Promise.allSettled(rolled.filter(({ over }) => !over).map(stop));
    await inTime(camera.close());
  }
}
