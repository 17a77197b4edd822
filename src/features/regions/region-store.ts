import type { RegionDevice } from '@/device/regions/region-device.types';
import { PlainError } from '@/utils/errors';
import type { Notices } from '@/utils/notices';
import { createObservable, type Observable } from '@/utils/observable';

import { folderOf, openRegion, type Region, type RegionFiles, REGIONS_FOLDER } from './region';
import { readManifest } from './region-archive';
import { CALL_MARK, type RegionEngine } from './region-engine';
import { MANIFEST_FILE } from './region-format';

/** Written last: a folder without it is a leftover. It holds the id of the region it replaces. */
const READY_MARK = 'ready';
const OFF_MARK = 'off';
const SHOW_REGIONS = { label: 'Regions', href: '/regions' };

/** `routesOff`: the engine once ended the app on this region, so it is not asked again. */
export type InstalledRegion = Region & { routesOff: boolean };

export type RegionStore = {
  /** By name. */
  installed: Observable<InstalledRegion[]>;
  /** Never rejects. */
  loaded: Promise<void>;
  /** Makes an unpacked and checked region an installed one, in one write. */
  add(region: Region, replaces: Region | undefined): Promise<void>;
  /** Also for a region that was never added. */
  remove(region: Region): Promise<void>;
  turnRoutesOn(region: Region): Promise<void>;
};

type Needs = {
  device: RegionDevice;
  files: RegionFiles;
  engine: RegionEngine | null;
  notices: Notices;
};

export function createRegionStore({ device, files, engine, notices }: Needs): RegionStore {
  const installed = createObservable<InstalledRegion[]>([]);
  const others = (id?: string): InstalledRegion[] => installed.get().filter((one) => one.id !== id);
  const show = (regions: InstalledRegion[]): void =>
    installed.set(regions.sort((a, b) => a.manifest.name.localeCompare(b.manifest.name)));
  const has = async (path: string): Promise<boolean> => (await files.size(path)) !== null;
  const warn = (id: string, text: string, cause?: unknown): void =>
    notices.post({ id: `region ${id}`, tone: 'warning', text, cause, action: SHOW_REGIONS });

  async function open(id: string): Promise<InstalledRegion> {
    const folder = folderOf(id);
    const manifest = readManifest((await files.readText(`${folder}/${MANIFEST_FILE}`)) ?? '');
    if (await has(`${folder}/${CALL_MARK}`)) {
      await files.write(`${folder}/${OFF_MARK}`, '');
      await files.remove(`${folder}/${CALL_MARK}`);
      warn(
        id,
        `The app ended while it planned a route, so directions from ${manifest.name} are off.`,
      );
    }
    return { ...openRegion(device, id, manifest), routesOff: await has(`${folder}/${OFF_MARK}`) };
  }

  async function load(): Promise<void> {
    const ids = await files.list(REGIONS_FOLDER);
    const marks = await Promise.all(
      ids.map((id) => files.readText(`${folderOf(id)}/${READY_MARK}`)),
    );
    const regions: InstalledRegion[] = [];
    for (const [index, id] of ids.entries()) {
      try {
        if (marks[index] === null || marks.includes(id)) await files.remove(folderOf(id));
        else regions.push(await open(id));
      } catch (error) {
        warn(id, 'A region could not be opened. Install it again.', error);
        if (error instanceof PlainError) await files.remove(folderOf(id));
      }
    }
    show(regions);
  }

  async function remove(region: Region): Promise<void> {
    await files.remove(`${region.folder}/${READY_MARK}`);
    show(others(region.id));
    notices.withdraw(`region ${region.id}`);
    await Promise.all([engine?.close(), region.close()]);
    await files.remove(region.folder);
  }

  return {
    installed,
    remove,
    loaded: load().catch((error) => warn('list', 'Your regions could not be read.', error)),
    async add(region, replaces) {
      await files.write(`${region.folder}/${READY_MARK}`, replaces?.id ?? '');
      show([...others(replaces?.id), { ...region, routesOff: false }]);
      // The next launch would finish this.
      if (replaces) await remove(replaces).catch(notices.failure('The old region was not removed'));
    },
    async turnRoutesOn(region) {
      await files.remove(`${region.folder}/${OFF_MARK}`);
      notices.withdraw(`region ${region.id}`);
      show([...others(region.id), { ...region, routesOff: false }]);
    },
  };
}
