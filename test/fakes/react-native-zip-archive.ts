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

let cancelled = false;

/** One flag cancels every job that the native side holds, and each new job lowers it. */
async function nativeTurn(signal) {
  const cancel = () => (cancelled = true);
  if (!signal?.aborted) cancelled = false;
  signal?.addEventListener('abort', cancel);
  for (let hop = 0; hop < 20; hop++) await null;
  signal?.removeEventListener('abort', cancel);
  if (cancelled || signal?.aborted)
    throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
}

export async function listContents(source) {
  const entries = [];
  read(source, ({ name, originalSize }) => void entries.push({ path: name, size: originalSize }));
  return entries;
}

export async function unzip(source, target, { entries, signal }) {
  await nativeTurn(signal);
  for (const [name, bytes] of Object.entries(read(source, (one) => entries.includes(one.name)))) {
    fs.writeFileSync(path.join(target, name), bytes);
  }
  return target;
}

export const NO_COMPRESSION = 0;

/** A folder's contents go in without the folder. As on Android, it adds to a file that is there. */
export async function zip(source, target, { compressionLevel: level, signal }) {
  await nativeTurn(signal);
  const entries = fs.existsSync(target) ? read(target) : {};
  for (const name of fs.readdirSync(source, { recursive: true })) {
    const file = path.join(source, name);
    if (fs.statSync(file).isFile()) entries[name] = new Uint8Array(fs.readFileSync(file));
  }
  fs.writeFileSync(target, zipSync(entries, { level }));
  return target;
}
