import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, rmSync } from 'node:fs';
import { mkdtemp, readdir, rename, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pack } from 'tar-stream';
import { ZipFile } from 'yazl';

import { phoneEngineConfig } from '@/features/regions/engine-config';
import {
  DATA_FILES,
  GRAPH_FILE,
  type Manifest,
  MANIFEST_FILE,
  MAP_CREDIT,
  MAP_FILE,
  PLACES_FILE,
  REGION_FORMAT,
  REGION_KIND,
} from '@/features/regions/region-format';
import { holds, type LatLon } from '@/utils/geo';

import { type BuildOptions, buildRegion } from './build-region';
import { countryNames } from './country';
import { mapDate, readMap } from './read-map';
import { writeTiles } from './streets/write-tiles';
import { type Engine, loadValhalla } from './valhalla';

export type PackOptions = BuildOptions & { name: string; out: string };

async function writeTar(folder: string, file: string): Promise<void> {
  const tar = pack();
  const addTiles = async (): Promise<void> => {
    const names = await readdir(folder, { recursive: true });
    for (const name of names.filter((path) => path.endsWith('.gph')).sort()) {
      const path = join(folder, name);
      const header = { name: relative(folder, path), size: (await stat(path)).size };
      await pipeline(createReadStream(path), tar.entry({ ...header, mtime: new Date(0) }));
    }
    tar.finalize();
  };
  await Promise.all([addTiles(), pipeline(tar, createWriteStream(file))]);
}

async function describe(path: string): Promise<{ bytes: number; md5: string }> {
  const hash = createHash('md5');
  await pipeline(createReadStream(path), hash);
  return { bytes: (await stat(path)).size, md5: hash.digest('hex') };
}

/** Also proves that the packed graph works under the phone's settings. */
async function routableRoad(engine: Engine, roads: LatLon[]): Promise<LatLon> {
  let refusal: unknown;
  for (const { lat, lon } of roads) {
    const sample = { lat, lon };
    try {
      await engine.route({ locations: [sample, sample], costing: 'auto' });
      return sample;
    } catch (error) {
      refusal = error;
    }
  }
  throw new Error('The map has no road that a car may use.', { cause: refusal });
}

/** Builds what the routing server would, adds the street tiles, and writes the region file. */
export async function packRegion(options: PackOptions): Promise<Manifest> {
  const { map, name, out, progress } = options;
  const valhalla = loadValhalla();
  const build = await buildRegion(valhalla, options);

  // Beside the output, so that the finished file can be renamed into place.
  const work = await mkdtemp(join(dirname(out), '.unfinished-region-'));
  const discard = (): void => rmSync(work, { recursive: true, force: true });
  process.once('exit', discard);
  try {
    const paths = {
      [GRAPH_FILE]: join(work, GRAPH_FILE),
      [PLACES_FILE]: build.placesFile,
      [MAP_FILE]: join(work, MAP_FILE),
    };
    const belongs = (place: LatLon): boolean =>
      build.countries.some(({ box }) => holds(box, place));
    const roads = build.roads.filter(belongs);
    const blocks = readMap(map, (share) =>
      progress('Reading streets', `${Math.floor(share * 100)}%`),
    );
    const extent = await writeTiles({ blocks, belongs, roads }, paths[MAP_FILE], (tiles) =>
      progress('Drawing tiles', tiles.toLocaleString('en')),
    );

    progress('Packing');
    await writeTar(build.graphFolder, paths[GRAPH_FILE]);
    const manifest: Manifest = {
      kind: REGION_KIND,
      format: REGION_FORMAT,
      name,
      ...extent,
      countries: build.countries.map((country) => ({
        code: country.code,
        names: countryNames(country),
      })),
      mapDate: await mapDate(map),
      builtDate: new Date().toISOString().slice(0, 10),
      engine: valhalla.version,
      sample: await routableRoad(valhalla.open(phoneEngineConfig(paths[GRAPH_FILE])), roads),
      files: {
        [GRAPH_FILE]: await describe(paths[GRAPH_FILE]),
        [PLACES_FILE]: await describe(paths[PLACES_FILE]),
        [MAP_FILE]: await describe(paths[MAP_FILE]),
      },
      credit: `${MAP_CREDIT}, Open Database License`,
    };

    const zip = new ZipFile();
    zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_FILE);
    for (const file of DATA_FILES) zip.addFile(paths[file], file);
    zip.end();
    await pipeline(zip.outputStream, createWriteStream(join(work, 'region.zip')));
    await rename(join(work, 'region.zip'), out);
    return manifest;
  } finally {
    process.off('exit', discard);
    discard();
  }
}
