import type { RegionDevice, Transfer } from '@/device/regions/region-device.types';
import { PlainError } from '@/utils/errors';
import { bytesText } from '@/utils/format';
import { BYTES_PER_GB, BYTES_PER_MB } from '@/utils/units';

import { ENGINE_VERSION } from './engine-config';
import type { RegionFiles } from './region';
import {
  DATA_FILES,
  envelopeSchema,
  installedBytes,
  type Manifest,
  MANIFEST_FILE,
  manifestSchema,
  REGION_FORMAT,
} from './region-format';

const MAX_REGION_BYTES = 8 * BYTES_PER_GB;
const MAX_MANIFEST_BYTES = BYTES_PER_MB;
const LEAVES_FOLDER = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

const MAKE_ONE = 'Make one with “npm run region”.';
const foreign = (): PlainError => new PlainError(`This file is not a region. ${MAKE_ONE}`);
export const damaged = (cause?: unknown): PlainError =>
  new PlainError('This region is damaged. Copy or download it again.', { cause });

type Needs = { device: RegionDevice; files: RegionFiles };

export function checkSize(bytes: number): void {
  if (bytes <= MAX_REGION_BYTES) return;
  throw new PlainError(
    `At ${bytesText(bytes)} this is over the limit of ${bytesText(MAX_REGION_BYTES)} for a region. Use a smaller map.`,
  );
}

const majorOf = (version: string): number => parseInt(version, 10);

/** Throws a `PlainError` for a manifest that this version cannot use. */
export function readManifest(text: string): Manifest {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw damaged(error);
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) throw foreign();
  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (
    envelope.format > REGION_FORMAT ||
    majorOf(manifest?.engine ?? '') > majorOf(ENGINE_VERSION)
  ) {
    throw new PlainError('This region was made for a newer version. Update the app to use it.');
  }
  if (!manifest) throw damaged(error);
  return manifest;
}

/** Checks what can be known of a zip before unpacking it, and puts its manifest in `folder`. */
export async function inspectArchive(
  { device, files }: Needs,
  zip: string,
  folder: string,
  signal: AbortSignal,
): Promise<Manifest> {
  const entries = await device.listZip(zip).catch((cause) => {
    throw new PlainError('This file is cut off, or is not a region. Copy or download it again.', {
      cause,
    });
  });
  if (entries.some(({ name }) => LEAVES_FOLDER.test(name))) {
    throw new PlainError(`This file has paths that lead out of its folder. ${MAKE_ONE}`);
  }
  const sizesOf = (file: string): number[] =>
    entries.filter(({ name }) => name === file).map(({ bytes }) => bytes);
  const [manifestBytes, twin] = sizesOf(MANIFEST_FILE);
  if (!(manifestBytes <= MAX_MANIFEST_BYTES) || twin !== undefined) throw foreign();

  await unzip(device, zip, MANIFEST_FILE, folder, signal);
  const manifest = readManifest((await files.readText(`${folder}/${MANIFEST_FILE}`)) ?? '');
  checkSize(installedBytes(manifest));
  for (const file of DATA_FILES) {
    if (sizesOf(file).join() !== String(manifest.files[file].bytes)) throw damaged();
  }
  return manifest;
}

function unzip(device: RegionDevice, ...args: Parameters<RegionDevice['unzip']>): Promise<void> {
  return device.unzip(...args).catch((error) => {
    throw damaged(error);
  });
}

/** Unpacks the files that the manifest names, and no other, and holds each against its checksum. */
export async function unpackArchive(
  { device }: Needs,
  zip: string,
  folder: string,
  manifest: Manifest,
  { signal, onProgress }: Transfer,
): Promise<void> {
  let doneBytes = 0;
  for (const file of DATA_FILES) {
    const { bytes, md5 } = manifest.files[file];
    await unzip(device, zip, file, folder, signal);
    // A recording that has just begun must not wait for a checksum.
    if (signal.aborted) return;
    if ((await device.md5(`${folder}/${file}`)) !== md5) throw damaged();
    onProgress((doneBytes += bytes), installedBytes(manifest));
  }
}
