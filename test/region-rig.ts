import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRegions } from '@/features/regions/regions';
import { createHolds } from '@/utils/holds';
import { createNotices } from '@/utils/notices';
import { createObservable } from '@/utils/observable';

import { TOWN_REGION } from './regions';
import { deviceIn, filesIn, nodeRouteEngine } from '../scripts/lib/node-regions';

const roots = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

/** The regions service on a real folder, with the real engine. `launch` starts it again there. */
export async function regionRig({ engine = nodeRouteEngine() } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'regions é '));
  roots.push(root);
  const rig = {
    root,
    freeBytes: 100e9,
    awake: createHolds(),
    recording: createObservable(false),
    device: deviceIn(root, engine),
    files: { ...filesIn(root), freeBytes: async () => rig.freeBytes },
    names: () => rig.regions.installed.get().map(({ manifest }) => manifest.name),
    onDisk: () =>
      readdirSync(root, { recursive: true })
        .filter((path) => path !== 'regions')
        .sort(),
    fileOf: (bytes) => ({
      file: { bytes: bytes.length, saveAs: async (path) => writeFileSync(join(root, path), bytes) },
    }),
    async launch() {
      rig.notices = createNotices({ after: () => () => {} });
      rig.regions = createRegions({ ...rig, newId: randomUUID, holdAwake: rig.awake.take });
      await rig.regions.loaded;
      return rig;
    },
    /** Returns how the import ended. */
    async install(bytes = readFileSync(TOWN_REGION)) {
      await rig.regions.install(rig.fileOf(bytes), { unasked: true });
      return rig.regions.importing.get();
    },
  };
  return rig.launch();
}
