import { createPacer } from './pacing';

afterEach(() => jest.useRealTimers());

test('a rest falls due after a slice, and lets other events run although timers stand still', async () => {
  const order: string[] = [];
  setImmediate(() => order.push('event'));
  jest.useFakeTimers();
  const pacer = createPacer();
  expect(pacer.due()).toBe(false);
  jest.advanceTimersByTime(5);
  expect(pacer.due()).toBe(true);

  await pacer.rest();
  order.push('work');
  expect(order).toEqual(['event', 'work']);
  expect(pacer.due()).toBe(false);
});
