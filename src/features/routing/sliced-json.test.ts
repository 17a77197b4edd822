import fc from 'fast-check';

import { atOnce } from '@/utils/pacing';

import { parseInSlices } from './sliced-json';

const outcome = (parse) => {
  try {
    return parse();
  } catch {
    return 'refused';
  }
};

test('any text is read as JSON.parse reads it, whole or cut off', () => {
  const awkward = fc.string({ unit: fc.constantFrom('{', '}', '"', '\\', 'a') });
  const values = fc.object({ key: awkward, values: [awkward, fc.integer()], maxDepth: 5 });
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 4 }), fc.nat(3), (value, depth, cut) => {
      const whole = JSON.stringify(value, null, 1);
      const text = whole.slice(0, whole.length - cut * cut);
      expect(outcome(() => atOnce(parseInSlices(text, depth)))).toEqual(
        outcome(() => JSON.parse(text)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a long text pauses often', () => {
  const text = JSON.stringify({ steps: Array(1000).fill({ line: 'x'.repeat(1000) }) });
  expect([...parseInSlices(text, 2)].length).toBeGreaterThan(30);
});
