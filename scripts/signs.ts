import { runCommand } from './lib/command';
import { userPath } from './lib/paths';
import { readFolder } from './signs/read-folder';

runCommand('signs', async (args) => {
  if (args.length !== 1) throw new Error('name one folder of JPEGs: npm run -s signs -- FOLDER');
  return readFolder(userPath(args[0]));
});
