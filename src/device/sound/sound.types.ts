import type { Alarm } from '@/utils/notices';

export type Sound = {
  /**
   * Sets the audio mode that lets the driver's music play on. Call it before the camera starts
   * and never during a clip; it also undoes what a video player did to the mode.
   */
  prepare(options: { microphone: boolean }): Promise<void>;
  /** A tone with a haptic. */
  play(alarm: Alarm): Promise<void>;
};
