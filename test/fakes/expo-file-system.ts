import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { beforeEachTest } from '#test/reset';

/** A real temporary folder stands in for the app's container. Its name needs percent-encoding. */
export const fakeDisk = { root: null };

const removeRoot = () =>
  fakeDisk.root && fs.rmSync(fakeDisk.root, { recursive: true, force: true });

beforeEachTest(() => {
  removeRoot();
  fakeDisk.root = fs.mkdtempSync(path.join(tmpdir(), 'dash cam é-'));
  for (const name of ['Documents', 'Caches']) fs.mkdirSync(path.join(fakeDisk.root, name));

  fakeDisk.freeBytes = 100e9;
  /** The bare path of the file that the driver picks. */
  fakeDisk.picked = null;
  /** The bytes at each address. */
  fakeDisk.served = {};
  /** The bare path of a file in the app's media folder. */
  fakeDisk.media = (relative) => path.join(fakeDisk.root, 'Documents/media', relative);
}, removeRoot);

function pathOf([first, ...rest]) {
  if (typeof first === 'string' && !first.startsWith('file://'))
    throw new Error(`URI is not absolute: ${first}`);
  return path.join(first.path ?? fileURLToPath(first), ...rest);
}

class Entry {
  constructor(...parts) {
    this.path = pathOf(parts);
  }
  get name() {
    return path.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(path.dirname(this.path)).href);
  }
  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}: it does not exist`);
    fs.rmSync(this.path, { recursive: true });
  }
  async move(destination, { overwrite = false } = {}) {
    const target =
      destination instanceof Directory ? path.join(destination.path, this.name) : destination.path;
    if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

const statOf = (at) => fs.statSync(at, { throwIfNoEntry: false });

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' };

export class File extends Entry {
  static async pickFileAsync() {
    const result = fakeDisk.picked && new File(pathToFileURL(fakeDisk.picked).href);
    return { result, canceled: !result };
  }
  static async downloadFileAsync(url, destination, { signal, onProgress }) {
    const bytes = fakeDisk.served[url];
    if (!bytes) throw new Error('response has status 404');
    if (destination.exists) throw new Error('Destination already exists');
    for (const bytesWritten of [bytes.length >> 1, bytes.length]) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      if (signal.aborted) throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
      destination.write(bytes.subarray(0, bytesWritten));
      onProgress({ bytesWritten, totalBytes: bytes.length });
    }
    return destination;
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.path)).digest('hex') : null;
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return statOf(this.path)?.isFile() ?? false;
  }
  get size() {
    return statOf(this.path)?.size ?? null;
  }
  write(content, { encoding } = {}) {
    fs.writeFileSync(this.path, content, encoding);
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  /** As on both platforms, a handle has a position, and opens for writing unless told not to. */
  open(mode = FileMode.ReadWrite) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      size: this.size,
      readBytes(length) {
        if (!(this.offset >= 0 && length >= 0)) throw new Error('Negative position or length');
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

const inRoot = (name) => new Directory(pathToFileURL(fakeDisk.root).href, name);

export const Paths = {
  get document() {
    return inRoot('Documents');
  },
  get cache() {
    return inRoot('Caches');
  },
  info(uri) {
    const stat = statOf(fileURLToPath(uri));
    return { exists: Boolean(stat), isDirectory: stat?.isDirectory() ?? null };
  },
};
