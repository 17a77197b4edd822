import type { VideoEditor } from '@/device/export/export-kit.types';
import type { VideoFacts } from '@/device/ffmpeg/ffmpeg.types';
import type { LooseFile } from '@/features/export/loose-files';
import type { Span } from '@/features/timeline/trip';

import { desktopFfmpeg } from './desktop-ffmpeg';

const CUT_OFF_SEC = 0.25;

/** `name` is the user's path for the file. */
export type MeasuredVideo = Required<LooseFile> & { name: string; facts: VideoFacts };

/** A file that was cut off may state more than it holds, and what it lacks must show as missing. */
export async function measureVideo(
  kit: VideoEditor,
  name: string,
  filePath = name,
): Promise<MeasuredVideo> {
  const stated = await kit.facts(filePath).catch((error: Error) => {
    throw new Error(`${name}: ${error.message}`);
  });
  const { pictureSec, framesPerSec } = stated;
  const query = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time', '-of', 'csv=p=0'];
  const { output } = await desktopFfmpeg.probe(['-v', 'quiet', ...query, '-i', filePath]);
  const times = (output.match(/^-?[\d.]+/gm) ?? []).map(Number).sort((a, b) => a - b);
  if (!times.length) throw new Error(`${name} holds no frame`);
  const heldSec = times[times.length - 1] - times[0] + 1 / framesPerSec;
  const durationSec = pictureSec - heldSec > CUT_OFF_SEC ? heldSec : pictureSec;
  const facts = { ...stated, pictureSec: durationSec };
  return { name, filePath, facts, durationSec, lostSec: pictureSec - durationSec };
}

/** The time that the videos took to record, back to back. */
export function statedSpan(videos: MeasuredVideo[]): Span {
  const toSec = videos.reduce((sum, { durationSec, lostSec }) => sum + durationSec + lostSec, 0);
  return { fromSec: 0, toSec };
}
