import { closeSync, fstatSync, openSync, readSync, writeFileSync } from 'node:fs';

import type { RepairTools } from '@/device/repair/repair.types';

import { desktopFfmpeg } from '../overlay/desktop-ffmpeg';

/** Node's files and FFmpeg's own programs, in place of the phone's. */
export const desktopRepairTools: RepairTools = {
  ffmpeg: desktopFfmpeg,
  write: writeFileSync,
  open(path) {
    const descriptor = openSync(path, 'r');
    return {
      size: fstatSync(descriptor).size,
      read(at, length) {
        const { buffer, byteOffset } = Buffer.allocUnsafe(length);
        const bytes = new Uint8Array(buffer, byteOffset, length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, at));
      },
      close: () => closeSync(descriptor),
    };
  },
};
