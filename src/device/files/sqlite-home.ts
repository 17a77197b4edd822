import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { excludeFromBackup } from './backup';

/** Makes the database's folder ready. It holds every trip's track, so it stays out of backups. */
export async function claimDatabaseHome(onError: (error: unknown) => void): Promise<void> {
  const folder = new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
  folder.create({ intermediates: true, idempotent: true });
  await excludeFromBackup(folder.uri).catch(onError);
}
