import type { VideoPlayer } from 'expo-video';

export type PlayerEvent =
  | { kind: 'ready' | 'buffering' | 'ended' }
  /** Also while it buffers, for an instant after a seek, and just before `ended`. */
  | { kind: 'halted' }
  | { kind: 'failed'; message: string };

/** One open video. Nothing may be called after `release`. */
export type Player = {
  /** For `PlayerView`. */
  video: VideoPlayer;
  timeSec(): number;
  isPlaying(): boolean;
  seek(tSec: number): void;
  /** Also changes the rate while it plays. There is no other way, as on iOS a rate starts playing. */
  play(rate: number): void;
  pause(): void;
  /** Readies the decoder for a quick run of seeks. Android does not play while it is on. */
  setScrubbing(on: boolean): void;
  release(): void;
};

export type OpenPlayer = (uri: string, onEvent: (event: PlayerEvent) => void) => Player;

export type StartPlaying = (video: VideoPlayer, onEvent: (event: PlayerEvent) => void) => void;
