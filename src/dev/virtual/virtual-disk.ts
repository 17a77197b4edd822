import type { MediaFiles } from '@/device/files/files.types';
import type { FootageReader, VideoFormat } from '@/device/footage/footage.types';
import { BYTES_PER_GB } from '@/utils/units';

export type VirtualFile = {
  size: number;
  /** What of a video plays; a file without it does not. */
  footageSec?: number;
  /** What lies past the index of a video that was cut off. */
  hiddenSec?: number;
  format?: VideoFormat;
  text?: string;
};

export type VirtualDisk = MediaFiles &
  FootageReader & { entries: Map<string, VirtualFile>; capacityBytes: number };

const THUMBNAIL_BYTES = 20_000;

/** Keeps sizes and lengths, not bytes, so hours of video cost no memory. */
export function createVirtualDisk(capacityBytes = 256 * BYTES_PER_GB): VirtualDisk {
  const entries = new Map<string, VirtualFile>();
  const inside = (folder: string): string[] =>
    [...entries.keys()].filter((path) => path.startsWith(`${folder}/`));

  const disk: VirtualDisk = {
    entries,
    capacityBytes,
    async uri(path) {
      if (!entries.has(path)) throw new Error(`${path} is missing`);
      return `virtual:${path}`;
    },
    size: async (path) => entries.get(path)?.size ?? null,
    async write(path, content) {
      const size = content.length;
      entries.set(path, typeof content === 'string' ? { size, text: content } : { size });
    },
    readText: async (path) => entries.get(path)?.text ?? null,
    async move(from, to) {
      const file = entries.get(from);
      if (!file) throw new Error(`${from} is missing`);
      entries.delete(from);
      entries.set(to, file);
    },
    async remove(path) {
      for (const each of [path, ...inside(path)]) entries.delete(each);
    },
    list: async (folder) => [
      ...new Set(inside(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    async freeBytes() {
      let free = disk.capacityBytes;
      for (const file of entries.values()) free -= file.size;
      return free;
    },
    async durationSec(path) {
      const footageSec = entries.get(path)?.footageSec;
      if (!footageSec) throw new Error('the file does not play');
      return footageSec;
    },
    async format(path) {
      await disk.durationSec(path);
      return entries.get(path)?.format ?? { longPx: 1920, hasAudio: false };
    },
    async repair(path, outPath) {
      const { hiddenSec, footageSec = 0, ...file } = entries.get(path) ?? { size: 0 };
      if (!footageSec && !hiddenSec) throw new Error('the file holds no video');
      if (!hiddenSec) return null;
      entries.set(outPath, { ...file, footageSec: footageSec + hiddenSec });
      return { durationSec: footageSec + hiddenSec, estimatedFromSec: footageSec };
    },
    async writeThumbnail(path, thumbPath) {
      await disk.durationSec(path);
      entries.set(thumbPath, { size: THUMBNAIL_BYTES });
    },
  };
  return disk;
}
