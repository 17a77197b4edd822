import axios from 'axios';

import { seededRandom } from '@/dev/seeded-random';

import { routeOf } from './guided-drive';
import { launchRouting } from '../routing-server/launch';
import { sharedData } from '../scripts/lib/paths';

export const MAPS = {
  liechtenstein: { lat: [47.06, 47.25], lon: [9.49, 9.58], options: [] },
  monaco: { lat: [43.72, 43.76], lon: [7.39, 7.45], options: ['--country', 'MC'] },
};

export const launchMap = (map) =>
  launchRouting(sharedData(`routing/osm/${map}.osm.pbf`), ...MAPS[map].options);

/** The real engine's routes between seeded random points. Half start with a random heading. */
export async function randomRoutes(url, map, count, seed) {
  const random = seededRandom(seed);
  const between = ([low, high]) => low + (high - low) * random();
  const point = () => ({ lat: between(MAPS[map].lat), lon: between(MAPS[map].lon) });
  const routes = [];
  while (routes.length < count) {
    const heading = random() < 0.5 ? Math.floor(random() * 360) : undefined;
    const request = {
      locations: [{ ...point(), heading }, point()],
      costing: 'auto',
      format: 'osrm',
    };
    const { data } = await axios.post(`${url}/route`, request, {
      proxy: false,
      validateStatus: null,
    });
    if (data.code !== 'NoRoute' && data.code !== 'NoSegment') routes.push(routeOf(data));
  }
  return routes;
}
