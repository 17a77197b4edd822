import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

import { NOTHING, type Tally, withExit } from './tally';
import { cachePath, ROOT } from '../lib/paths';

/** Runs one step's programs, and holds their output back so that steps side by side stay readable. */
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
  const output: Buffer[] = [];

  async function succeeds(command: string, args: string[]): Promise<boolean> {
    const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'], env });
    if (yielding && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (data) => output.push(data));
    const [status] = await once(child, 'close');
    return status === 0;
  }

  return {
    reportPath,
    output: () => Buffer.concat(output).toString(),
    check: async (command, ...args) => withExit(NOTHING, await succeeds(command, args)),
    async test(tallyOf, command, ...args) {
      mkdirSync(cachePath('test-reports'), { recursive: true });
      rmSync(reportPath, { force: true });
      const succeeded = await succeeds(command, args);
      if (!existsSync(reportPath)) return withExit(NOTHING, false);
      return withExit(tallyOf(JSON.parse(readFileSync(reportPath, 'utf8'))), succeeded);
    },
  };
}
