import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Alarm } from '@/utils/notices';

import type { Sound } from './sound.types';
import { TONES } from './tones';
import { PhoneState } from '../../../modules/phone-state';

const HAPTICS: Record<Alarm, NotificationFeedbackType> = {
  stopped: NotificationFeedbackType.Error,
  speeding: NotificationFeedbackType.Warning,
  impact: NotificationFeedbackType.Error,
  protected: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

// Without this option, iOS ends the audio session after a tone, and the camera's microphone with it.
const playerFor = (alarm: Alarm) =>
  createAudioPlayer(TONES[alarm], { keepAudioSessionActive: true });

export function createSound(): Sound {
  const players = Object.fromEntries(
    (Object.keys(TONES) as Alarm[]).map((alarm) => [alarm, playerFor(alarm)]),
  );
  let androidModeSet = false;

  /** Setting it also resets the system's audio route, which would disturb a call. It then lasts. */
  async function setAndroidMode(): Promise<void> {
    if (androidModeSet || (await PhoneState.readConditions()).inCall) return;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    androidModeSet = true;
  }

  async function playTone(alarm: Alarm): Promise<void> {
    if (Platform.OS === 'android') await setAndroidMode();
    await players[alarm].seekTo(0);
    players[alarm].play();
  }

  return {
    prepare: ({ microphone }) =>
      Platform.OS === 'android'
        ? setAndroidMode()
        : // Ducking on iOS would keep the music low for the whole recording.
          setAudioModeAsync({
            allowsRecording: microphone,
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
          }),
    async play(alarm) {
      await Promise.all([playTone(alarm), notificationAsync(HAPTICS[alarm])]);
    },
  };
}
