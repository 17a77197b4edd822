import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';

/** The library strips "file://" but decodes nothing, so only a bare path finds its file. */
function read(source, filter) {
  try {
    return unzipSync(fs.readFileSync(source), { filter });
  } catch (error) {
    throw Object.assign(new Error(error.message), { code: 'ERR_CORRUPT_ARCHIVE' });
  }
}

export async function listContents(source) {
  const entries = [];
  read(source, ({ name, originalSize }) => void entries.push({ path: name, size: originalSize }));
  return entries;
}

export async function unzip(source, target, { entries, signal }) {
  if (signal?.aborted)
    throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
  for (const [name, bytes] of Object.entries(read(source, (one) => entries.includes(one.name)))) {
    fs.writeFileSync(path.join(target, name), bytes);
  }
  return target;
}

export const NO_COMPRESSION = 0;

/** A folder's contents go in without the folder. As on Android, it adds to a file that is there. */
export async function zip(source, target, { compressionLevel: level }) {
  const entries = fs.existsSync(target) ? read(target) : {};
  for (const name of fs.readdirSync(source, { recursive: true })) {
    const file = path.join(source, name);
    if (fs.statSync(file).isFile()) entries[name] = new Uint8Array(fs.readFileSync(file));
  }
  fs.writeFileSync(target, zipSync(entries, { level }));
  return target;
}
