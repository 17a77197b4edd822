import type { StartPlaying } from './player.types';

export const startPlaying: StartPlaying = (video) => video.play();
