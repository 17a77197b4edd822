import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

import { NOTHING, type Tally, withExit } from './tally';
import { cachePath, ROOT } from '../lib/paths';

/** Runs one step's programs, with their output in a log, so that steps side by side stay readable. */
export type Programs = {
  /** A check is no test: it adds to the count only by failing. */
  check(command: string, ...args: string[]): Promise<Tally>;
  test(tallyOf: (report: unknown) => Tally, command: string, ...args: string[]): Promise<Tally>;
  reportPath: string;
  output(): string;
};

/** A `yielding` step takes only the processor time that the others leave. */
export function programsFor(step: string, yielding: boolean): Programs {
  const reportPath = cachePath('test-reports', `${step}.json`);
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath };
  const logPath = cachePath('test-reports', `${step}.log`);
  mkdirSync(cachePath('test-reports'), { recursive: true });
  const log = openSync(logPath, 'w');

  async function succeeds(command: string, args: string[]): Promise<boolean> {
    const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', log, log], env });
    if (yielding && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    // A program that cannot be installed ends the run while other steps are under way.
    process.once('exit', () => child.kill());
    const [status] = await once(child, 'close');
    return status === 0;
  }

  return {
    reportPath,
    output: () => readFileSync(logPath, 'utf8'),
    check: async (command, ...args) => withExit(NOTHING, await succeeds(command, args)),
    async test(tallyOf, command, ...args) {
      rmSync(reportPath, { force: true });
      const succeeded = await succeeds(command, args);
      if (!existsSync(reportPath)) return withExit(NOTHING, false);
      return withExit(tallyOf(JSON.parse(readFileSync(reportPath, 'utf8'))), succeeded);
    },
  };
}
