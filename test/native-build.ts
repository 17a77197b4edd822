import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

import config from '../app.config';
import { fakePhone } from './fake-phone';
import manifest from '../package.json';

// What the fakes need to know about how the app is built.

/** Without the permission, Android ignores a change of the audio route. */
export const mayRouteAudio = !config.android.blockedPermissions.includes(
  'android.permission.MODIFY_AUDIO_SETTINGS',
);

/** iOS wants the background mode, and an audio session of the kind that ignores the silent switch. */
export const isHeardInBackground = () =>
  Platform.OS === 'android' ||
  Boolean(
    config.ios.infoPlist.UIBackgroundModes?.includes('audio') &&
    fakePhone.audioModes.at(-1)?.playsInSilentMode,
  );

/** A patch to an Expo module counts on Android only if that module is built from its source. */
export const voiceOutlivesActivity = () =>
  manifest.expo?.autolinking.android.buildFromSource.includes('expo-speech') &&
  !readFileSync(
    'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
    'utf8',
  ).includes('OnActivityDestroys');
