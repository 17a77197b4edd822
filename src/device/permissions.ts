import { createObservable, type Observable } from '@/utils/observable';

import type { Permissions } from './permissions.types';

export async function loadPermissions(
  _foreground: Observable<boolean>,
  _onError: (error: unknown) => void,
): Promise<Permissions> {
  return {
    status: createObservable({ camera: 'granted', microphone: 'granted', location: 'granted' }),
    async request() {},
    openSettings: null,
  };
}
