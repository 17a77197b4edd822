import shown from '@/features/settings/licence-texts.json';

import { collectLicences } from './licences';

test('the notices match the installed libraries (to bring them up to date: npm run assets)', () => {
  const installed = collectLicences();
  const summary = (file) => file.libraries.map(({ name, licence }) => `${name} ${licence}`);
  expect(summary(shown)).toEqual(summary(installed));
  expect(shown).toEqual(installed);
});
