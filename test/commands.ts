import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '../scripts/lib/command';

/** Runs a script in a process of its own, for a user who is in `folder`. */
export const spawnCommand = (script, folder, args) =>
  spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });

/** The same for a command's function, in this process, which saves loading the app again. */
export async function callCommand(main, folder, args) {
  const result = { status: 0, stdout: '', stderr: '' };
  const streamTo = (name, onWrite) =>
    jest.spyOn(process, name, 'get').mockReturnValue({
      write(text) {
        result[name] += text;
        onWrite?.();
      },
    });
  jest.replaceProperty(process, 'argv', ['node', main.name, ...args]);
  jest.replaceProperty(process, 'env', { ...process.env, INIT_CWD: folder });
  await new Promise((resolve) => {
    streamTo('stdout', resolve);
    streamTo('stderr');
    jest.spyOn(process, 'exit').mockImplementation((status) => resolve((result.status = status)));
    runCommand(main.name, main);
  });
  jest.restoreAllMocks();
  return result;
}

export function expectRefusal({ status, stdout, stderr }, cause) {
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(cause), '']);
}

/** Writes `drive/gps.csv` into the folder, with every fix heading east. */
export function writeDrive(folder, fixes) {
  const rows = fixes.map(
    ({ tSec, lat, lon, speedMps }) => `${tSec},${lat},${lon},${speedMps},90,5\n`,
  );
  mkdirSync(join(folder, 'drive'));
  writeFileSync(
    join(folder, 'drive/gps.csv'),
    `t_s,lat,lon,speed_mps,heading_deg,accuracy_m\n${rows.join('')}`,
  );
}
