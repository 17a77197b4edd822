import { seededRandom } from '@/dev/seeded-random';

import { sample, typedSearches } from '../scripts/bench/search/typed-searches';

/** For each way of typing, the share of searches that put the right place first, and those that did not. */
export async function scoreSearch({ search, places }, country, count, seed) {
  const scores = {};
  for (const [kind, make] of Object.entries(typedSearches(places, country, seededRandom(seed)))) {
    const searches = sample(make, count);
    const misses = [];
    for (const { text, near, isRight } of searches) {
      const [first] = (await search(text, { limit: 12, near })).features;
      const [lon, lat] = first?.geometry.coordinates ?? [];
      if (first && isRight({ ...first.properties, lat, lon })) continue;
      const { name, street, housenumber } = first?.properties ?? { name: 'nothing' };
      misses.push(`${text} → ${name ?? `${street} ${housenumber}`}`);
    }
    scores[kind] = { share: 1 - misses.length / searches.length, of: searches.length, misses };
  }
  return scores;
}
