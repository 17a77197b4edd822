import { AppState, Platform } from 'react-native';

import { failIfTold, fakePhone } from '#test/fake-phone';
import { isHeardInBackground, mayRouteAudio } from '#test/native-build';
import { beforeEachTest } from '#test/reset';

// Jest turns every asset into the number 1, which would not tell the tones apart.
jest.mock('@/assets/sounds/stopped.wav', () => 'stopped');
jest.mock('@/assets/sounds/speeding.wav', () => 'speeding');
jest.mock('@/assets/sounds/impact.wav', () => 'impact');
jest.mock('@/assets/sounds/protected.wav', () => 'protected');
jest.mock('@/assets/sounds/warning.wav', () => 'warning');

const TONE_MS = 500;

/** `cutShort` names the tones that leaving the screen has stopped. */
export const fakeAudio = {};

beforeEachTest(() => (fakeAudio.cutShort = []));

/** A mode replaces the one before it; nothing is merged. */
export async function setAudioModeAsync(mode) {
  const needsSilentMode = mode.allowsRecording || mode.interruptionMode === 'duckOthers';
  if (Platform.OS === 'ios' && needsSilentMode && !mode.playsInSilentMode) {
    throw new Error('Impossible audio mode: playsInSilentMode == false');
  }
  if (Platform.OS === 'android' && mayRouteAudio) fakePhone.speakerphone = true;
  fakePhone.audioModes.push(mode);
}

export function createAudioPlayer(source, { keepAudioSessionActive = false } = {}) {
  let atEnd = false;
  let startedMs = -Infinity;
  AppState.addEventListener('change', (state) => {
    if (state !== 'background' || performance.now() - startedMs > TONE_MS) return;
    const goesOn = fakePhone.audioModes.at(-1)?.shouldPlayInBackground && isHeardInBackground();
    if (!goesOn) fakeAudio.cutShort.push(source);
  });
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
      startedMs = performance.now();
    },
  };
}
