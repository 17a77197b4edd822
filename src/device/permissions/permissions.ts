import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import { type PermissionStatus as CaptureStatus, VisionCamera } from 'react-native-vision-camera';

import type { Observable } from '@/utils/observable';

import { type PermissionSource, trackPermissions } from './permission-tracker';
import type { Permissions, PermissionStatus } from './permissions.types';

const CAPTURE_STATUSES: Record<CaptureStatus, PermissionStatus> = {
  'not-determined': 'unasked',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function captureSource(
  current: () => CaptureStatus,
  ask: () => Promise<boolean>,
): PermissionSource {
  let refused = false;
  return {
    async read() {
      const status = CAPTURE_STATUSES[current()];
      if (status === 'granted') refused = false;
      // After one refusal Android still says "not determined", because it would ask again.
      return refused ? 'denied' : status;
    },
    async ask() {
      if (!refused && current() === 'not-determined') refused = !(await ask());
    },
  };
}

function locationStatus(answer: LocationPermissionResponse): PermissionStatus {
  if (!answer.granted) return answer.status === 'undetermined' ? 'unasked' : 'denied';
  const coarse = answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse';
  return coarse ? 'approximate' : 'granted';
}

const locationSource: PermissionSource = {
  read: async () => locationStatus(await getForegroundPermissionsAsync()),
  async ask() {
    const answer = await getForegroundPermissionsAsync();
    if (locationStatus(answer) !== 'granted' && answer.canAskAgain) {
      await requestForegroundPermissionsAsync();
    }
  },
};

/** A request pauses an Android app even when it shows nothing, so none is made in vain. */
export async function loadPermissions(
  foreground: Observable<boolean>,
  onError: (error: unknown) => void,
): Promise<Permissions> {
  const sources = {
    camera: captureSource(
      () => VisionCamera.cameraPermissionStatus,
      () => VisionCamera.requestCameraPermission(),
    ),
    microphone: captureSource(
      () => VisionCamera.microphonePermissionStatus,
      () => VisionCamera.requestMicrophonePermission(),
    ),
    location: locationSource,
  };
  const { status, request } = await trackPermissions(sources, foreground, onError);
  return { status, request, openSettings: () => Linking.openSettings() };
}
