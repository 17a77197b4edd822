import { existsSync } from 'node:fs';

import { sharedData } from '../scripts/lib/paths';

export { sharedData };

export function describeWithSharedData(title, suite) {
  if (existsSync(sharedData())) return describe(title, suite);
  process.stderr.write(`Skipped, as ../shared/data is absent: ${title}\n`);
  test.skip(`${title} (needs ../shared/data)`, () => {});
}
