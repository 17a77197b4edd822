import { createObservable, type Observable } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

import type { PermissionName, Permissions, PermissionStatus } from './permissions.types';

export type PermissionSource = {
  read(): Promise<PermissionStatus>;
  ask(): Promise<void>;
  /** Where the system announces changes by itself. */
  onChange?(listener: () => void): void;
};

/** What the phone's and the browser's permissions share: one status, kept current. */
export async function trackPermissions(
  sources: Record<PermissionName, PermissionSource>,
  foreground: Observable<boolean>,
  onError: (error: unknown) => void,
): Promise<Pick<Permissions, 'status' | 'request'>> {
  const status = createObservable<Record<PermissionName, PermissionStatus>>({
    camera: 'unasked',
    microphone: 'unasked',
    location: 'unasked',
  });
  // A second question would dismiss the one that is open.
  const questions = createSerialQueue();

  async function refresh(name: PermissionName): Promise<void> {
    const now = await sources[name].read();
    if (now !== status.get()[name]) status.set({ ...status.get(), [name]: now });
  }

  const names = Object.keys(sources) as PermissionName[];
  const refreshAll = () => Promise.all(names.map((name) => refresh(name).catch(onError)));

  for (const name of names) sources[name].onChange?.(refreshAll);
  foreground.subscribe((inFront) => {
    if (inFront) void refreshAll();
  });
  await refreshAll();

  return {
    status,
    request: (name) =>
      questions(async () => {
        await sources[name].ask();
        await refresh(name);
      }),
  };
}
