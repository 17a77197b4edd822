import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { ROOT } from '../lib/paths';

/** Runs `npm run -s signs` as a user would. */
export function runSigns(...args: string[]): SpawnSyncReturns<string> {
  return spawnSync('npm', ['run', '-s', 'signs', '--', ...args], { cwd: ROOT, encoding: 'utf8' });
}
