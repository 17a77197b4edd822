import { runCommand } from './lib/command';
import { type Programs, programsFor } from './test/programs';
import { jestTally, NOTHING, playwrightTally, sumOf, type Tally, tallyText } from './test/tally';
import { provideChromium, provideFfmpeg, provideRuff, RUFF_COMMAND } from './test/tools';

type Step = {
  needs: (() => void)[];
  /** It records in real time, so the other steps give way to it. */
  realTime?: true;
  run(programs: Programs): Promise<Tally>;
};

const runJest = ({ test, reportPath }: Programs, ...args: string[]): Promise<Tally> =>
  test(jestTally, 'jest', '--ci', '--json', '--outputFile', reportPath, ...args);

/** Only the model's training recipe is Python, so a developer without ruff is not held up. */
async function lintPython({ check }: Programs): Promise<Tally> {
  const ruff = provideRuff();
  if (ruff)
    return sumOf([
      await check(ruff, 'check', 'sign-model'),
      await check(ruff, 'format', '--check', 'sign-model'),
    ]);
  console.error(`sign-model/ was not linted, as ruff is missing. Install it with: ${RUFF_COMMAND}`);
  return { ...NOTHING, [process.env.CI ? 'failed' : 'skipped']: 1 };
}

/** Those that need no program come first, and run while the others' are installed. */
const STEPS: Record<string, Step> = {
  phone: {
    needs: [],
    run: (programs) => runJest(programs, '--config', 'test/phone-build/jest.config.js'),
  },
  types: { needs: [], run: ({ check }) => check('tsc', '--noEmit') },
  lint: {
    needs: [provideRuff],
    run: async (programs) =>
      sumOf([
        await programs.check('eslint', '.', '--max-warnings', '0'),
        await programs.check('prettier', '--check', '.'),
        await lintPython(programs),
      ]),
  },
  jest: { needs: [provideFfmpeg], run: (programs) => runJest(programs, '--maxWorkers=100%') },
  browser: {
    needs: [provideFfmpeg, provideChromium],
    realTime: true,
    run: ({ test }) => test(playwrightTally, 'playwright', 'test', '--reporter=list,json'),
  },
};

async function runStep(name: string): Promise<{ tally: Tally; verdict: string }> {
  for (const provide of STEPS[name].needs) provide();
  const programs = programsFor(name, !STEPS[name].realTime);
  const startMs = performance.now();
  const tally = await STEPS[name].run(programs);
  const sec = Math.round((performance.now() - startMs) / 1000);
  console.log(`\n== ${name}\n${programs.output()}`);
  return { tally, verdict: `${name.padEnd(8)} ${tally.failed > 0 ? 'FAILED' : 'ok'} in ${sec} s` };
}

runCommand('test', async (args) => {
  const all = Object.keys(STEPS);
  const unknown = args.find((name) => !all.includes(name));
  if (unknown !== undefined)
    throw new Error(`There is no step "${unknown}". The steps are: ${all.join(', ')}`);
  const chosen = all.filter((name) => args.length === 0 || args.includes(name));

  console.log(
    `Running ${chosen.join(', ')}. Each prints when it ends; .cache/test-reports has the logs.`,
  );
  const results = await Promise.all(chosen.map(runStep));

  for (const { verdict } of results) console.log(verdict);
  const total = sumOf(results.map(({ tally }) => tally));
  console.log(tallyText(total));
  if (total.failed > 0) process.exitCode = 1;
});
