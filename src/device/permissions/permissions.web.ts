import type { Observable } from '@/utils/observable';

import { type PermissionSource, trackPermissions } from './permission-tracker';
import type { Permissions, PermissionStatus } from './permissions.types';

async function mayCapture(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

/** The time-out starts once the question is answered, so this waits for no fix. */
function mayLocate(): Promise<boolean> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1, maximumAge: Infinity },
    ),
  );
}

async function browserSource(
  name: PermissionName,
  ask: () => Promise<boolean>,
): Promise<PermissionSource> {
  const permission = await navigator.permissions.query({ name });
  // A grant for one visit and a dismissed question both leave the state at "prompt".
  let answer: PermissionStatus = 'unasked';
  return {
    read: async () => (permission.state === 'prompt' ? answer : permission.state),
    async ask() {
      if (permission.state === 'prompt') answer = (await ask()) ? 'granted' : 'denied';
    },
    onChange: (listener) =>
      permission.addEventListener('change', () => {
        answer = 'unasked';
        listener();
      }),
  };
}

export async function loadPermissions(
  foreground: Observable<boolean>,
  onError: (error: unknown) => void,
): Promise<Permissions> {
  const sources = {
    camera: await browserSource('camera', () => mayCapture({ video: true })),
    microphone: await browserSource('microphone', () => mayCapture({ audio: true })),
    location: await browserSource('geolocation', mayLocate),
  };
  return { ...(await trackPermissions(sources, foreground, onError)), openSettings: null };
}
