import type { MediaFiles } from './files.types';
import { writeFile } from './opfs';
import { fileHandle, folderHandle } from './opfs-handles';

// TypeScript's DOM library does not declare this yet.
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** The second is for a folder where a file was asked for, or the other way round. */
const MISSING = ['NotFoundError', 'TypeMismatchError'];

function ifMissing<T>(value: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DOMException && MISSING.includes(error.name)) return value;
    throw error;
  };
}

const read = (path: string): Promise<File | null> =>
  fileHandle(path)
    .then((handle) => handle.getFile())
    .catch(ifMissing(null));

export async function openMediaFiles(onError: (error: unknown) => void): Promise<MediaFiles> {
  // Asks the browser not to evict the clips. Not awaited, as Firefox waits for the user's answer.
  navigator.storage.persist().catch(onError);

  // An object URL shows the file as it was, and lives until it is revoked.
  const urls = new Map<string, { url: string; version: string }>();
  function forget(path: string): void {
    const known = urls.get(path);
    if (known) URL.revokeObjectURL(known.url);
    urls.delete(path);
  }

  return {
    async uri(path) {
      const file = await read(path);
      if (!file) throw new Error(`${path} is missing`);
      const version = `${file.size} ${file.lastModified}`;
      const known = urls.get(path);
      if (known?.version === version) return known.url;
      forget(path);
      const url = URL.createObjectURL(file);
      urls.set(path, { url, version });
      return url;
    },
    size: async (path) => (await read(path))?.size ?? null,
    write: writeFile,
    readText: async (path) => (await read(path))?.text() ?? null,
    async move(from, to) {
      const names = to.split('/');
      const file = (await fileHandle(from)) as MovableFile;
      await file.move(await folderHandle(names.slice(0, -1), true), names[names.length - 1]);
      forget(from);
    },
    async remove(path) {
      const names = path.split('/');
      await folderHandle(names.slice(0, -1))
        .then((folder) => folder.removeEntry(names[names.length - 1], { recursive: true }))
        .catch(ifMissing(undefined));
      forget(path);
    },
    async list(folder) {
      const handle = await folderHandle(folder.split('/')).catch(ifMissing(null));
      const names: string[] = [];
      for await (const name of handle?.keys() ?? []) names.push(name);
      return names;
    },
    async freeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  };
}
