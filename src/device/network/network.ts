import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createObservable, type Observable } from '@/utils/observable';

/** Whether the phone has any network. Internet access is not asked for: the server may be local. */
export function watchConnection(onError: (error: unknown) => void): Observable<boolean> {
  const online = createObservable(true);
  let heard = false;
  const take = (state: NetworkState): void => {
    heard = true;
    online.set(state.isConnected !== false);
  };
  addNetworkStateListener(take);
  // On iOS the answer can take 5 s, and is then older than an event.
  getNetworkStateAsync().then((state) => heard || take(state), onError);
  return online;
}
