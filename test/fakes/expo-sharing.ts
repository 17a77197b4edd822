import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { beforeEachTest } from '#test/reset';

/**
 * `shared` has the bare path and type of each file offered. As on Android, nothing is copied, and
 * while a sheet `isOpen` no other opens.
 */
export const fakeSharing = {};

beforeEachTest(() => Object.assign(fakeSharing, { shared: [], isOpen: false }));

export async function shareAsync(url, { mimeType }) {
  if (fakeSharing.isOpen) {
    const error = new Error('Another share request is being processed now.');
    throw Object.assign(error, { code: 'ERR_SHARING_IN_PROGRESS' });
  }
  const path = fileURLToPath(url);
  if (!existsSync(path)) throw new Error('Not allowed to read file under given URL.');
  fakeSharing.shared.push({ path, mimeType });
}
