import type { PickedFile, RegionDevice, Transfer } from '@/device/regions/region-device.types';
import { hasFault } from '@/features/routing/routing-error';
import { LEAST_FREE_BYTES } from '@/features/storage/recycling-plan';
import { PlainError } from '@/utils/errors';

import { folderOf, openRegion, type Region, type RegionFiles } from './region';
import { checkSize, damaged, inspectArchive, unpackArchive } from './region-archive';
import type { RegionEngine } from './region-engine';
import { installedBytes, type Manifest } from './region-format';
import type { RegionStore } from './region-store';
import { regionSizeText } from './region-text';
import { createStreetMap } from './street-map';
import { MAX_ZOOM, rectAround, toWorld } from './tile-format';

export type RegionSource = { file: PickedFile } | { url: string };

/** What the driver is asked about, before anything is unpacked. */
export type RegionOffer = {
  manifest: Manifest;
  replaces: Manifest | null;
  /** What will be free once it is installed; null when the system will not say. */
  freeAfterBytes: number | null;
};

export type ImportStep = 'fetching' | 'unpacking';

export type ImportOptions = {
  signal: AbortSignal;
  /** `share` is null while it is unknown. */
  onProgress(step: ImportStep, share: number | null): void;
  confirm(offer: RegionOffer): Promise<boolean>;
};

export type ImportNeeds = {
  device: RegionDevice;
  files: RegionFiles;
  engine: RegionEngine | null;
  store: RegionStore;
  newId(): string;
};

const ZIP_FILE = 'region.zip';

function checkRoom(bytes: number, freeBytes: number | null): void {
  checkSize(bytes);
  const shortBytes = bytes + LEAST_FREE_BYTES - (freeBytes ?? Infinity);
  if (shortBytes <= 0) return;
  throw new PlainError(
    `There is no room for it beside a recording. Free ${regionSizeText(shortBytes)} more.`,
  );
}

/** Stops a download as soon as it is known to be too large. */
async function download(
  device: RegionDevice,
  url: string,
  path: string,
  freeBytes: number | null,
  { signal, onProgress }: Transfer,
): Promise<void> {
  const transfer = new AbortController();
  signal.addEventListener('abort', () => transfer.abort());
  let refusal: unknown;
  await device
    .download(url, path, {
      signal: transfer.signal,
      onProgress(done, total) {
        try {
          checkRoom(Math.max(done, total), freeBytes);
          onProgress(done, total);
        } catch (error) {
          refusal = error;
          transfer.abort();
        }
      },
    })
    .catch((cause) => {
      const advice = 'Check the address, and that the phone is on the computer’s network.';
      refusal ??= new PlainError(`The file could not be downloaded. ${advice}`, { cause });
    });
  if (refusal) throw refusal;
}

/** One tile, one search and one route, so that the first use on the road is not the first of all. */
async function tryOut(region: Region, engine: RegionEngine | null): Promise<void> {
  const { sample, name } = region.manifest;
  try {
    const tiles = await createStreetMap([region]).tilesIn(rectAround([toWorld(sample)]), MAX_ZOOM);
    if (tiles.length === 0) throw new Error('The map has no tile at its sample.');
    if (engine) await region.search(name, sample);
  } catch (error) {
    throw damaged(error);
  }
  const request = JSON.stringify({ locations: [sample, sample], costing: 'auto' });
  await engine?.ask(region, request).catch((cause) => {
    if (hasFault(cause, 'noRoad')) throw damaged(cause);
    throw new PlainError('This phone could not plan a route with it.', { cause });
  });
}

/**
 * Installs a region, in place of one of the same name. Returns null when the driver declines or
 * `signal` aborts. Short of success it leaves everything as it was.
 */
export async function importRegion(
  needs: ImportNeeds,
  source: RegionSource,
  { signal, onProgress, confirm }: ImportOptions,
): Promise<Manifest | null> {
  const { device, files, engine, store } = needs;
  const transfer = (step: ImportStep): Transfer => ({
    signal,
    onProgress: (done, total) => onProgress(step, total > 0 ? done / total : null),
  });
  await store.loaded;
  const id = needs.newId();
  const folder = folderOf(id);
  const zip = `${folder}/${ZIP_FILE}`;
  let region: Region | undefined;
  let added = false;
  try {
    // Makes the folder.
    await files.write(zip, '');
    await files.remove(zip);
    const freeBytes = await files.freeBytes();
    if (signal.aborted) return null;
    if ('url' in source) await download(device, source.url, zip, freeBytes, transfer('fetching'));
    else {
      checkRoom(source.file.bytes, freeBytes);
      await source.file.saveAs(zip);
    }

    const manifest = await inspectArchive(needs, zip, folder, signal);
    const bytes = installedBytes(manifest);
    checkRoom(bytes, await files.freeBytes());
    const old = store.installed.get().find((one) => one.manifest.name === manifest.name);
    const growthBytes = bytes - (old ? installedBytes(old.manifest) : 0);
    const freeAfterBytes = freeBytes === null ? null : freeBytes - growthBytes;
    const offer = { manifest, replaces: old?.manifest ?? null, freeAfterBytes };
    if (signal.aborted || !(await confirm(offer))) return null;

    onProgress('unpacking', 0);
    await unpackArchive(needs, zip, folder, manifest, transfer('unpacking'));
    await files.remove(zip);
    if (signal.aborted) return null;
    region = openRegion(device, id, manifest);
    await tryOut(region, engine);
    await store.add(region, old);
    added = true;
    return manifest;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    if (!added) await (region ? store.remove(region) : files.remove(folder));
  }
}
