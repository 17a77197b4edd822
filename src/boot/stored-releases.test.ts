import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';

import { rowsOf } from '#test/rig';
import * as schema from '@/db/schema';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';
import { createGuidance } from '@/features/guidance/guidance';
import { createObservable } from '@/utils/observable';

// Each folder holds what one release stored: its database, its settings, and the rows and files
// that it read back. They are never edited.
test.each(readdirSync('test/fixtures'))('what release %s stored opens whole', async (release) => {
  const read = (name) => readFileSync(`test/fixtures/${release}/${name}`);
  const { savedAtMs, files, rows } = JSON.parse(read('contents.json'));
  const settings = JSON.parse(read('settings.json'));
  const disk = createVirtualDisk();
  for (const [path, file] of Object.entries(files)) disk.entries.set(path, file);

  const rig = await startRig({
    settings,
    disk,
    clock: createManualClock(savedAtMs + 60_000),
    devices: () => ({ sql: nodeSqlDriver(new Sqlite(read('dashcam.db'))) }),
  });
  await rig.recovered;

  expect(rig.core.settings.get()).toMatchObject(settings);
  for (const [name, expected] of Object.entries(rows)) {
    expect(expected).not.toHaveLength(0);
    expect(await rowsOf(rig, schema[name])).toMatchObject(expected);
  }
  const isOwn = ([path]) => path in files || !path.endsWith('.json');
  expect(Object.fromEntries([...disk.entries].filter(isOwn))).toEqual(files);
  expect(rig.core.notices.standing.get()).toEqual([]);

  const silence = async () => {};
  const guidance = await createGuidance({
    ...rig.core,
    speech: { say: silence, stop: silence },
    online: createObservable(true),
  });
  expect(guidance.route.get()).toMatchObject(rows.routes[0]);
});
