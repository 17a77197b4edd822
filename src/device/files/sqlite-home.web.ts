import { deleteDatabaseAsync } from 'expo-sqlite';

import { PlainError } from '@/utils/errors';

/** After a reload, the page before may take a moment to let go. */
const WAIT_MS = 2000;

/** The browser's SQLite serves one tab, so this one claims it for as long as it lives. */
export function claimDatabaseHome(_onError: (error: unknown) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const keep = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(WAIT_MS) }, keep)
      .catch((error: Error) =>
        reject(
          error.name === 'TimeoutError'
            ? new PlainError('It is already open in another tab. Close that tab, then try again.')
            : error,
        ),
      );
  });
}

export async function removeDatabase(name: string): Promise<void> {
  for (const suffix of ['-journal', '']) await deleteDatabaseAsync(name + suffix);
}
