import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Zip, ZipPassThrough } from 'fflate';

import { fileHandle, folderHandle } from '@/device/files/opfs-handles';
import { PlainError } from '@/utils/errors';

const CHUNK_BYTES = 2 ** 20;
/** fflate writes no ZIP64. */
const LARGEST_ZIP_BYTES = 4.2e9;

async function* chunksOf(path: string, signal: AbortSignal): AsyncGenerator<Uint8Array> {
  const file = await (await fileHandle(path)).getFile();
  for (let at = 0; at < file.size; at += CHUNK_BYTES) {
    signal.throwIfAborted();
    yield new Uint8Array(await file.slice(at, at + CHUNK_BYTES).arrayBuffer());
  }
}

export async function hashOf(path: string, signal: AbortSignal): Promise<string> {
  const hash = sha256.create();
  for await (const chunk of chunksOf(path, signal)) hash.update(chunk);
  return bytesToHex(hash.digest());
}

async function* pathsIn(folder: string): AsyncGenerator<string> {
  for await (const { name, kind } of (await folderHandle(folder.split('/'))).values()) {
    if (kind === 'file') yield `${folder}/${name}`;
    else yield* pathsIn(`${folder}/${name}`);
  }
}

export async function zip(folder: string, outPath: string, signal: AbortSignal): Promise<void> {
  const out = await (await fileHandle(outPath, true)).createWritable();
  const ready: Uint8Array<ArrayBuffer>[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk as Uint8Array<ArrayBuffer>);
  });
  let bytes = 0;
  async function flush(): Promise<void> {
    const blob = new Blob(ready.splice(0));
    bytes += blob.size;
    if (bytes > LARGEST_ZIP_BYTES)
      throw new PlainError('A browser packs at most 4 GB. Choose a shorter stretch.');
    await out.write(blob);
  }

  try {
    for await (const path of pathsIn(folder)) {
      const entry = new ZipPassThrough(path.slice(folder.length + 1));
      archive.add(entry);
      for await (const chunk of chunksOf(path, signal)) {
        entry.push(chunk);
        await flush();
      }
      entry.push(new Uint8Array(), true);
    }
    archive.end();
    await flush();
    await out.close();
  } catch (error) {
    await out.abort();
    throw error;
  }
}
