import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { fakePhone } from '#test/fake-phone';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { createSystemState } from '@/device/system/system';

import { loadPermissions } from './permissions';

const settled = () => new Promise(setImmediate);

const load = (onError = jest.fn()) =>
  loadPermissions(createSystemState(onError).foreground, onError);

async function visitSystemSettings(change) {
  fakePhone.leave();
  change();
  fakePhone.comeBack();
  await settled();
}

beforeEach(() => {
  fakeCamera.permissions = { camera: 'not-determined', microphone: 'not-determined' };
  fakeLocation.permission = 'unasked';
});

afterEach(() => jest.restoreAllMocks());

test('loading asks for nothing', async () => {
  const { status } = await load();
  expect(status.get()).toEqual({ camera: 'unasked', microphone: 'unasked', location: 'unasked' });
  expect(fakeCamera.asked).toEqual([]);
});

test.each(['camera', 'microphone', 'location'])(
  'a grant of the %s shows at once, and alone',
  async (name) => {
    const { status, request } = await load();
    const before = status.get();
    await request(name);
    expect(status.get()).toEqual({ ...before, [name]: 'granted' });
  },
);

test('a camera that parental controls restrict is denied, and is not asked for', async () => {
  fakeCamera.permissions.camera = 'restricted';
  const { status, request } = await load();
  await request('camera');
  expect(status.get().camera).toBe('denied');
  expect(fakeCamera.asked).toEqual([]);
});

test('one refusal is a denial until the system’s settings grant it', async () => {
  const ask = jest
    .spyOn(VisionCamera, 'requestMicrophonePermission')
    .mockImplementation(async () => {
      fakeCamera.permissions.microphone = Platform.OS === 'ios' ? 'denied' : 'not-determined';
      return false;
    });
  const { status, request, openSettings } = await load();
  await Promise.all([request('microphone'), request('microphone')]);
  expect(status.get().microphone).toBe('denied');
  expect(ask).toHaveBeenCalledTimes(1);

  await openSettings();
  expect(fakePhone.settingsOpened).toBe(1);
  await visitSystemSettings(() => (fakeCamera.permissions.microphone = 'authorized'));
  expect(status.get().microphone).toBe('granted');
});

test.each(['approximate', 'denied'])('a location answer of %s is told apart', async (answer) => {
  fakeLocation.answer = answer;
  const { status, request } = await load();
  await request('location');
  expect(status.get().location).toBe(answer);
});

test('a return to the app shows what was withdrawn, and is silent when nothing was', async () => {
  fakeLocation.permission = 'granted';
  const { status } = await load();
  const changed = jest.fn();
  status.subscribe(changed);
  await visitSystemSettings(() => {});
  expect(changed).not.toHaveBeenCalled();
  await visitSystemSettings(() => (fakeLocation.permission = 'denied'));
  expect(status.get().location).toBe('denied');
});

test('a second question waits for the answer to the first', async () => {
  let answer;
  jest
    .spyOn(VisionCamera, 'requestCameraPermission')
    .mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const { request } = await load();
  const both = Promise.all([request('camera'), request('microphone')]);
  await settled();
  expect(fakeCamera.asked).toEqual([]);
  answer(false);
  await both;
  expect(fakeCamera.asked).toEqual(['microphone']);
});

test('a status that cannot be read is reported, and the others still load', async () => {
  const failure = new Error('No Context!');
  jest.spyOn(VisionCamera, 'microphonePermissionStatus', 'get').mockImplementation(() => {
    throw failure;
  });
  fakeCamera.permissions.camera = 'authorized';
  const onError = jest.fn();
  const { status } = await load(onError);
  expect(onError.mock.calls).toEqual([[failure]]);
  expect(status.get().camera).toBe('granted');
});
