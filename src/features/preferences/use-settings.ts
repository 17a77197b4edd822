import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';

import type { Settings } from './settings';

export function useSettings(): Settings {
  return useObservable(useCore().settings);
}

/** A change that cannot be stored is shown to the driver. */
export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { settings, notices } = useCore();
  return (change) =>
    void settings.update(change).catch(notices.failure('The setting was not saved'));
}
