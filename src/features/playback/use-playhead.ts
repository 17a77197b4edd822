import { useSyncExternalStore } from 'react';

import type { Transport } from './transport';

/** What `read` makes of the playhead. The caller renders only when that changes. */
export function usePlayhead<T>({ timeSec }: Transport, read: (tSec: number) => T): T {
  return useSyncExternalStore(timeSec.subscribe, () => read(timeSec.get()));
}
