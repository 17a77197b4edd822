import { FRAMES_PER_SEC } from '@/constants/video';
import { frameAt } from '@/features/timeline/clip-time';
import type { Seam } from '@/features/timeline/seams';
import {
  positionAt,
  ROUNDING_SEC,
  spanOf,
  type Trip,
  type TripClip,
} from '@/features/timeline/trip';
import { createHolds, createToggle } from '@/utils/holds';
import { clamp } from '@/utils/numbers';
import {
  type Cancel,
  createEmitter,
  createObservable,
  type Listenable,
  type Observable,
} from '@/utils/observable';

import { createVideoDeck, type DeckNeeds, type VideoDeck } from './video-deck';

export const RATES = [0.25, 0.5, 1, 2, 4];
export const SKIP_SEC = 10;

/** A seek cancels the one before it, so seeking with every touch would freeze the picture. */
const SCRUB_SEEK_SEC = 0.08;
/** Opening another clip takes longer still. */
const SCRUB_OPEN_SEC = 0.3;

type TransportNeeds = DeckNeeds & {
  /** Calls `run` before each display frame. */
  eachFrame(run: () => void): Cancel;
};

/** The one playhead of Clip detail, in seconds of the trip. It also moves where there is no video. */
export type Transport = Pick<VideoDeck, 'player' | 'obstacle'> & {
  timeSec: Observable<number>;
  /** When the frame on screen begins. Figures are read for this, as an export stamps them. */
  frameSec: Observable<number>;
  /** Whose video is open. It follows a fast scrub a little late. */
  clip: Observable<TripClip>;
  /** What the driver wants: it stays true while the player buffers or the driver scrubs. */
  playing: Observable<boolean>;
  /** The playhead went over a seam to the clip beside it, other than by a seek or a scrub. */
  crossed: Listenable<Seam>;
  /** Opens the video, until it is cancelled. */
  start(): Cancel;
  /** For a trip that has gained or lost other clips. */
  setTrip(trip: Trip): void;
  play(): void;
  pause(): void;
  /** Pauses, and lets nothing start the video until it is cancelled. */
  rest(): Cancel;
  setRate(rate: number): void;
  seek(tripSec: number): void;
  /** Pauses on that moment. */
  goTo(tripSec: number): void;
  /** Leaps over a break. */
  skip(sec: number): void;
  /** Pauses, and moves by one of the file's frames. */
  step(by: 1 | -1): void;
  /** To the start of the next clip, or of the one before. */
  turn(by: 1 | -1): void;
  /** Playing rests from the first call until `endScrub`. */
  scrub(tripSec: number): void;
  endScrub(): void;
};

