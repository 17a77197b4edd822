// What `valhalla_build_config` prints, less its paths and sockets.
import defaults from './engine-defaults.json';

/** The Valhalla that reads a graph, on the phone and in Node. */
export const ENGINE_VERSION = '3.9.2';

const PHONE_CACHE_BYTES = 64e6;
const PHONE_RESERVED_LABELS = 100_000;

/** Valhalla's settings. Every path in `files` is bare and absolute. */
export function engineConfig(files: object, { log = false } = {}): typeof defaults {
  const mjolnir = { ...defaults.mjolnir, tile_dir: '', ...files };
  return Object.assign({ logging: { type: log ? 'std_out' : '', color: false } }, defaults, {
    mjolnir,
  });
}

/** The app's own, never a region file's: settings can name a server to fetch tiles from. */
export function phoneEngineConfig(graphPath: string): string {
  return JSON.stringify({
    ...engineConfig({
      tile_extract: graphPath,
      max_cache_size: PHONE_CACHE_BYTES,
      use_lru_mem_cache: true,
    }),
    thor: {
      ...defaults.thor,
      clear_reserved_memory: true,
      max_reserved_labels_count_astar: PHONE_RESERVED_LABELS,
      max_reserved_labels_count_bidir_astar: PHONE_RESERVED_LABELS,
      max_reserved_labels_count_dijkstras: PHONE_RESERVED_LABELS,
      max_reserved_labels_count_bidir_dijkstras: PHONE_RESERVED_LABELS,
    },
  });
}
