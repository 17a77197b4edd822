import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { makeStampedVideo } from '@/features/export/make-video';

import { desktopEncoders, desktopTools } from './desktop-tools';
import { EXPORT_OPTIONS, EXPORT_USAGE, loadSubject } from './load-subject';
import { measureVideo, statedSpan } from './measure-video';
import { checkPaths, writeWhole } from '../lib/output-file';
import { userPath } from '../lib/paths';

const USAGE = `usage: npm run -s overlay -- VIDEO DRIVE OUT.mp4 ${EXPORT_USAGE}`;

export async function stampVideo(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: EXPORT_OPTIONS,
  });
  if (positionals.length !== 3) throw new Error(USAGE);
  const [path, drivePath, output] = positionals.map(userPath);
  checkPaths(path, output);

  const tools = desktopTools(desktopEncoders(values.encoder));
  const videos = [await measureVideo(tools.kit, path)];
  const { reel, start, ...order } = await loadSubject(
    tools.kit,
    values,
    drivePath,
    videos,
    statedSpan(videos),
  );

  let encoder = '';
  await writeWhole(output, async (folder, signal) => {
    const outPath = join(folder, 'result.mp4');
    encoder = await makeStampedVideo(tools, reel, { ...order, folder, outPath, signal });
    return outPath;
  });
  const durationSec = Number(videos[0].durationSec.toFixed(3));
  return { output, encoder, ...start, durationSec, fixes: order.subject.timeline.fixes.length };
}
