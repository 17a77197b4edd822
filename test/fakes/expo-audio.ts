import { Platform } from 'react-native';

import { failIfTold, fakePhone } from '#test/fake-phone';

// Jest turns every asset into the number 1, which would not tell the tones apart.
jest.mock('@/assets/sounds/stopped.wav', () => 'stopped');
jest.mock('@/assets/sounds/speeding.wav', () => 'speeding');
jest.mock('@/assets/sounds/impact.wav', () => 'impact');
jest.mock('@/assets/sounds/protected.wav', () => 'protected');
jest.mock('@/assets/sounds/warning.wav', () => 'warning');

/** A mode replaces the one before it; nothing is merged. */
export async function setAudioModeAsync(mode) {
  const needsSilentMode = mode.allowsRecording || mode.interruptionMode === 'duckOthers';
  if (Platform.OS === 'ios' && needsSilentMode && !mode.playsInSilentMode) {
    throw new Error('Impossible audio mode: playsInSilentMode == false');
  }
  fakePhone.audioModes.push(mode);
}

export function createAudioPlayer(source, { keepAudioSessionActive = false } = {}) {
  let atEnd = false;
  return {
    async seekTo(sec) {
      failIfTold('seekTo');
      atEnd = sec > 0;
    },
    play() {
      if (Platform.OS === 'ios' && !keepAudioSessionActive) {
        throw new Error('This player would end the audio session that the camera records with');
      }
      if (!atEnd) fakePhone.sounds.push(source);
      atEnd = true;
    },
  };
}
