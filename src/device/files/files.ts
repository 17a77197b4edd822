import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { excludeFromBackup } from './backup';
import type { MediaFiles } from './files.types';

// In the documents folder, as the system may empty the cache. Looked up each time it is needed:
// the app's container can move between launches.
const mediaFolder = (): Directory => new Directory(Paths.document, 'media');

export function fileAt(path: string): File {
  return new File(mediaFolder(), path);
}

/** The bare, decoded path that the camera and FFmpeg take. */
export function nativePath(path: string): string {
  return decodeURIComponent(fileAt(path).uri.replace(/^file:\/\//, ''));
}

export function withParent(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes over a file that a library left in a temporary folder. */
export async function moveIn(uri: string, path: string): Promise<void> {
  await new File(uri).move(withParent(path), { overwrite: true });
}

export async function openMediaFiles(onError: (error: unknown) => void): Promise<MediaFiles> {
  mediaFolder().create({ intermediates: true, idempotent: true });
  await excludeFromBackup(mediaFolder().uri).catch(onError);

  return {
    async uri(path) {
      const file = fileAt(path);
      if (!file.exists) throw new Error(`${path} is missing`);
      return file.uri;
    },
    async size(path) {
      const file = fileAt(path);
      return file.exists ? (file.size ?? 0) : null;
    },
    write: async (path, content) => withParent(path).write(content),
    async readText(path) {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    },
    move: (from, to) => moveIn(fileAt(from).uri, to),
    async remove(path) {
      const { uri } = fileAt(path);
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
    async list(folder) {
      const directory = new Directory(mediaFolder(), folder);
      // `Directory.list` holds the JS thread, which is too long on 10,000 clips.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    // Unlike `Paths.availableDiskSpace`, this counts what iOS would purge to make room.
    freeBytes: getFreeDiskStorageAsync,
  };
}
