import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import { createSerialQueue } from '@/utils/serial-queue';

import { nativePath, withParent } from './files';

/** The library's cancel stops whichever job is running, so it is only ever given one. */
const inTurn = createSerialQueue();

export async function zipFolder(folder: string, path: string, signal?: AbortSignal): Promise<void> {
  withParent(path);
  const options = { compressionLevel: NO_COMPRESSION, signal };
  await inTurn(() => zip(nativePath(folder), nativePath(path), options));
}

export async function listZip(path: string): Promise<{ name: string; bytes: number }[]> {
  const entries = await inTurn(() => listContents(nativePath(path)));
  return entries.map((entry) => ({ name: entry.path, bytes: entry.size }));
}

export async function unzipEntry(
  path: string,
  name: string,
  folder: string,
  signal?: AbortSignal,
): Promise<void> {
  await inTurn(() => unzip(nativePath(path), nativePath(folder), { entries: [name], signal }));
}
