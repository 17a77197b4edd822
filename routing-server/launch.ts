import { launchCommand, type LaunchedServer } from '../scripts/lib/launch-command';

/** For tests and benchmarks: the routing command on a free loopback port. */
export function launchRouting(map: string, ...args: string[]): Promise<LaunchedServer> {
  return launchCommand('scripts/routing.ts', [map, '--port', '0', ...args]);
}
