import { PhoneState } from '../../../modules/phone-state';

/** Keeps a folder that exists, and all that is later put in it, out of cloud backups. */
export async function excludeFromBackup(folderUri: string): Promise<void> {
  await PhoneState.excludeFromBackup?.(folderUri);
}
