import { FRAMES_PER_SEC } from '@/constants/video';
import type { OpenPlayer, Player, PlayerEvent } from '@/device/player/player.types';
import { frameAt } from '@/features/timeline/clip-time';
import type { Clock } from '@/utils/clock';
import type { Cancel } from '@/utils/observable';

/** A phone's player reports its old time until a seek has landed. */
const LANDING_SEC = 2;
const LANDED_WITHIN_SEC = 0.5;
/** The time runs on by itself for this long after a report, and then waits for the next. */
const COASTING_SEC = 0.3;
/** A player that stays still this long was paused by the system: by a call, or unplugged headphones. */
const HALTED_SEC = 0.5;
/** One that plays this long unasked was started by a button outside the app. */
const STARTED_SEC = 0.1;
/** A rate is rounded up, so that no step skips a frame; but 30.01 is 30. */
const RATE_SLACK = 0.05;

export type VideoListeners = {
  /** Null when it has loaded, or has loaded again after failing. */
  onStatus(failure: string | null): void;
  /** The system or a button outside the app started or stopped it. */
  onPlaying(playing: boolean): void;
  /** Its frame rate became known, or a button outside the app moved it while it was paused. */
  onMoved(tSec: number | null): void;
  onEnded(): void;
};

/** One clip's player. It takes commands before it has loaded, and carries them out then. */
export type ClipVideo = {
  player: Player;
  framesPerSec(): number;
  /** Costs nothing, so it can be asked with each display frame. */
  timeSec(): number;
  seek(tSec: number): void;
  /** Null pauses. */
  setRate(rate: number | null): void;
  setScrubbing(on: boolean): void;
  close(): void;
};

export function openClipVideo(
  { clock, openPlayer }: { clock: Clock; openPlayer: OpenPlayer },
  uri: string,
  listeners: VideoListeners,
): ClipVideo {
  let status: 'loading' | 'loaded' | 'failed' = 'loading';
  let buffering = false;
  let framesPerSec = FRAMES_PER_SEC;
  let rate: number | null = null;
  /** The last time that is known, and since when it has been running on, if it has. */
  let known: { tSec: number; sinceSec: number | null } = { tSec: 0, sinceSec: null };
  let shownSec = 0;
  let landingUntilSec: number | null = null;
  let cancelCheck: Cancel | null = null;
  const player = openPlayer(uri, onEvent);

  const landingSpanSec = (): number => LANDED_WITHIN_SEC * Math.max(1, rate ?? 1);

  function timeSec(): number {
    if (rate === null || known.sinceSec === null) return shownSec;
    const ranSec = Math.min(
      (clock.nowSec() - known.sinceSec) * rate,
      COASTING_SEC * Math.max(1, rate),
    );
    // Reports come a little late, and by a varying amount, which must not make the time jitter.
    return (shownSec = Math.max(shownSec, known.tSec + ranSec));
  }

  function restAt(tSec: number): void {
    known = { tSec, sinceSec: null };
    shownSec = tSec;
  }

  function seek(tSec: number): void {
    restAt(tSec);
    if (status !== 'loaded') return;
    landingUntilSec = clock.nowSec() + LANDING_SEC;
    player.seek(frameAt(tSec, framesPerSec) / framesPerSec, 1 / framesPerSec);
  }

  function onTime(tSec: number): void {
    const isNear = Math.abs(tSec - timeSec()) <= landingSpanSec();
    if (landingUntilSec !== null && !isNear && (rate === null || clock.nowSec() < landingUntilSec))
      return;
    landingUntilSec = null;
    if (!isNear) restAt(tSec);
    if (rate !== null)
      known = { tSec, sinceSec: !buffering && player.isPlaying() ? clock.nowSec() : null };
    else if (!isNear) listeners.onMoved(tSec);
  }

  /** Its events may tell of our own earlier commands, so its state is looked at a little later. */
  function checkAfter(sec: number): void {
    cancelCheck?.();
    cancelCheck = clock.after(sec, () => {
      const isPlaying = player.isPlaying();
      if (!buffering && isPlaying !== (rate !== null)) listeners.onPlaying(isPlaying);
    });
  }

  function onEvent(event: PlayerEvent): void {
    switch (event.kind) {
      case 'ready':
        buffering = false;
        // iOS may fail a video in the background, and loads it again on the return.
        if (status === 'loaded') return;
        status = 'loaded';
        if (shownSec > 0) seek(shownSec);
        if (rate !== null) player.play(rate);
        return listeners.onStatus(null);
      case 'frameRate':
        framesPerSec = Math.max(1, Math.ceil(event.framesPerSec - RATE_SLACK));
        if (framesPerSec === FRAMES_PER_SEC) return;
        if (rate === null && shownSec > 0) seek(shownSec);
        return listeners.onMoved(null);
      case 'time':
        if (status === 'loaded') onTime(event.tSec);
        return;
      case 'started':
        if (rate === null) checkAfter(STARTED_SEC);
        else if (landingUntilSec === null) known = { tSec: timeSec(), sinceSec: clock.nowSec() };
        return;
      case 'buffering':
        buffering = true;
        return restAt(timeSec());
      case 'halted':
        restAt(timeSec());
        return checkAfter(HALTED_SEC);
      case 'ended':
        if (rate !== null) listeners.onEnded();
        return;
      case 'failed':
        status = 'failed';
        return listeners.onStatus(event.message);
    }
  }

  return {
    player,
    framesPerSec: () => framesPerSec,
    timeSec,
    seek,
    setRate(wanted) {
      const before = rate;
      known = { tSec: timeSec(), sinceSec: known.sinceSec && clock.nowSec() };
      rate = wanted;
      if (status !== 'loaded') return;
      if (wanted !== null) {
        if (wanted !== before) player.play(wanted);
        return;
      }
      // Not for nothing: on iOS a pause takes the audio session.
      if (before !== null || player.isPlaying()) player.pause();
      if (before !== null) restAt(landingUntilSec === null ? player.timeSec() : shownSec);
    },
    setScrubbing(on) {
      if (status === 'loaded') player.setScrubbing(on);
    },
    close() {
      cancelCheck?.();
      // The player is not paused first: on iOS that takes the audio session again.
      player.release();
    },
  };
}
