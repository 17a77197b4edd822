import { AppState, Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { excludeFromBackup } from '@/device/files/backup';

import { readRegion } from './region';
import { createSystemState } from './system';
import { PhoneState } from '../../../modules/phone-state';

const isIos = Platform.OS === 'ios';
const settled = () => new Promise(setImmediate);

async function start(onError = jest.fn()) {
  const system = createSystemState(onError);
  await settled();
  return system;
}

test('the first sign of leaving ends the foreground, once', async () => {
  const { foreground } = await start();
  const changes = [];
  foreground.subscribe((value) => changes.push(value));
  fakePhone.cover();
  expect(foreground.get()).toBe(false);
  fakePhone.leave();
  fakePhone.comeBack();
  expect(changes).toEqual([false, true]);
});

test.each(['inactive', 'background', 'unknown'])(
  'a start while %s is not in front',
  async (state) => {
    AppState.currentState = state;
    const { foreground } = await start();
    expect(foreground.get()).toBe(false);
    fakePhone.comeBack();
    expect(foreground.get()).toBe(true);
  },
);

test('a call, heat and a pulled cable from before the start are known', async () => {
  fakePhone.setCall(true);
  fakePhone.setHeat('serious');
  fakePhone.setBattery('UNPLUGGED');
  const { inCall, heat, unplugged } = await start();
  expect([inCall.get(), heat.get(), unplugged.get()]).toEqual([true, 'serious', true]);
});

test('a call comes and goes without the app leaving the foreground', async () => {
  const { inCall, heat, foreground } = await start();
  fakePhone.setCall(true);
  fakePhone.setHeat('critical');
  expect([inCall.get(), heat.get(), foreground.get()]).toEqual([true, 'critical', true]);
  fakePhone.setCall(false);
  expect([inCall.get(), heat.get()]).toEqual([false, 'critical']);
});

test('what changed while the app was suspended is read on its return', async () => {
  const { inCall, unplugged } = await start();
  fakePhone.setCall(true);
  fakePhone.leave();
  fakePhone.setCall(false);
  fakePhone.setBattery('UNPLUGGED');
  fakePhone.comeBack();
  await settled();
  expect([inCall.get(), unplugged.get()]).toEqual([false, true]);
});

test.each(['CHARGING', 'FULL', 'NOT_CHARGING', 'UNKNOWN'])('%s is not unplugged', async (state) => {
  fakePhone.setBattery('UNPLUGGED');
  const { unplugged } = await start();
  fakePhone.setBattery(state);
  expect(unplugged.get()).toBe(false);
});

test('a reading that fails is reported', async () => {
  const failure = new Error('The context is lost');
  PhoneState.readConditions.mockRejectedValueOnce(failure);
  const onError = jest.fn();
  await start(onError);
  expect(onError.mock.calls).toEqual([[failure]]);
});

describe('background time', () => {
  function beginWork(system) {
    const work = {};
    work.result = system.withBackgroundTime(
      () => new Promise((resolve, reject) => Object.assign(work, { resolve, reject })),
    );
    return work;
  }

  test('is asked for at once on iOS, and kept until the last work settles', async () => {
    const system = await start();
    const first = beginWork(system);
    expect(fakePhone.hasBackgroundTime).toBe(isIos);
    const second = beginWork(system);

    first.resolve('saved');
    await expect(first.result).resolves.toBe('saved');
    expect(fakePhone.hasBackgroundTime).toBe(isIos);

    second.reject(new Error('disk full'));
    await expect(second.result).rejects.toThrow('disk full');
    expect(fakePhone.hasBackgroundTime).toBe(false);
  });

  test('is asked for again after it ran out on work that hangs', async () => {
    const system = await start();
    beginWork(system);
    fakePhone.expireBackgroundTime();
    beginWork(system);
    expect(fakePhone.hasBackgroundTime).toBe(isIos);
  });
});

test('iOS excludes a folder from backups; Android leaves that to its manifest', async () => {
  await excludeFromBackup('file:///Documents/clips/');
  expect(fakePhone.excludedFromBackup).toEqual(isIos ? ['file:///Documents/clips/'] : []);
});

test.each([
  ['US', 'US', 'mph'],
  ['GB', 'GB', 'mph'],
  ['PR', 'PR', 'mph'],
  ['CA', 'CA', 'kmh'],
  ['IE', 'IE', 'kmh'],
  [null, null, 'kmh'],
  ['', null, 'kmh'],
])('a region of %j is %j, with speeds in %s', (code, region, units) => {
  fakePhone.region = code;
  expect(readRegion()).toEqual({ region, units });
});
