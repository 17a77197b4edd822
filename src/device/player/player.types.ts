import type { VideoPlayer } from 'expo-video';

export type PlayerEvent =
  | { kind: 'ready' | 'buffering' | 'ended' }
  /** Also by a Play button on a headset or in the car. */
  | { kind: 'started' }
  /** A few times a second while it plays. On Android also while it does not. */
  | { kind: 'time'; tSec: number }
  /** The file's average, once. Never, where the file does not tell. */
  | { kind: 'frameRate'; framesPerSec: number }
  /** Also while it buffers, for an instant after a seek, and just before `ended`. */
  | { kind: 'halted' }
  | { kind: 'failed'; message: string };

/** One open video. Nothing may be called after `release`. */
export type Player = {
  /** For `PlayerView`. */
  video: VideoPlayer;
  /** On Android this waits for the UI thread, so it is not for every frame. */
  timeSec(): number;
  isPlaying(): boolean;
  /** Shows the frame that begins at `tSec` and lasts `frameSec`. */
  seek(tSec: number, frameSec: number): void;
  /** Also changes the rate while it plays. There is no other way, as on iOS a rate starts playing. */
  play(rate: number): void;
  pause(): void;
  /** Readies the decoder for a quick run of seeks. Android does not play while it is on. */
  setScrubbing(on: boolean): void;
  release(): void;
};

export type OpenPlayer = (uri: string, onEvent: (event: PlayerEvent) => void) => Player;

export type StartPlaying = (video: VideoPlayer, onEvent: (event: PlayerEvent) => void) => void;

export type WatchFrameRate = (
  video: VideoPlayer,
  uri: string,
  onEvent: (event: PlayerEvent) => void,
) => { remove(): void };
