import { writeIcons } from './assets/icons';
import { writeLicences } from './assets/licences';
import { writeTones } from './assets/tones';
import { runCommand } from './lib/command';

runCommand('assets', async () => {
  writeIcons();
  writeTones();
  await writeLicences();
});
