import { resolutionText, smallCapWarning } from './storage-forecast';

test('each resolution says what an hour takes', () => {
  expect(['low', 'medium', 'high'].map(resolutionText)).toEqual([
    '720p, about 1.8 GB an hour',
    '1080p, about 3.6 GB an hour',
    '2160p, about 13.5 GB an hour',
  ]);
});

test('the warning ends at the cap that it names', () => {
  const longest = { resolution: 'high', clipMinutes: 60 };
  expect(smallCapWarning({ ...longest, capGB: 40 })).toMatch(/13.5 GB each. Raise it to 41 GB/);
  expect(smallCapWarning({ ...longest, capGB: 41 })).toBeNull();
  expect(smallCapWarning({ resolution: 'medium', clipMinutes: 5, capGB: 1 })).toBeNull();
});
