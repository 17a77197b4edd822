import Sqlite from 'better-sqlite3';
import { createHash, randomUUID } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdtempSync,
  rmSync,
  statSync,
} from 'node:fs';
import { mkdir, readdir, readFile, rm, statfs, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type Entry, openPromise, type ZipFile } from 'yauzl';

import { nodeSqlDriver } from '@/dev/virtual/node-database';
import type { PickedFile, RegionDevice, RouteEngine } from '@/device/regions/region-device.types';
import type { RegionFiles } from '@/features/regions/region';
import { createRegions, type Regions } from '@/features/regions/regions';
import { createNotices } from '@/utils/notices';
import { createObservable } from '@/utils/observable';

import { type Engine, loadValhalla } from '../../routing-server/valhalla';

/** Valhalla's Node package, answering as the phone's module does. */
export function nodeRouteEngine(): RouteEngine {
  const valhalla = loadValhalla();
  let opened: { configPath: string; engine: Engine } | null = null;
  return {
    close: async () => void (opened = null),
    async route(configPath, request) {
      if (opened?.configPath !== configPath) {
        opened = { configPath, engine: valhalla.open(await readFile(configPath, 'utf8')) };
      }
      const answer = await opened.engine.route(JSON.parse(request)).catch((error) => {
        if (typeof error.code !== 'number') throw error;
        return { code: error.code, message: error.message };
      });
      return JSON.stringify(answer);
    },
  };
}

/** Names are read as they are: judging them is the import's job. */
async function* zipEntries(path: string): AsyncGenerator<[string, Entry, ZipFile]> {
  const zip = await openPromise(path, { decodeStrings: false });
  for await (const entry of zip.eachEntry()) yield [String(entry.fileName), entry, zip];
}

async function listZip(path: string): Promise<{ name: string; bytes: number }[]> {
  const entries = [];
  for await (const [name, entry] of zipEntries(path)) {
    entries.push({ name, bytes: entry.uncompressedSize });
  }
  return entries;
}

async function unzipEntry(path: string, wanted: string, folder: string): Promise<void> {
  for await (const [name, entry, zip] of zipEntries(path)) {
    if (name !== wanted) continue;
    await pipeline(await zip.openReadStreamPromise(entry), createWriteStream(join(folder, name)));
  }
}

export function filesIn(root: string): RegionFiles {
  const at = (path: string): string => join(root, path);
  return {
    size: async (path) => statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    readText: async (path) => (existsSync(at(path)) ? readFile(at(path), 'utf8') : null),
    list: async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []),
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    async write(path, content) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(at(path), content);
    },
    freeBytes: () => statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}

export function deviceIn(root: string, engine: RouteEngine | null): RegionDevice {
  const nativePath = (path: string): string => join(root, path);
  return {
    engine,
    nativePath,
    pick: async () => null,
    download: () => Promise.reject(new Error('Commands take a region as a file.')),
    listZip: (path) => listZip(nativePath(path)),
    unzip: (path, name, folder) => unzipEntry(nativePath(path), name, nativePath(folder)),
    async md5(path) {
      const hash = createHash('md5');
      await pipeline(createReadStream(nativePath(path)), hash);
      return hash.digest('hex');
    },
    async openDatabase(path) {
      const connection = new Sqlite(nativePath(path), { readonly: true });
      return { query: nodeSqlDriver(connection).query, close: async () => void connection.close() };
    },
  };
}

function pickedFile(root: string, file: string): PickedFile {
  const info = statSync(file, { throwIfNoEntry: false });
  if (!info?.isFile()) throw new Error(`There is no file at ${file}.`);
  return { bytes: info.size, saveAs: (path) => symlink(file, join(root, path)) };
}

/**
 * Imports a region file as the phone does, into a folder that goes when the process ends.
 * `file` is an absolute path. Only routes need the `engine`.
 */
export async function openRegionFile(
  file: string,
  engine: RouteEngine | null = null,
): Promise<Regions> {
  const root = mkdtempSync(join(tmpdir(), 'dashcam-region-'));
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  const notices = createNotices();
  notices.standing.subscribe(([notice]) => notice && console.error(notice.text));
  const regions = createRegions({
    notices,
    newId: randomUUID,
    holdAwake: () => () => {},
    files: filesIn(root),
    device: deviceIn(root, engine),
    recording: createObservable(false),
  });
  await regions.install({ file: pickedFile(root, file) }, { unasked: true });
  const outcome = regions.importing.get();
  if (outcome?.step === 'failed') throw outcome.error;
  return regions;
}
