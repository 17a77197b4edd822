import type { MediaFiles } from '@/device/files/files.types';
import { whenClosed } from '@/device/files/opfs';
import { fileHandle } from '@/device/files/opfs-handles';

import type { FootageReader } from './footage.types';
import { jpegOf, withVideo } from './video-still';

const THUMBNAIL_WIDTH_PX = 480;

const fileAt = async (path: string): Promise<File> => (await fileHandle(path)).getFile();

export function createFootageReader(files: MediaFiles): FootageReader {
  async function read<T>(
    path: string,
    work: (video: HTMLVideoElement) => T | Promise<T>,
  ): Promise<T> {
    await whenClosed(path);
    return withVideo(await files.uri(path), work);
  }

  return {
    durationSec: (path) =>
      read(path, ({ duration }) => {
        if (!Number.isFinite(duration)) throw new Error('the file states no length');
        return duration;
      }),
    // Loaded only after a kill, as the library is large.
    format: async (path) => (await import('./remux')).formatOf(await fileAt(path)),
    async repair(path, outPath) {
      const { isFragmented, remux } = await import('./remux');
      const file = await fileAt(path);
      if (!(await isFragmented(file))) return null;
      const out = await fileHandle(outPath, true);
      const durationSec = await remux(file, {
        stream: await out.createWritable(),
        read: () => out.getFile(),
      });
      return { durationSec, estimatedFromSec: null };
    },
    async writeThumbnail(path, thumbPath) {
      const jpeg = await read(path, async (video) => {
        // Until it has been sought, a video that was never played may draw as black.
        video.currentTime = 0;
        await new Promise((resolve) => (video.onseeked = resolve));
        return jpegOf(video, THUMBNAIL_WIDTH_PX);
      });
      await files.write(thumbPath, jpeg);
    },
  };
}
