import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { repairRecording, type RepairReport } from '@/device/repair/repair';

import { runCommand } from './lib/command';
import { checkPaths, writeWhole } from './lib/output-file';
import { userPath } from './lib/paths';
import { desktopRepairTools } from './recover/desktop-tools';

const USAGE = 'usage: npm run -s recover -- KILLED.mp4 OUT.mp4 [--like CLIP.mp4]';

runCommand('recover', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { like: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const [path, output] = positionals.map(userPath);
  const likePath = values.like && userPath(values.like);
  checkPaths(path, output);
  if (likePath) checkPaths(likePath, output);

  let report: RepairReport | undefined;
  await writeWhole(output, async (folder, signal) => {
    const job = { path, outPath: join(folder, 'result.mp4'), folder, likePath, signal };
    report = await repairRecording(desktopRepairTools, { ...job, always: true }).catch((error) => {
      throw new Error(`${path}: ${error.message}`);
    });
    return job.outPath;
  });
  if (report?.leftUnread)
    process.stderr.write(`recover: ${path} holds more data, in which no video was found\n`);
  return { output, ...report };
});
