import { parseCountry } from './country';

test.each([
  ['de', 'DE', true],
  [' United  kingdom ', 'GB', false],
  ['UK', 'GB', false],
  ['trinidad and tobago', 'TT', false],
  ["cote d'ivoire", 'CI', true],
  ['Germany', 'DE', true],
])('%s is %s', (text, code, drivesOnRight) => {
  expect(parseCountry(text)).toMatchObject({ code, drivesOnRight });
});

test.each(['', 'Atlantis', 'EU', 'XX'])('"%s" is refused', (text) => {
  expect(() => parseCountry(text)).toThrow('is not a country');
});
