const resets = [];

/** Runs `reset` now and before each test, so that a fake starts as on a fresh install. */
export function beforeEachTest(reset) {
  resets.push(reset);
  reset();
}

export function resetFakes() {
  for (const reset of resets) reset();
}
