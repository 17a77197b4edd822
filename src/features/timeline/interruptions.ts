import type { Interruption } from '@/db/schema';

/** Why recording broke off, in the same words on Record, in playback and in a report. */
export const INTERRUPTIONS: Record<Interruption, string> = {
  call: 'a phone call',
  background: 'the app left the screen',
  camera: 'the camera was lost',
  stall: 'the video stalled',
  heat: 'the phone was too hot',
  shutdown: 'the app was shut down',
};
