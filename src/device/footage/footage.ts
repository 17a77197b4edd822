import { getThumbnailAsync } from 'expo-video-thumbnails';

import { probeVideo } from '@/device/ffmpeg/ffmpeg';
import { moveIn, nativePath } from '@/device/files/files';
import type { MediaFiles } from '@/device/files/files.types';

import type { FootageReader } from './footage.types';

/** The library gives a full-size frame, so the quality is what keeps the file small. */
const THUMBNAIL_QUALITY = 0.3;

export function createFootageReader(files: MediaFiles): FootageReader {
  return {
    durationSec: async (path) => (await probeVideo(nativePath(path))).durationSec,
    async writeThumbnail(path, thumbPath) {
      const { uri } = await getThumbnailAsync(await files.uri(path), {
        time: 0,
        quality: THUMBNAIL_QUALITY,
      });
      await moveIn(uri, thumbPath);
    },
  };
}
