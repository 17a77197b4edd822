import { createHash } from 'node:crypto';
import { createReadStream, existsSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { engineConfig } from '@/features/regions/engine-config';
import type { LatLon } from '@/utils/geo';

import {
  borderMap,
  countriesAround,
  type Country,
  countryOfRoads,
  setDrivingSide,
  sharedTerritory,
  type Territory,
  territoryOf,
} from './country';
import { indexPlaces } from './index-places';
import { checkMapFile, readMap } from './read-map';
import type { Valhalla } from './valhalla';
import { encodeMap } from './write-map';

/** Raise it when a build's files change their meaning. */
const BUILD_FORMAT = 5;
const PLACES_FILE = 'places.sqlite';
const GRAPH_FOLDER = 'tiles';
const MANIFEST_FILE = 'region.json';

/** `roads` is an even sample. */
type Manifest = { countries: Territory[]; places: number; roads: LatLon[] };

export type Region = Manifest & {
  folder: string;
  graphFolder: string;
  placesFile: string;
  reused: boolean;
};

export type BuildOptions = {
  map: string;
  /** Holds every build, a folder each. */
  cache: string;
  /** Overrules the map's borders. */
  country?: Country;
  progress(step: string, detail?: string): void;
};

/** Builds the road graph and the search index for a map, or finds them already built. */
export async function buildRegion(valhalla: Valhalla, options: BuildOptions): Promise<Region> {
  const { map, cache, country } = options;
  await checkMapFile(map);
  const hash = createHash('sha256').update(`${BUILD_FORMAT} ${valhalla.version}`);
  await pipeline(createReadStream(map), hash);

  await mkdir(cache, { recursive: true });
  const folder = join(cache, `${hash.digest('hex').slice(0, 16)}-${country?.code ?? 'map'}`);
  if (existsSync(folder)) return readRegion(folder, true);

  // A build gets its name only when it is whole, so an interrupted one is never reused.
  const work = await mkdtemp(join(cache, 'unfinished-'));
  const discard = (): void => rmSync(work, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', discard);
  try {
    const manifest = await build(valhalla, work, options);
    await writeFile(join(work, MANIFEST_FILE), JSON.stringify(manifest));
    await rename(work, folder).catch((error) => {
      // Another run has finished the same build first.
      if (!existsSync(folder)) throw error;
    });
    return await readRegion(folder, false);
  } finally {
    process.off('exit', discard);
    discard();
  }
}

async function readRegion(folder: string, reused: boolean): Promise<Region> {
  const manifest: Manifest = JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8'));
  return {
    ...manifest,
    folder,
    graphFolder: join(folder, GRAPH_FOLDER),
    placesFile: join(folder, PLACES_FILE),
    reused,
  };
}

async function build(
  valhalla: Valhalla,
  folder: string,
  { map, country, progress }: BuildOptions,
): Promise<Manifest> {
  const bordersFile = join(folder, 'borders.sqlite');
  const files = { tile_dir: join(folder, GRAPH_FOLDER), admin: bordersFile };
  const configFile = join(folder, 'build-config.json');
  await writeFile(configFile, JSON.stringify(engineConfig(files, { log: true })));
  const run = (step: string, tool: string, input: string): Promise<void> => {
    progress(step);
    return valhalla.runTool(tool, ['-c', configFile, input], (line) => {
      const stage = /\[INFO\] (.*)/.exec(line);
      if (stage) progress(step, stage[1]);
    });
  };

  const { places, roads, box } = await indexPlaces(
    readMap(map, (share) => progress('Indexing places', `${Math.floor(share * 100)}%`)),
    join(folder, PLACES_FILE),
  );
  if (roads.length === 0) throw new Error(`${map} has no roads for cars.`);

  if (!country) await run('Reading borders', 'build_admins', map);
  let countries = country ? [] : countriesAround(roads, bordersFile);
  if (countries.length === 0) countries = [territoryOf(country ?? countryOfRoads(roads), box)];
  const territory = sharedTerritory(countries);
  if (territory) {
    const borderFile = join(folder, 'border.osm.pbf');
    await writeFile(borderFile, encodeMap(borderMap(territory)));
    await rm(bordersFile, { force: true });
    await run('Setting the driving side', 'build_admins', borderFile);
    setDrivingSide(bordersFile, territory);
  }

  await run('Building the road graph', 'build_tiles', map);
  return { countries, places, roads };
}
