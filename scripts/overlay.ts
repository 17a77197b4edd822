import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { filmedBy } from '@/features/export/loose-files';
import { makeStampedVideo } from '@/features/export/make-video';
import { loadReel } from '@/features/export/reel';

import { runCommand } from './lib/command';
import { checkPaths, writeWhole } from './lib/output-file';
import { userPath } from './lib/paths';
import { desktopEncoders, desktopTools } from './overlay/desktop-tools';
import {
  EXPORT_OPTIONS,
  EXPORT_USAGE,
  factsOf,
  readOptions,
  recordTimeline,
} from './overlay/load-subject';
import { readDrive } from './replay/drive';

runCommand('overlay', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: EXPORT_OPTIONS,
  });
  if (positionals.length !== 3)
    throw new Error(`usage: npm run -s overlay -- VIDEO DRIVE OUT.mp4 ${EXPORT_USAGE}`);
  const [filePath, drivePath, output] = positionals.map(userPath);
  checkPaths(filePath, output);

  const tools = desktopTools(desktopEncoders(values.encoder));
  const { pictureSec: durationSec } = await factsOf(tools.kit, filePath);
  const { start, ...look } = await readOptions(values, filePath);
  const drive = await recordTimeline(readDrive(drivePath), durationSec);
  const timeline = filmedBy(drive, [{ filePath, durationSec }], start);
  const reel = await loadReel(tools.kit, timeline.trip, timeline);

  let encoder = '';
  await writeWhole(output, async (folder, signal) => {
    const outPath = join(folder, 'result.mp4');
    const quality = values.small ? 'small' : 'full';
    encoder = await makeStampedVideo(tools, reel, {
      subject: { ...look, timeline },
      quality,
      folder,
      outPath,
      signal,
    });
    return outPath;
  });
  return { output, encoder, ...start, durationSec, fixes: timeline.fixes.length };
});
