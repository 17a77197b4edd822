import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { unzipSync } from 'fflate';

import { fileHandle } from '@/device/files/opfs-handles';
import { driverOver } from '@/device/files/sqlite-driver';

import type { RegionDevice } from './region-device.types';

async function bytesAt(path: string): Promise<Uint8Array> {
  const file = await (await fileHandle(path)).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

async function save(stream: ReadableStream, path: string): Promise<void> {
  await stream.pipeTo(await (await fileHandle(path, true)).createWritable());
}

/** A browser has no engine and no full-text search, so its regions give streets and names. */
export const regionDevice: RegionDevice = {
  engine: null,
  nativePath: (path) => path,

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { bytes: file.size, saveAs: (path) => save(file.stream(), path) } : null);
      };
      input.click();
    }),

  async download(url, path, { signal, onProgress }) {
    const { ok, status, headers, body } = await fetch(url, { signal });
    if (!ok || !body) throw new Error(`response has status ${status}`);
    let done = 0;
    const counted = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        onProgress((done += chunk.length), Number(headers.get('content-length')));
        stream.enqueue(chunk);
      },
    });
    await save(body.pipeThrough(counted), path);
  },

  async listZip(path) {
    const entries: { name: string; bytes: number }[] = [];
    unzipSync(await bytesAt(path), {
      filter({ name, originalSize }) {
        entries.push({ name, bytes: originalSize });
        return false;
      },
    });
    return entries;
  },

  async unzip(path, name, folder) {
    const unpacked = unzipSync(await bytesAt(path), { filter: (entry) => entry.name === name });
    await save(new Blob([unpacked[name] as BlobPart]).stream(), `${folder}/${name}`);
  },

  md5: async (path) => bytesToHex(md5(await bytesAt(path))),

  async openDatabase(path) {
    const connection = await deserializeDatabaseAsync(await bytesAt(path), {
      useNewConnection: true,
    });
    return { query: driverOver(connection).query, close: () => connection.closeAsync() };
  },
};
