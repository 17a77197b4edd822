import type { Alarm } from '@/utils/notices';

/** Made by `scripts/assets/tones.ts`. */
export const TONES: Record<Alarm, number> = {
  stopped: require('@/assets/sounds/stopped.wav'),
  speeding: require('@/assets/sounds/speeding.wav'),
  impact: require('@/assets/sounds/impact.wav'),
  protected: require('@/assets/sounds/protected.wav'),
  warning: require('@/assets/sounds/warning.wav'),
};
