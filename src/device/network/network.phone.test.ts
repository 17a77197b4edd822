import { fakeNetwork } from '#test/fakes/expo-network';

import { watchConnection } from './network';

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('the connection is read at the start, and followed', async () => {
  fakeNetwork.setConnected(false);
  const online = watchConnection(jest.fn());
  await settle();
  expect(online.get()).toBe(false);
  fakeNetwork.setConnected(true);
  expect(online.get()).toBe(true);
});

test('a slow first answer does not undo a later event', async () => {
  const online = watchConnection(jest.fn());
  fakeNetwork.setConnected(false);
  await settle();
  expect(online.get()).toBe(false);
});