export function createTransport(
  needs: TransportNeeds,
  first: { trip: Trip; clip: TripClip; tSec: number },
): Transport {
  const { clock } = needs;
  let { trip } = first;
  const clip = createObservable(first.clip);
  const timeSec = createObservable(0);
  const frameSec = createObservable(0);
  const playing = createObservable(false);
  const crossed = createEmitter<Seam>();
  const rests = createHolds();
  let rate = 1;
  let unload: Cancel | null = null;
  let stopScrubSeeks: Cancel | null = null;
  let soughtSec = 0;
  let openedSec = -Infinity;

  const deck = createVideoDeck(needs, {
    onOpened(video) {
      video.seek(videoSec());
      applyIntent();
    },
    onPlaying: (on) => (on ? play() : pause()),
    onMoved: (tSec) => place(tSec === null ? timeSec.get() : clip.get().tripSec + tSec),
    onEnded: playOn,
  });
  deck.obstacle.subscribe((obstacle) => obstacle && pause());

  const framesPerSec = (): number => deck.video()?.framesPerSec() ?? FRAMES_PER_SEC;
  const ownSec = (): number => timeSec.get() - clip.get().tripSec;
  const lastFrameSec = ({ durationSec }: TripClip): number =>
    Math.max(0, durationSec - 0.5 / framesPerSec());
  const videoSec = (): number => clamp(ownSec(), 0, lastFrameSec(clip.get()));
  const isAtEnd = (): boolean =>
    ownSec() >= clip.get().durationSec - 1 / framesPerSec() - ROUNDING_SEC;
  const isRunning = (): boolean => playing.get() && !stopScrubSeeks && unload !== null;
  const indexNow = (): number => trip.clips.findIndex(({ id }) => id === clip.get().id);

  function place(tripSec: number): void {
    const sec = clamp(tripSec, trip.fromSec, trip.toSec);
    const at = positionAt(trip, sec);
    const shownSec = at.clip.tripSec + frameAt(at.tSec, framesPerSec()) / framesPerSec();
    timeSec.set(sec);
    frameSec.set(at.unfilmed ? sec : shownSec);
  }

  function readVideo(): void {
    const { tripSec, durationSec } = clip.get();
    const video = deck.video();
    if (video) place(tripSec + Math.min(video.timeSec(), durationSec - 4 * ROUNDING_SEC));
  }

  const followVideo = createToggle(() => needs.eachFrame(readVideo));

  function applyIntent(): void {
    followVideo(isRunning() && deck.video() !== null);
    deck.video()?.setRate(isRunning() ? rate : null);
  }

  /** The open clip keeps a moment that it holds, since the ends of two clips can overlap. */
  function wantedClip(): TripClip {
    const isOwn = ownSec() >= 0 && ownSec() < clip.get().durationSec - ROUNDING_SEC;
    return isOwn ? clip.get() : positionAt(trip, timeSec.get()).clip;
  }

  /** Brings the video to the playhead. */
  function show(wanted = wantedClip()): void {
    soughtSec = timeSec.get();
    if (wanted.id === clip.get().id) return deck.video()?.seek(videoSec());
    openedSec = clock.nowSec();
    unload?.();
    clip.set(wanted);
    if (unload) unload = deck.load(wanted);
  }

  function pause(): void {
    const wasRunning = isRunning();
    playing.set(false);
    applyIntent();
    if (wasRunning) readVideo();
  }

  /** Without reading the video, which is not where the playhead is. */
  function stopAt(tripSec: number): void {
    playing.set(false);
    applyIntent();
    place(tripSec);
  }

  function seek(tripSec: number): void {
    place(tripSec);
    show();
    if (ownSec() >= clip.get().durationSec) stopAt(timeSec.get());
  }

  /** Returns false at an end of the trip. */
  function cross(by: 1 | -1, tSecOf: (to: TripClip) => number = () => 0): boolean {
    const index = indexNow();
    const to: TripClip | undefined = trip.clips[index + by];
    if (!to) return false;
    place(to.tripSec + tSecOf(to));
    show(to);
    crossed.emit(trip.seams[Math.min(index, index + by)]);
    return true;
  }

  function playOn(): void {
    if (!cross(1)) stopAt(spanOf(clip.get()).toSec);
  }

  function play(): void {
    const isAllowed = !rests.held.get() && !deck.obstacle.get();
    if (isAllowed && isAtEnd() && !cross(1)) seek(clip.get().tripSec);
    playing.set(isAllowed);
    applyIntent();
    // A button outside the app may have moved the picture on already.
    if (!isAllowed) show();
  }

  place(first.clip.tripSec + first.tSec);

  return {
    timeSec,
    frameSec,
    clip,
    playing,
    crossed,
    player: deck.player,
    obstacle: deck.obstacle,
    play,
    pause,
    seek,
    goTo(tripSec) {
      pause();
      seek(tripSec);
    },
    turn: (by) => void cross(by),

    start() {
      unload = deck.load(clip.get());
      return () => {
        stopScrubSeeks?.();
        stopScrubSeeks = null;
        unload?.();
        unload = null;
        pause();
      };
    },

    setTrip(changed) {
      trip = changed;
    },

    rest() {
      pause();
      return rests.take();
    },

    setRate(chosen) {
      rate = chosen;
      applyIntent();
    },

    skip(sec) {
      const toSec = ownSec() + sec;
      const { durationSec, tripSec } = clip.get();
      const to = positionAt(trip, tripSec + toSec);
      const isOwn = toSec >= 0 && toSec <= durationSec;
      const seam: Seam | undefined = trip.seams[indexNow() + (sec > 0 ? 0 : -1)];
      if (isOwn || (seam?.kind === 'split' && !seam.clockNote && !to.unfilmed))
        seek(tripSec + toSec);
      else if (sec < 0 && toSec > 0) seek(tripSec + lastFrameSec(clip.get()));
      else if (!(sec > 0 ? cross(1) : cross(-1, lastFrameSec)))
        seek(tripSec + clamp(toSec, 0, durationSec));
    },

    step(by) {
      pause();
      const open = clip.get();
      const lastFrame = frameAt(lastFrameSec(open), framesPerSec());
      const frame = Math.min(frameAt(ownSec(), framesPerSec()), lastFrame + 1) + by;
      if (frame >= 0 && frame <= lastFrame) seek(open.tripSec + frame / framesPerSec());
      else cross(by, by > 0 ? undefined : lastFrameSec);
    },

    scrub(tripSec) {
      if (stopScrubSeeks) return place(tripSec);
      stopScrubSeeks = clock.every(SCRUB_SEEK_SEC, () => {
        const isEarly =
          wantedClip().id !== clip.get().id && clock.nowSec() < openedSec + SCRUB_OPEN_SEC;
        if (soughtSec !== timeSec.get() && !isEarly) show();
      });
      applyIntent();
      deck.video()?.setScrubbing(true);
      place(tripSec);
      show();
    },

    endScrub() {
      if (!stopScrubSeeks) return;
      stopScrubSeeks();
      stopScrubSeeks = null;
      deck.video()?.setScrubbing(false);
      // Always: while it scrubs, iOS drops a seek to the time that it last scrubbed to.
      show();
      // A browser's player would start again from the beginning.
      if (isAtEnd()) playing.set(false);
      applyIntent();
    },
  };
}
