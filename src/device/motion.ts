import type { Clock } from '@/utils/clock';

import type { MotionSource } from './motion.types';

export function createMotionSource(_clock: Clock): MotionSource {
  return { watch: () => () => {} };
}
