import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { openDatabaseFile } from '@/db/database-file';
import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlFiles } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';
import { messageOf } from '@/utils/errors';

import { clipsOf, crash, drive } from './rig';

// A program, run where `folder` is a small disk of its own. The database and the reserve lie on it.
// It takes the disk's last byte before each step, and prints what came of the steps.
const [folder, mode] = process.argv.slice(2);
const at = (path) => join(folder, path);

const files = {
  list: async (path) => (fs.existsSync(at(path)) ? fs.readdirSync(at(path)) : []),
  size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
  remove: async (path) => fs.rmSync(at(path)),
  freeBytes: async () => fs.statfsSync(folder).bavail * fs.statfsSync(folder).bsize,
  async write(path, content) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    fs.writeFileSync(at(path), content);
  },
};

function fillDisk() {
  try {
    for (;;) fs.appendFileSync(at('filler'), Buffer.alloc(2 ** 20));
  } catch (error) {
    if (error.code !== 'ENOSPC') throw error;
  }
}

const disk = createVirtualDisk();
const clock = createManualClock();

async function launch() {
  const sqlFiles = nodeSqlFiles(folder);
  let file;
  const open = async (name) => (file = await sqlFiles.open(name));
  const sql = await openDatabaseFile({ sqlFiles: { open }, files, clock, onError: console.error });
  const rig = await startRig({
    disk,
    clock,
    settings: { clipMinutes: 1 },
    devices: () => ({ sql }),
  });
  await rig.recovered;
  /** Takes the room in the log too, which a write could otherwise use again. */
  const squeeze = () => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)').then(fillDisk, fillDisk);
  return { ...rig, squeeze, close: file.close };
}

async function main() {
  const first = await launch();
  await first.recording.start();
  await drive(first, 200);
  await first.recording.stop();
  await clock.advance(600);
  await first.close();
  if (mode === 'without-reserve') fs.rmSync(at('reserve'), { recursive: true });

  fillDisk();
  const rig = await launch();
  await rig.squeeze();
  const removal = await rig.core.library.remove((await clipsOf(rig))[0].id);
  await rig.recording.start();
  await drive(rig, 2);
  await rig.squeeze();
  crash(rig);
  await clock.advance(0);
  const isProtected = (await clipsOf(rig)).at(-1).protected;
  const piecesLeft = (await files.list('reserve')).length;

  fs.rmSync(at('filler'));
  await clock.advance(61);
  return { removal, isProtected, piecesLeft, piecesLater: (await files.list('reserve')).length };
}

main()
  .catch((error) => ({ error: messageOf(error) }))
  .then((result) => console.log(JSON.stringify(result)));
