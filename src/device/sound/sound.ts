import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Alarm } from '@/utils/notices';

import type { Sound } from './sound.types';
import { TONES } from './tones';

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

  async function playTone(alarm: Alarm): Promise<void> {
    await players[alarm].seekTo(0);
    players[alarm].play();
  }

  return {
    prepare: ({ microphone }) =>
      setAudioModeAsync({
        allowsRecording: microphone,
        playsInSilentMode: true,
        // The tone that says that recording has stopped often begins as the app leaves the screen.
        shouldPlayInBackground: true,
        // Ducking on iOS would keep the music low for the whole recording.
        interruptionMode: Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers',
      }),
    async play(alarm) {
      await Promise.all([playTone(alarm), notificationAsync(HAPTICS[alarm])]);
    },
  };
}
