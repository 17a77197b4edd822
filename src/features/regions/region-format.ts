import { z } from 'zod/mini';

/** Raise it when a file's meaning changes, and keep `test/region-fixtures` opening. */
export const REGION_FORMAT = 1;
export const REGION_KIND = 'dashcam-region';

export const MANIFEST_FILE = 'manifest.json';
export const GRAPH_FILE = 'graph.tar';
export const PLACES_FILE = 'places.sqlite';
export const MAP_FILE = 'map.mbtiles';
export const DATA_FILES = [GRAPH_FILE, PLACES_FILE, MAP_FILE] as const;

export const MAP_CREDIT = '© OpenStreetMap contributors';
export const MAX_NAME_CHARS = 60;

const text = (maxChars: number) => z.string().check(z.minLength(1), z.maxLength(maxChars));
const degrees = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));

/** What every format, past or future, starts with. */
export const envelopeSchema = z.object({ kind: z.literal(REGION_KIND), format: z.int() });

export const manifestSchema = z.extend(envelopeSchema, {
  name: text(MAX_NAME_CHARS),
  /** Round the roads. */
  bounds: z.object({
    west: degrees(180),
    south: degrees(90),
    east: degrees(180),
    north: degrees(90),
  }),
  /** The squares that hold its roads, as `cellOf` numbers them. A box would take in the neighbours. */
  cells: z.array(z.int()),
  /** `names` are what an address may call the country. */
  countries: z.array(z.object({ code: z.string(), names: z.array(z.string()) })),
  /** Null when the extract does not state it. */
  mapDate: z.nullable(z.iso.date()),
  builtDate: z.iso.date(),
  /** The Valhalla version that built the graph. */
  engine: z.string(),
  /** A place on a road, at which an import tries the graph and the tiles. */
  sample: z.object({ lat: degrees(90), lon: degrees(180) }),
  files: z.record(z.enum(DATA_FILES), z.object({ bytes: z.int(), md5: z.string() })),
  credit: text(200),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function installedBytes({ files }: Manifest): number {
  return DATA_FILES.reduce((sum, name) => sum + files[name].bytes, 0);
}
