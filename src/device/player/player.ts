import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { startPlaying } from './player-start';
import type { OpenPlayer } from './player.types';

/** On iOS any player, even a muted one, takes the audio session from a running recording. */
export const playerSilencesRecording = Platform.OS === 'ios';

export const openPlayer: OpenPlayer = (uri, onEvent) => {
  const video = createVideoPlayer({ uri });
  // iOS starts as `doNotMix`, which stops the driver's music before anything plays.
  video.audioMixingMode = 'auto';
  const subscriptions = [
    video.addListener('statusChange', ({ status, error }) => {
      if (status === 'error')
        onEvent({ kind: 'failed', message: error?.message ?? 'no reason given' });
      else if (status !== 'idle') onEvent({ kind: status === 'loading' ? 'buffering' : 'ready' });
    }),
    video.addListener('playingChange', ({ isPlaying }) => {
      if (!isPlaying) onEvent({ kind: 'halted' });
    }),
    video.addListener('playToEnd', () => onEvent({ kind: 'ended' })),
  ];
  return {
    video,
    timeSec: () => video.currentTime,
    isPlaying: () => video.playing,
    seek(tSec) {
      video.currentTime = tSec;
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
      video.release();
    },
  };
};
