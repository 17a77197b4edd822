import { writeIcons } from './assets/icons';
import { writeTones } from './assets/tones';
import { runCommand } from './lib/command';

runCommand('assets', async () => {
  writeIcons();
  writeTones();
});
