import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT } from './paths';

export type LaunchedServer = {
  url: string;
  /** All that the command has printed so far. */
  output(): string;
  stop(): Promise<void>;
};

/** For tests: runs a command until it prints an address, or rejects with what it printed. */
export function launchCommand(
  script: string,
  args: string[],
  env: object = {},
): Promise<LaunchedServer> {
  const command = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
  const closed = once(command, 'close');
  let output = '';
  return new Promise((resolve, reject) => {
    closed.then(([code]) => reject(new Error(`Exit code ${code}. ${output}`)), reject);
    for (const stream of [command.stdout, command.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const url = /(http:\/\/\S+)\n/.exec(output)?.[1];
        if (!url) return;
        resolve({
          url,
          output: () => output,
          async stop() {
            command.kill();
            await closed;
          },
        });
      });
    }
  });
}
