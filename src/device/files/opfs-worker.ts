import { messageOf } from '@/utils/errors';
import { createSerialQueue } from '@/utils/serial-queue';

import { fileHandle } from './opfs-handles';

/** Appends the chunk; without one, closes the file. */
type Append = { path: string; chunk: Blob | null };
type Replace = { path: string; content: Uint8Array | string };

export type WriteRequest = Append | Replace;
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

async function append({ path, chunk }: Append): Promise<void> {
  if (!chunk) {
    open.get(path)?.close();
    open.delete(path);
    return;
  }
  const access =
    open.get(path) ??
    (await ((await fileHandle(path, true)) as WorkerFile).createSyncAccessHandle());
  open.set(path, access);
  const written = access.write(await chunk.arrayBuffer(), { at: access.getSize() });
  if (written !== chunk.size) throw new Error('the disk is full');
  access.flush();
}

async function replace({ path, content }: Replace): Promise<void> {
  const stream = await (await fileHandle(path, true)).createWritable();
  await stream.write(content as Uint8Array<ArrayBuffer> | string);
  await stream.close();
}

self.onmessage = ({ data: { id, request } }: MessageEvent<{ id: number; request: WriteRequest }>) =>
  ('content' in request ? replace(request) : queue(() => append(request))).then(
    () => self.postMessage({ id }),
    (error) => self.postMessage({ id, error: messageOf(error) }),
  );
