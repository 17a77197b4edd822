import { mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';

import { repairRecording } from '@/device/repair/repair';

import { runCommand } from './lib/command';
import { userPath } from './lib/paths';
import { desktopRepairTools } from './recover/desktop-tools';

const USAGE = 'usage: npm run -s recover -- KILLED.mp4 OUT.mp4 [--like CLIP.mp4]';

function checkPaths(inputPaths: string[], outPath: string): void {
  const out = statSync(outPath, { throwIfNoEntry: false });
  if (out && !out.isFile()) throw new Error(`${outPath} is not a file`);
  for (const path of inputPaths) {
    const input = statSync(path, { throwIfNoEntry: false });
    if (!input?.isFile()) throw new Error(`there is no file ${path}`);
    if (out?.ino === input.ino && out.dev === input.dev)
      throw new Error(
        `${outPath} is the recording itself, which is never changed; name another file`,
      );
  }
}

runCommand('recover', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { like: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const [path, outPath] = positionals.map(userPath);
  const likePath = values.like && userPath(values.like);
  checkPaths(likePath ? [path, likePath] : [path], outPath);

  const stopper = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopper.abort());
  // Beside the result, which then appears whole or not at all.
  mkdirSync(dirname(outPath), { recursive: true });
  const folder = mkdtempSync(join(dirname(outPath), '.recover-'));
  try {
    const result = join(folder, 'result.mp4');
    const job = { path, outPath: result, folder, likePath, always: true };
    const report = await repairRecording(desktopRepairTools, { ...job, signal: stopper.signal });
    renameSync(result, outPath);
    if (report.leftUnread)
      process.stderr.write(`recover: ${path} holds more data, in which no video was found\n`);
    return { output: outPath, ...report };
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
