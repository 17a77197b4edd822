import { getThumbnailAsync } from 'expo-video-thumbnails';

import { probeVideo } from '@/device/ffmpeg/ffmpeg';
import { moveIn, nativePath } from '@/device/files/files';
import type { MediaFiles } from '@/device/files/files.types';
import { phoneRepairTools } from '@/device/repair/phone-tools';
import { repairRecording } from '@/device/repair/repair';

import type { FootageReader } from './footage.types';

/** The library gives a full-size frame, so the quality is what keeps the file small. */
const THUMBNAIL_QUALITY = 0.3;

export function createFootageReader(files: MediaFiles): FootageReader {
  return {
    durationSec: async (path) => (await probeVideo(nativePath(path))).durationSec,
    async format(path) {
      const { width, height, audioCodec } = await probeVideo(nativePath(path));
      return { longPx: Math.max(width, height), hasAudio: audioCodec !== null };
    },
    async repair(path, outPath, likePath) {
      await files.write(outPath, '');
      const report = await repairRecording(phoneRepairTools, {
        path: nativePath(path),
        outPath: nativePath(outPath),
        folder: nativePath(outPath).replace(/\/[^/]*$/, ''),
        likePath: likePath && nativePath(likePath),
      });
      if (report.leftUnread)
        throw new Error('The file holds more data, in which no video was found');
      return report.cutOff ? report : null;
    },
    async writeThumbnail(path, thumbPath) {
      const { uri } = await getThumbnailAsync(await files.uri(path), {
        time: 0,
        quality: THUMBNAIL_QUALITY,
      });
      await moveIn(uri, thumbPath);
    },
  };
}
