import type { MediaFiles } from '@/device/files/files.types';
import { fileHandle } from '@/device/files/opfs-handles';

import type { ExportKit } from './export-kit.types';

// Loaded at the first export, as the libraries are large.
const editor = () => import('./browser-editor');
const packer = () => import('./browser-packer');

const fileAt = async (path: string): Promise<File> => (await fileHandle(path)).getFile();

export function createExportKit(files: MediaFiles): ExportKit {
  return {
    encoders: [{ name: 'avc' }, { name: 'vp9' }],
    facts: async (path) => (await editor()).facts(path),
    countFrames: async (path) => (await editor()).countFrames(path),
    keyFrameSec: async (path, sec) => (await editor()).keyFrameSec(path, sec),
    join: async (film, watch) => (await editor()).join(film, watch),
    encode: async (film, encoding, watch) => (await editor()).encode(film, encoding, watch),
    saveFrame: async (frame, outPath) => files.write(outPath, await (await editor()).jpegAt(frame)),
    sha256: async (path, _folder, signal) => (await packer()).hashOf(path, signal),
    zip: async (folder, outPath, signal) => (await packer()).zip(folder, outPath, signal),
    copy: async (from, to) =>
      (await fileAt(from)).stream().pipeTo(await (await fileHandle(to, true)).createWritable()),
    async readBase64(path) {
      const bytes = new Uint8Array(await (await fileAt(path)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
