import { jestTally, NOTHING, playwrightTally, sumOf, tallyText, withExit } from './tally';

test('the closing line sums both runners, with broken suites and flaky tests as failures', () => {
  const tallies = [
    jestTally({
      numPassedTests: 40,
      numFailedTests: 1,
      numRuntimeErrorTestSuites: 2,
      numPendingTests: 3,
      numTodoTests: 1,
    }),
    playwrightTally({ stats: { expected: 7, unexpected: 4, flaky: 8, skipped: 16 } }),
  ];
  expect(tallyText(sumOf(tallies))).toBe('47 passed, 15 failed, 20 skipped');
});

test('a runner that fails without a failed test is one failure', () => {
  expect(withExit({ ...NOTHING, passed: 5 }, false)).toEqual({ passed: 5, failed: 1, skipped: 0 });
  expect(withExit({ ...NOTHING, failed: 3 }, false).failed).toBe(3);
  expect(withExit(NOTHING, true).failed).toBe(0);
});

test('a report of another shape is an error, not a count of zero', () => {
  expect(() => jestTally({ success: true })).toThrow();
  expect(() => playwrightTally({ suites: [] })).toThrow();
});
