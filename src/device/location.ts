import type { Clock } from '@/utils/clock';

import type { LocationSource } from './location.types';

export function createLocationSource(_clock: Clock): LocationSource {
  return { watch: () => () => {} };
}
