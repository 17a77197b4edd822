import type { Observable } from '@/utils/observable';

export type PermissionName = 'camera' | 'microphone' | 'location';

/** `approximate` is location alone: granted, but too coarse for a track. */
export type PermissionStatus = 'unasked' | 'granted' | 'approximate' | 'denied';

export type Permissions = {
  /** Read again whenever the app returns to the foreground. */
  status: Observable<Record<PermissionName, PermissionStatus>>;
  /** Shows the system's question, if it still may; `status` is current when this resolves. */
  request(name: PermissionName): Promise<void>;
  /** Null where the app cannot open the system's settings, as in a browser. */
  openSettings: (() => Promise<void>) | null;
};
