import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { watchFrameRate } from './frame-rate';
import { startPlaying } from './player-start';
import type { OpenPlayer } from './player.types';

/** On iOS any player, even a muted one, takes the audio session from a running recording. */
export const playerSilencesRecording = Platform.OS === 'ios';

const TIME_EVENT_SEC = 0.1;
/**
 * Where to seek, in frames from a frame's start. Android shows the first frame at or after the
 * time; the others show the one that covers it. The middle forgives uneven frames and rounding.
 */
const SEEK_FRAMES = Platform.OS === 'android' ? -0.5 : 0.5;

export const openPlayer: OpenPlayer = (uri, onEvent) => {
  const video = createVideoPlayer({ uri });
  // iOS starts as `doNotMix`, which stops the driver's music before anything plays.
  video.audioMixingMode = 'auto';
  video.timeUpdateEventInterval = TIME_EVENT_SEC;
  const subscriptions = [
    video.addListener('statusChange', ({ status, error }) => {
      if (status === 'error')
        onEvent({ kind: 'failed', message: error?.message ?? 'no reason given' });
      else if (status !== 'idle') onEvent({ kind: status === 'loading' ? 'buffering' : 'ready' });
    }),
    video.addListener('playingChange', ({ isPlaying }) =>
      onEvent({ kind: isPlaying ? 'started' : 'halted' }),
    ),
    video.addListener('timeUpdate', ({ currentTime }) =>
      onEvent({ kind: 'time', tSec: currentTime }),
    ),
    watchFrameRate(video, uri, onEvent),
    video.addListener('playToEnd', () => onEvent({ kind: 'ended' })),
  ];
  return {
    video,
    timeSec: () => video.currentTime,
    isPlaying: () => video.playing,
    seek(tSec, frameSec) {
      video.currentTime = Math.max(0, tSec + SEEK_FRAMES * frameSec);
    },
    play(rate) {
      video.playbackRate = rate;
      startPlaying(video, onEvent);
    },
    pause: () => video.pause(),
    setScrubbing(on) {
      video.scrubbingModeOptions = { scrubbingModeEnabled: on };
    },
    release() {
      for (const subscription of subscriptions) subscription.remove();
      // A browser's player keeps its timer after it is released.
      video.timeUpdateEventInterval = 0;
      video.release();
    },
  };
};
