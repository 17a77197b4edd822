import { Input, MP4, QTFF, UrlSource, WEBM } from 'mediabunny';

import type { WatchFrameRate } from './player.types';

const SAMPLED_FRAMES = 90;

/** A browser's player does not tell the rate, so it is read from the file's first frames. */
export const watchFrameRate: WatchFrameRate = (_video, uri, onEvent) => {
  const input = new Input({ source: new UrlSource(uri), formats: [MP4, QTFF, WEBM] });
  async function read(): Promise<void> {
    const stats = await (await input.getPrimaryVideoTrack())?.computePacketStats(SAMPLED_FRAMES);
    const framesPerSec = stats?.averagePacketRate;
    if (framesPerSec && !input.disposed) onEvent({ kind: 'frameRate', framesPerSec });
  }
  // A file that cannot be read is reported by the player itself.
  void Promise.allSettled([read()]).then(() => input.dispose());
  return { remove: () => input.dispose() };
};
