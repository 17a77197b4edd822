import type { WatchFrameRate } from './player.types';

export const watchFrameRate: WatchFrameRate = (video, _uri, onEvent) =>
  video.addListener('sourceLoad', ({ availableVideoTracks }) => {
    const framesPerSec = availableVideoTracks[0]?.frameRate;
    if (framesPerSec) onEvent({ kind: 'frameRate', framesPerSec });
  });
