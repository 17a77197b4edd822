import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { runCommand } from './lib/command';
import { cachePath, ROOT } from './lib/paths';
import {
  jestTally,
  NOTHING,
  playwrightTally,
  sumOf,
  type Tally,
  tallyText,
  withExit,
} from './test/tally';
import { provideChromium, provideFfmpeg, provideRuff, RUFF_COMMAND } from './test/tools';

const REPORT = cachePath('test-report.json');

function succeeds(command: string, args: string[]): boolean {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', env });
  if (error) throw new Error(`${command} did not run: ${error.message}`);
  return status === 0;
}

/** A check is no test: it adds to the count only by failing. */
const check = (command: string, ...args: string[]): Tally =>
  withExit(NOTHING, succeeds(command, args));

function runTests(tallyOf: (report: unknown) => Tally, command: string, args: string[]): Tally {
  mkdirSync(cachePath(), { recursive: true });
  rmSync(REPORT, { force: true });
  const succeeded = succeeds(command, args);
  if (!existsSync(REPORT)) return withExit(NOTHING, false);
  return withExit(tallyOf(JSON.parse(readFileSync(REPORT, 'utf8'))), succeeded);
}

const runJest = (...args: string[]): Tally =>
  runTests(jestTally, 'jest', ['--ci', '--json', '--outputFile', REPORT, ...args]);

/** Only the model's training recipe is Python, so a developer without ruff is not held up. */
function lintPython(): Tally {
  const ruff = provideRuff();
  if (ruff)
    return sumOf([
      check(ruff, 'check', 'sign-model'),
      check(ruff, 'format', '--check', 'sign-model'),
    ]);
  console.error(`sign-model/ was not linted, as ruff is missing. Install it with: ${RUFF_COMMAND}`);
  return { ...NOTHING, [process.env.CI ? 'failed' : 'skipped']: 1 };
}

const STEPS: Record<string, { needs: (() => void)[]; run(): Tally }> = {
  lint: {
    needs: [],
    run: () =>
      sumOf([
        check('eslint', '.', '--max-warnings', '0'),
        check('prettier', '--check', '.'),
        lintPython(),
      ]),
  },
  types: { needs: [], run: () => check('tsc', '--noEmit') },
  jest: { needs: [provideFfmpeg], run: () => runJest() },
  browser: {
    needs: [provideFfmpeg, provideChromium],
    run: () => runTests(playwrightTally, 'playwright', ['test', '--reporter=list,json']),
  },
  phone: { needs: [], run: () => runJest('--config', 'test/phone-build/jest.config.js') },
};

runCommand('test', async (args) => {
  const all = Object.keys(STEPS);
  const unknown = args.find((name) => !all.includes(name));
  if (unknown !== undefined)
    throw new Error(`There is no step "${unknown}". The steps are: ${all.join(', ')}`);
  const chosen = all.filter((name) => args.length === 0 || args.includes(name));

  for (const provide of new Set(chosen.flatMap((name) => STEPS[name].needs))) provide();

  const results = chosen.map((name) => {
    console.log(`\n== ${name}`);
    const startMs = performance.now();
    return { name, tally: STEPS[name].run(), sec: (performance.now() - startMs) / 1000 };
  });

  console.log();
  for (const { name, tally, sec } of results) {
    console.log(`${name.padEnd(8)} ${tally.failed > 0 ? 'FAILED' : 'ok'} in ${Math.round(sec)} s`);
  }
  const total = sumOf(results.map(({ tally }) => tally));
  console.log(tallyText(total));
  if (total.failed > 0) process.exitCode = 1;
});
