import { unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toLatLon } from '@/dev/town/plane';

/** The demo's town, as format 1 packed it. It is never built again. */
export const TOWN_REGION = join(__dirname, 'region-fixtures/format-1.zip');

/** A place in the town, by metres east and north of its origin. */
export const inTown = (x, y) => toLatLon({ x, y });

/**
 * The town's region with changes. A file set to null is left out. With `signed`, the manifest
 * lists the changed files' own sizes and checksums.
 */
export function changedRegion({ manifest = {}, files = {}, signed = false } = {}) {
  const entries = unzipSync(readFileSync(TOWN_REGION));
  const changed = { ...JSON.parse(Buffer.from(entries['manifest.json']).toString()), ...manifest };
  for (const [name, change] of Object.entries(files)) {
    if (change === null || name === 'manifest.json') continue;
    const bytes = (entries[name] = Buffer.from(change(entries[name])));
    if (signed)
      changed.files[name] = {
        bytes: bytes.length,
        md5: createHash('md5').update(bytes).digest('hex'),
      };
  }
  entries['manifest.json'] = Buffer.from(files['manifest.json']?.() ?? JSON.stringify(changed));
  const kept = Object.entries(entries).filter(([name]) => files[name] !== null);
  return Buffer.from(zipSync(Object.fromEntries(kept)));
}
