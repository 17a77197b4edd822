import { whenClosed } from '@/device/files/opfs';
import { fileHandle } from '@/device/files/opfs-handles';

import type { MeasureVideo } from './measure-video.types';

async function peakDbOf(file: File): Promise<number> {
  const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(
    await file.arrayBuffer(),
  );
  const peak = sound
    .getChannelData(0)
    .reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return 20 * Math.log10(Math.min(1, peak));
}

export const measureVideo: MeasureVideo = async (path) => {
  await whenClosed(path);
  const file = await (await fileHandle(path)).getFile();
  const { BlobSource, Input, MP4 } = await import('mediabunny');
  const input = new Input({ source: new BlobSource(file), formats: [MP4] });
  try {
    const video = await input.getPrimaryVideoTrack();
    if (!video) throw new Error('The file holds no video');
    return {
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      durationSec: await video.computeDuration(),
      framesPerSec: (await video.computePacketStats()).averagePacketRate,
      peakDb: (await input.getPrimaryAudioTrack()) ? await peakDbOf(file) : null,
    };
  } finally {
    input.dispose();
  }
};
