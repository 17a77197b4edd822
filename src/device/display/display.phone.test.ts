import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';

import { createDisplay } from './display';

test('dimming goes to 0% and back, and leaves no override behind', async () => {
  const display = createDisplay();
  await display.setDimmed(true);
  expect(fakePhone.brightness).toBe(0);
  await display.setDimmed(false);
  expect([fakePhone.brightness, fakePhone.windowBrightness]).toEqual([0.7, null]);
});

test('calls that repeat and overlap never take 0% for the level to go back to', async () => {
  const display = createDisplay();
  await Promise.all([true, true, false, true, true, false, false].map(display.setDimmed));
  expect(fakePhone.brightness).toBe(0.7);
});

test('a level that the driver chose between two dimmings is kept', async () => {
  const display = createDisplay();
  await display.setDimmed(true);
  await display.setDimmed(false);
  fakePhone.systemBrightness = 0.3;
  await display.setDimmed(false);
  expect(fakePhone.brightness).toBe(0.3);
  await display.setDimmed(true);
  await display.setDimmed(false);
  expect(fakePhone.brightness).toBe(0.3);
});

test('a restore that fails is reported, and works when tried again', async () => {
  const display = createDisplay();
  await display.setDimmed(true);
  const restore = Platform.OS === 'ios' ? 'setBrightnessAsync' : 'restoreSystemBrightnessAsync';
  fakePhone.failNext(restore, new Error('No activity'));
  await expect(display.setDimmed(false)).rejects.toThrow('No activity');
  await display.setDimmed(false);
  expect(fakePhone.brightness).toBe(0.7);
});

test('one release ends any number of requests to stay awake', async () => {
  const display = createDisplay();
  await Promise.all([display.setAwake(true), display.setAwake(true)]);
  expect(fakePhone.awake).toBe(true);
  await display.setAwake(false);
  expect(fakePhone.awake).toBe(false);
});
