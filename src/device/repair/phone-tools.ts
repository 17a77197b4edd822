import { File, FileMode } from 'expo-file-system';

import { phoneFfmpeg } from '@/device/ffmpeg/ffmpeg';

import type { RepairTools } from './repair.types';

const fileAt = (path: string): File => new File(`file://${encodeURI(path)}`);

/** The library reads and writes on the JS thread, so the repair asks it for little at a time. */
export const phoneRepairTools: RepairTools = {
  ffmpeg: phoneFfmpeg,
  write: (path, content) => fileAt(path).write(content),
  open(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    const size = handle.size ?? 0;
    return {
      size,
      read(at, length) {
        handle.offset = Math.min(at, size);
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
};
