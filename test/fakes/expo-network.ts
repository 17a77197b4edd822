import { beforeEachTest } from '#test/reset';

let connected;
let listeners;

beforeEachTest(() => {
  connected = true;
  listeners = new Set();
});

const state = () => ({
  type: connected ? 'CELLULAR' : 'NONE',
  isConnected: connected,
  isInternetReachable: connected,
});

export const fakeNetwork = {
  get connected() {
    return connected;
  },
  setConnected(value) {
    connected = value;
    for (const listener of listeners) listener(state());
  },
};

export const getNetworkStateAsync = async () => state();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
