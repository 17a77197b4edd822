import { useEffect, useState } from 'react';

import { useCore } from '@/features/use-core';
import type { Cancel, Observable } from '@/utils/observable';

/** A value that changes with each frame, taken at most every `sec`. Its last change is never missed. */
export function useThrottled<T>(source: Observable<T>, sec: number): T {
  const { clock } = useCore();
  const [value, setValue] = useState(source.get);
  useEffect(() => {
    let waiting: Cancel | null = null;
    const takeSoon = (): void => {
      waiting ??= clock.after(sec, () => {
        waiting = null;
        setValue(source.get);
      });
    };
    takeSoon();
    const stop = source.subscribe(takeSoon);
    return () => {
      stop();
      waiting?.();
    };
  }, [clock, source, sec]);
  return value;
}
