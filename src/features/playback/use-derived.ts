import { useSyncExternalStore } from 'react';

import type { Observable } from '@/utils/observable';

/** What `read` makes of a value that changes with each frame. The caller renders only when that changes. */
export function useDerived<T, Shown>(source: Observable<T>, read: (value: T) => Shown): Shown {
  return useSyncExternalStore(source.subscribe, () => read(source.get()));
}
