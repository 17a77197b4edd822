import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { fakeAudio } from '#test/fakes/expo-audio';

import { createSound } from './sound';

test('each alarm has its own tone and haptic, and plays again from its start', async () => {
  const sound = createSound();
  for (const alarm of ['speeding', 'stopped', 'speeding']) await sound.play(alarm);
  expect(fakePhone.sounds).toEqual(['speeding', 'stopped', 'speeding']);
  expect(fakePhone.haptics).toEqual(['warning', 'error', 'warning']);
});

test.each([
  ['seekTo', { sounds: [], haptics: ['error'] }],
  ['notificationAsync', { sounds: ['stopped'], haptics: [] }],
])('when %s fails, that is reported and the other signal still comes', async (call, signals) => {
  fakePhone.failNext(call, new Error('Unavailable'));
  await expect(createSound().play('stopped')).rejects.toThrow('Unavailable');
  await new Promise(setImmediate);
  expect(fakePhone).toMatchObject(signals);
});

test('each preparation sets the whole mode, which spares the music and ignores the silent switch', async () => {
  const sound = createSound();
  await sound.prepare({ microphone: true });
  await sound.prepare({ microphone: false });
  const interruptionMode = Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers';
  expect(fakePhone.audioModes).toMatchObject([
    { playsInSilentMode: true, interruptionMode, allowsRecording: true },
    { playsInSilentMode: true, interruptionMode, allowsRecording: false },
  ]);
});

test('an alarm leaves the mode of a running clip alone', async () => {
  await createSound().play('speeding');
  expect(fakePhone.audioModes).toEqual([]);
});

test('setting the mode leaves the sound on the car’s Bluetooth', async () => {
  await createSound().prepare({ microphone: true });
  expect(fakePhone.speakerphone).toBe(false);
});

test('a tone is heard to its end when the screen locks', async () => {
  const sound = createSound();
  await sound.prepare({ microphone: false });
  await sound.play('stopped');
  fakePhone.leave();
  expect(fakeAudio.cutShort).toEqual([]);
});
