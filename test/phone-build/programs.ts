import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT } from '../../scripts/lib/paths';

/** Runs one of Expo's programs offline, with none of the builder's own settings. */
export function runTool(program, args, { cwd = ROOT, env = {} } = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(DASHCAM_|GOOGLE_MAPS_|JEST_|NODE_ENV$)/.test(name),
  );
  return execFileSync(join(ROOT, 'node_modules/.bin', program), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...Object.fromEntries(inherited),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
}

export const autolinking = (...args) =>
  JSON.parse(runTool('expo-modules-autolinking', [...args, '--json']));

/** In a process of its own: V8's optimizing compiler needs gigabytes for the Swift grammar. */
export function syntaxErrors(language, source) {
  const parser = join(__dirname, 'syntax-errors.js');
  return JSON.parse(
    execFileSync(process.execPath, ['--liftoff-only', parser, language], { input: source }),
  );
}
