import { messageOf } from '@/utils/errors';
import { createSerialQueue } from '@/utils/serial-queue';

/** Appends the chunk; without one, closes the file. */
export type WriteRequest = {
  id: number;
  path: string;
  file: FileSystemFileHandle;
  chunk: Blob | null;
};
export type WriteResult = { id: number; error?: string };

// TypeScript declares this in its worker library, which cannot be loaded beside the DOM's.
type SyncAccess = {
  getSize(): number;
  write(bytes: ArrayBuffer, options: { at: number }): number;
  flush(): void;
  close(): void;
};
type WorkerFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<SyncAccess> };

const queue = createSerialQueue();
const open = new Map<string, SyncAccess>();

async function perform({ path, file, chunk }: WriteRequest): Promise<void> {
  if (!chunk) {
    open.get(path)?.close();
    open.delete(path);
    return;
  }
  const access = open.get(path) ?? (await (file as WorkerFile).createSyncAccessHandle());
  open.set(path, access);
  const written = access.write(await chunk.arrayBuffer(), { at: access.getSize() });
  if (written !== chunk.size) throw new Error('the disk is full');
  access.flush();
}

self.onmessage = ({ data }: MessageEvent<WriteRequest>) =>
  queue(() => perform(data)).then(
    () => self.postMessage({ id: data.id }),
    (error) => self.postMessage({ id: data.id, error: messageOf(error) }),
  );
