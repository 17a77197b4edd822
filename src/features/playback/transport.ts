import { FRAMES_PER_SEC } from '@/constants/video';
import type { OpenPlayer, Player, PlayerEvent } from '@/device/player/player.types';
import { frameAt } from '@/features/timeline/clip-time';
import type { Clock } from '@/utils/clock';
import { createToggle } from '@/utils/holds';
import { clamp } from '@/utils/numbers';
import {
  type Cancel,
  createEmitter,
  createObservable,
  type Listenable,
  type Observable,
} from '@/utils/observable';

export const RATES = [0.25, 0.5, 1, 2, 4];
export const SKIP_SEC = 10;

/** A seek cancels the one before it, so seeking with every touch would freeze the picture. */
const SCRUB_SEEK_SEC = 0.08;
/** A phone's player reports its old time until a seek has landed. */
const LANDING_SEC = 2;
const LANDED_WITHIN_SEC = 0.5;
/** A player that stays still this long was paused by the system: by a call, or unplugged headphones. */
const HALTED_SEC = 0.5;
/** Just inside a frame, as Android rounds a seek down to the millisecond. */
const INTO_FRAME_SEC = 0.002;

type TransportNeeds = {
  durationSec: number;
  clock: Clock;
  openPlayer: OpenPlayer;
  /** Calls `run` before each display frame. */
  eachFrame(run: () => void): Cancel;
};

/** The one playhead of Clip detail. Seeking also works while no video is open. */
export type Transport = {
  durationSec: number;
  timeSec: Observable<number>;
  /** What the driver wants: it stays true while the player buffers or the driver scrubs. */
  playing: Observable<boolean>;
  player: Observable<Player | null>;
  /** Why the open video does not play. */
  failure: Observable<string | null>;
  /** Playing reached the end. A seek to the end does not count. */
  finished: Listenable<void>;
  open(uri: string): Cancel;
  play(): void;
  pause(): void;
  setRate(rate: number): void;
  seek(tSec: number): void;
  skip(sec: number): void;
  /** Pauses, and moves by whole frames. */
  step(frames: number): void;
  /** Playing rests from the first call until `endScrub`. */
  scrub(tSec: number): void;
  endScrub(): void;
};

export function createTransport(needs: TransportNeeds): Transport {
  const { durationSec, clock } = needs;
  const timeSec = createObservable(0);
  const playing = createObservable(false);
  const player = createObservable<Player | null>(null);
  const failure = createObservable<string | null>(null);
  const finished = createEmitter();
  let rate = 1;
  /** The player once it has loaded. Until then commands only change the state above. */
  let loaded: Player | null = null;
  let buffering = false;
  let landing: { tSec: number; untilSec: number } | null = null;
  let stopScrubSeeks: Cancel | null = null;
  let cancelHaltCheck: Cancel | null = null;
  let soughtSec = 0;

  const clamped = (tSec: number): number => clamp(tSec, 0, durationSec);
  const isAtEnd = (): boolean => timeSec.get() >= durationSec - 1 / FRAMES_PER_SEC;
  const isRunning = (): boolean => loaded !== null && playing.get() && !stopScrubSeeks;

  function readPlayer(): void {
    if (!loaded) return;
    const tSec = loaded.timeSec();
    const isStale =
      landing &&
      clock.nowSec() < landing.untilSec &&
      Math.abs(tSec - landing.tSec) > LANDED_WITHIN_SEC;
    if (isStale) return;
    landing = null;
    timeSec.set(clamped(tSec));
  }

  const setRunning = createToggle(() => {
    cancelHaltCheck?.();
    loaded?.play(rate);
    const stopFrames = needs.eachFrame(readPlayer);
    return () => {
      stopFrames();
      loaded?.pause();
    };
  });

  function applyIntent(): void {
    setRunning(isRunning());
  }

  function seekPlayer(): void {
    soughtSec = timeSec.get();
    landing = { tSec: soughtSec, untilSec: clock.nowSec() + LANDING_SEC };
    loaded?.seek(soughtSec);
  }

  function seek(tSec: number): void {
    timeSec.set(clamped(tSec));
    seekPlayer();
  }

  function pause(): void {
    const wasRunning = isRunning();
    playing.set(false);
    applyIntent();
    if (wasRunning) readPlayer();
  }

  function finish(): void {
    pause();
    timeSec.set(durationSec);
    finished.emit();
  }

  function onEvent(event: PlayerEvent): void {
    switch (event.kind) {
      case 'ready':
        buffering = false;
        // iOS may fail a video in the background, and loads it again on the return.
        if (loaded && failure.get() === null) return;
        failure.set(null);
        loaded = player.get();
        if (timeSec.get() > 0) seekPlayer();
        return applyIntent();
      case 'buffering':
        buffering = true;
        return;
      case 'halted':
        cancelHaltCheck?.();
        cancelHaltCheck = clock.after(HALTED_SEC, () => {
          if (isRunning() && !buffering && !loaded?.isPlaying()) pause();
        });
        return;
      case 'ended':
        if (isRunning()) finish();
        return;
      case 'failed':
        failure.set(event.message);
        return pause();
    }
  }

  return {
    durationSec,
    timeSec,
    playing,
    player,
    failure,
    finished,
    pause,
    seek,
    skip: (sec) => seek(timeSec.get() + sec),

    open(uri) {
      const opened = needs.openPlayer(uri, onEvent);
      failure.set(null);
      player.set(opened);
      return () => {
        // The player itself is not paused: on iOS that takes the audio session again.
        loaded = null;
        cancelHaltCheck?.();
        stopScrubSeeks?.();
        stopScrubSeeks = null;
        pause();
        player.set(null);
        opened.release();
      };
    },

    play() {
      if (isAtEnd()) seek(0);
      playing.set(true);
      applyIntent();
    },

    setRate(chosen) {
      rate = chosen;
      if (isRunning()) loaded?.play(rate);
    },

    step(frames) {
      pause();
      const frame = frameAt(timeSec.get()) + frames;
      seek(frame > 0 ? frame / FRAMES_PER_SEC + INTO_FRAME_SEC : 0);
    },

    scrub(tSec) {
      if (stopScrubSeeks) return timeSec.set(clamped(tSec));
      stopScrubSeeks = clock.every(SCRUB_SEEK_SEC, () => {
        if (soughtSec !== timeSec.get()) seekPlayer();
      });
      applyIntent();
      loaded?.setScrubbing(true);
      seek(tSec);
    },

    endScrub() {
      if (!stopScrubSeeks) return;
      stopScrubSeeks();
      stopScrubSeeks = null;
      loaded?.setScrubbing(false);
      // Always: while it scrubs, iOS drops a seek to the time that it last scrubbed to.
      seekPlayer();
      // A browser's player would start again from the beginning.
      if (isAtEnd()) playing.set(false);
      applyIntent();
    },
  };
}
