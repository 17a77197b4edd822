import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { beforeEachTest } from '#test/reset';

/** `shared` has the bare path and type of each file offered. As on Android, nothing is copied. */
export const fakeSharing = {};

beforeEachTest(() => Object.assign(fakeSharing, { shared: [] }));

export async function shareAsync(url, { mimeType }) {
  const path = fileURLToPath(url);
  if (!existsSync(path)) throw new Error('Not allowed to read file under given URL.');
  fakeSharing.shared.push({ path, mimeType });
}
