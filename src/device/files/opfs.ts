import type { WriteRequest, WriteResult } from './opfs-worker';

const MEDIA_FOLDER = 'media';

/** The browser's private file system, below the media folder. */
export async function folderHandle(
  names: string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [MEDIA_FOLDER, ...names])
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function fileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const names = path.split('/');
  return (await folderHandle(names.slice(0, -1), create)).getFileHandle(names[names.length - 1], {
    create,
  });
}

export type GrowingFile = {
  /** Resolves once the chunk would survive a kill. */
  append(chunk: Blob): Promise<void>;
  close(): Promise<void>;
};

const unclosed = new Map<string, Promise<void>>();
const answers = new Map<number, (result: WriteResult) => void>();
let writer: Worker | undefined;
let lastId = 0;

function startWriter(): Worker {
  const worker = new Worker(new URL('./opfs-worker', window.location.href));
  worker.onmessage = ({ data }: MessageEvent<WriteResult>) => answers.get(data.id)?.(data);
  worker.onerror = () => {
    writer = undefined;
    for (const [id, answer] of answers) answer({ id, error: 'the file writer did not start' });
  };
  return worker;
}

function ask(request: Omit<WriteRequest, 'id'>): Promise<void> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    answers.set(id, ({ error }) => {
      answers.delete(id);
      if (error) reject(new Error(error));
      else resolve();
    });
    (writer ??= startWriter()).postMessage({ ...request, id });
  });
}

/** A page's own writes land only when the file is closed; a worker's land at once. */
export function growFile(path: string): GrowingFile {
  const opened = fileHandle(path, true);
  let onClosed: () => void;
  unclosed.set(path, new Promise((resolve) => (onClosed = resolve)));
  return {
    append: async (chunk) => ask({ path, file: await opened, chunk }),
    async close() {
      try {
        await ask({ path, file: await opened, chunk: null });
      } finally {
        unclosed.delete(path);
        onClosed();
      }
    },
  };
}

export async function whenClosed(path: string): Promise<void> {
  await unclosed.get(path);
}
