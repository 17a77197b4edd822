// Prints the search figures of docs/development/navigation.md: search-accuracy.ts MAP.osm.pbf COUNTRY [SEED]
import { scoreSearch } from './search-score';
import { readMap } from '../routing-server/read-map';
import { indexedMap } from '../scripts/bench/search/indexed-map';
import { runCommand } from '../scripts/lib/command';

const SEARCHES_A_KIND = 500;

runCommand('search-accuracy', async ([file, country, seed = '2027']) => {
  const map = await indexedMap(
    readMap(file, () => {}),
    country,
  );
  const scores = await scoreSearch(map, country, SEARCHES_A_KIND, Number(seed));
  for (const [kind, { share, of, misses }] of Object.entries(scores)) {
    console.log(`${kind}: ${(100 * share).toFixed(1)}% of ${of}`, misses.slice(0, 5));
  }
});
