import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';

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

if (Platform.OS === 'ios') {
  test('each preparation sets the whole mode, which mixes with music and ignores the silent switch', async () => {
    const sound = createSound();
    await sound.prepare({ microphone: true });
    await sound.prepare({ microphone: false });
    const mixing = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };
    expect(fakePhone.audioModes).toEqual([
      { ...mixing, allowsRecording: true },
      { ...mixing, allowsRecording: false },
    ]);
  });

  test('an alarm leaves the mode of a running clip alone', async () => {
    await createSound().play('speeding');
    expect(fakePhone.audioModes).toEqual([]);
  });
} else {
  test('the mode that ducks music is set once', async () => {
    const sound = createSound();
    await sound.prepare({ microphone: true });
    await sound.prepare({ microphone: false });
    await sound.play('speeding');
    expect(fakePhone.audioModes).toEqual([
      { playsInSilentMode: true, interruptionMode: 'duckOthers' },
    ]);
  });

  test('the mode is not set during a call, but before the first alarm after it', async () => {
    const sound = createSound();
    fakePhone.setCall(true);
    await sound.prepare({ microphone: false });
    await sound.play('stopped');
    expect(fakePhone.audioModes).toEqual([]);
    fakePhone.setCall(false);
    await sound.play('speeding');
    expect(fakePhone.audioModes).toHaveLength(1);
  });
}
