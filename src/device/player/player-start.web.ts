import type { StartPlaying } from './player.types';

/** expo-video's own `play` drops the promise of each element, which then rejects unhandled. */
export const startPlaying: StartPlaying = (video, onEvent) => {
  const { _mountedVideos } = video as unknown as { _mountedVideos: Set<HTMLVideoElement> };
  for (const element of _mountedVideos) {
    element.play().catch(({ name, message }: DOMException) => {
      // A pause overtook it, or the browser wants a tap first. The video itself is sound.
      const isHalt = name === 'AbortError' || name === 'NotAllowedError';
      onEvent(isHalt ? { kind: 'halted' } : { kind: 'failed', message });
    });
  }
};
