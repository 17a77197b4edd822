import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { File, Paths } from './expo-file-system';
import { fakeFfmpeg } from './ffmpeg-runner';

/** Leaves a JPEG in the cache folder, or rejects when the video does not play. */
export async function getThumbnailAsync(uri) {
  if (fakeFfmpeg.durationSec(fileURLToPath(uri)) === null)
    throw new Error('Could not generate thumbnail');
  const thumbnail = new File(Paths.cache, `${randomUUID()}.jpg`);
  thumbnail.write('thumbnail');
  return { uri: thumbnail.uri, width: 1920, height: 1080 };
}
