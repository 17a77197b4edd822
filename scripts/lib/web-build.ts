import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { cachePath, ROOT } from './paths';

export type EditionName = 'release' | 'demo';

const SOURCES =
  /^(src|assets|drizzle|modules|patches|public|package-lock\.json|(app|babel|metro)\.config\.[jt]s)$/;

function sourcesDigest(): string {
  const hash = createHash('sha1').update(process.env.EXPO_PUBLIC_ROUTING_URL ?? '');
  const add = (path: string): void => {
    if (statSync(path).isDirectory()) for (const name of readdirSync(path)) add(join(path, name));
    else if (!path.includes('.test.')) hash.update(path).update(readFileSync(path));
  };
  for (const name of readdirSync(ROOT)) if (SOURCES.test(name)) add(join(ROOT, name));
  return hash.digest('hex');
}

/** Exports the browser build, unless the sources are as they were last time. Returns its folder. */
export function buildWeb(edition: EditionName): string {
  const folder = cachePath('web', edition);
  const stamp = `${folder}.digest`;
  const digest = sourcesDigest();
  if (existsSync(stamp) && existsSync(folder) && readFileSync(stamp, 'utf8') === digest)
    return folder;

  rmSync(stamp, { force: true });
  process.stderr.write(`Building the ${edition} edition for the browser…\n`);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        DASHCAM_EDITION: edition,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(stamp, digest);
  return folder;
}
