import { cachePath, userPath } from './paths';
import type { BuildOptions } from '../../routing-server/build-region';
import { parseCountry } from '../../routing-server/country';
import { exitOnSignals, parseHost, parsePort, withProgress } from '../../routing-server/terminal';

type Address = { host: string; port: number };
type Values = { host: string; port: string; cache: string; country?: string };
type Options = Record<'host' | 'port' | 'cache', { type: 'string'; default: string }> & {
  country: { type: 'string' };
};

/** For `parseArgs`: the options of a command that builds a map and serves it, at `usual` unless told. */
export function mapOptions(usual: Address): Options {
  return {
    host: { type: 'string', default: usual.host },
    port: { type: 'string', default: String(usual.port) },
    country: { type: 'string' },
    cache: { type: 'string', default: cachePath('routing') },
  };
}

export function addressOf({ host, port }: Values): Address {
  return { host: parseHost(host), port: parsePort(port) };
}

/** Runs `build` with its progress shown. Ctrl+C leaves nothing unfinished behind. */
export function buildMap<T>(
  map: string,
  values: Values,
  build: (options: BuildOptions) => Promise<T>,
): Promise<T> {
  const country = values.country === undefined ? undefined : parseCountry(values.country);
  exitOnSignals();
  return withProgress((progress) =>
    build({ map: userPath(map), cache: userPath(values.cache), country, progress }),
  );
}
