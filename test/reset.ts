const resets = [];
const cleanUps = [];

/** Runs `reset` now and before each test, so that a fake starts as on a fresh install. */
export function beforeEachTest(reset, cleanUpAtEnd) {
  resets.push(reset);
  if (cleanUpAtEnd) cleanUps.push(cleanUpAtEnd);
  reset();
}

export function resetFakes() {
  for (const reset of resets) reset();
}

export function cleanUpFakes() {
  for (const cleanUp of cleanUps) cleanUp();
}
