import type { Core } from '@/features/core';
import type { KeyValueStorage } from '@/features/preferences/settings';
import { watch } from '@/utils/observable';

export const OFFER_ID = 'camera-check';
export const OFFERED_KEY = 'cameraCheckOffered';

/** Offers the check once, as soon as there is a picture to check. */
export async function offerCameraCheck(
  { notices, permissions }: Pick<Core, 'notices' | 'permissions'>,
  storage: KeyValueStorage,
): Promise<void> {
  if (await storage.getItem(OFFERED_KEY)) return;
  let cancel = (): void => {};
  await new Promise<void>((resolve) => {
    cancel = watch(permissions.status, ({ camera }) => camera === 'granted' && resolve());
  });
  cancel();
  notices.post({
    id: OFFER_ID,
    tone: 'info',
    urgency: 'quiet',
    ends: 'nextTrip',
    text: 'Before you drive, aim the camera and test this phone.',
    action: { label: 'Check camera', href: '/camera-check' },
  });
  await storage.setItem(OFFERED_KEY, 'true');
}
