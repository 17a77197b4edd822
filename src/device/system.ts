import { createObservable } from '@/utils/observable';

import type { Heat, SystemState } from './system.types';

export function createSystemState(_onError: (error: unknown) => void): SystemState {
  return {
    foreground: createObservable(true),
    inCall: createObservable(false),
    heat: createObservable<Heat>('nominal'),
    unplugged: createObservable(false),
    withBackgroundTime: (work) => work(),
  };
}
