import fc from 'fast-check';

import { clamp, countUpTo } from './numbers';

test('clamp keeps a value within its bounds', () => {
  expect([-1, 3, 9].map((value) => clamp(value, 0, 5))).toEqual([0, 3, 5]);
});

test('countUpTo counts what a scan would, equal keys included', () => {
  const small = fc.integer({ min: -9, max: 9 });
  fc.assert(
    fc.property(fc.array(small), small, (keys, limit) => {
      keys.sort((a, b) => a - b);
      const scanned = keys.filter((key) => key <= limit).length;
      const items = keys.map((key) => ({ key }));
      expect(countUpTo(keys, limit)).toBe(scanned);
      expect(countUpTo(items, limit, (item) => item.key)).toBe(scanned);
    }),
    { seed: 1 },
  );
});
