import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { excludeFromBackup } from './backup';

const home = (): Directory => new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);

/** Makes the database's folder ready. It holds every trip's track, so it stays out of backups. */
export async function claimDatabaseHome(onError: (error: unknown) => void): Promise<void> {
  home().create({ intermediates: true, idempotent: true });
  await excludeFromBackup(home().uri).catch(onError);
}

/** The library's own deletion leaves the logs, which would be played into the next file of that name. */
export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const file = new File(home(), name + suffix);
    if (file.exists) file.delete();
  }
}
