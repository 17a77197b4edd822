import type { PermissionName } from '@/device/permissions/permissions.types';
import type { Core } from '@/features/core';

/** The quickest way to a permission: the system's question while it may be asked, then its settings. */
export function permissionAction(
  { notices, permissions }: Pick<Core, 'notices' | 'permissions'>,
  name: PermissionName,
  unasked: boolean,
): { label: string; run(): void } {
  const { openSettings } = permissions;
  if (!unasked && openSettings) {
    return {
      label: 'Open settings',
      run: () => void openSettings().catch(notices.failure('The settings did not open')),
    };
  }
  return {
    label: unasked ? `Allow ${name}` : 'Try again',
    run: () =>
      void permissions.request(name).catch(notices.failure(`The ${name} is not available`)),
  };
}
