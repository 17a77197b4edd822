import type { Alarm } from './sound.types';

/** Made by `scripts/assets/tones.ts`. */
export const TONES: Record<Alarm, number> = {
  stopped: require('@/assets/sounds/stopped.wav'),
  speeding: require('@/assets/sounds/speeding.wav'),
};
