import { parseArgs } from 'node:util';

import { CLIP_MINUTES, type Settings } from '@/features/preferences/settings';

import { runCommand } from './lib/command';
import { userPath } from './lib/paths';
import { readDrive } from './replay/drive';
import { replayGuidance } from './replay/guidance';
import { recordDrive } from './replay/record-drive';
import { readRouteFile } from './replay/route-file';

const USAGE = 'usage: npm run -s replay -- DRIVE [--clip-minutes N] [--route FILE]';

function settingsFor(minutes: string | undefined): Partial<Settings> {
  if (minutes === undefined) return {};
  const clipMinutes = CLIP_MINUTES.find((choice) => choice === Number(minutes));
  if (clipMinutes) return { clipMinutes };
  throw new Error(`--clip-minutes must be one of ${CLIP_MINUTES.join(', ')}, not "${minutes}"`);
}

runCommand('replay', async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'clip-minutes': { type: 'string' }, route: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const settings = settingsFor(values['clip-minutes']);
  const drive = readDrive(userPath(positionals[0]));
  const guidance =
    values.route === undefined
      ? []
      : await replayGuidance(readRouteFile(userPath(values.route)), drive);
  return { clips: await recordDrive(drive, settings), guidance };
});
