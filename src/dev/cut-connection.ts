import axios, { AxiosError } from 'axios';

import type { Observable } from '@/utils/observable';

/** While `offline`, the browser reports no network and the app's requests fail. */
export function cutConnectionWhile(offline: Observable<boolean>): void {
  const reallyOnline = (): boolean => Reflect.get(Navigator.prototype, 'onLine', navigator);
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => !offline.get() && reallyOnline(),
  });
  offline.subscribe(() => dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline')));
  axios.interceptors.request.use((request) => {
    if (offline.get()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return request;
  });
}
