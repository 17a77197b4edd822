import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { findPlaces, readAtOnce, tidied } from '@/features/destinations/pasted-place';
import { planRoute } from '@/features/guidance/plan-route';
import { nameOf } from '@/features/regions/place-names';
import { createRegionRouting } from '@/features/regions/region-routing';
import type { Origin } from '@/features/routing/routing.types';
import { systemClock } from '@/utils/clock';

import { runCommand } from './lib/command';
import { nodeRouteEngine, openRegionFile } from './lib/node-regions';
import { userPath } from './lib/paths';

const USAGE = 'Usage: npm run -s navigate -- REGION.zip --from LAT,LON[,HEADING] --to TEXT';

function parseOrigin(text: string): Origin {
  const numbers = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  const [lat, lon, headingDeg = 0] = numbers;
  if (
    numbers.length > 3 ||
    !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && headingDeg >= 0 && headingDeg <= 360)
  ) {
    throw new Error(`--from takes LAT,LON or LAT,LON,HEADING in degrees, not "${text}".`);
  }
  return { lat, lon, headingDeg: numbers[2] };
}

/** `parseArgs` takes a southern latitude after an option for another option. */
function withValuesAttached(args: string[]): string[] {
  const takesValue = (index: number): boolean => ['--from', '--to'].includes(args[index]);
  return args.flatMap((arg, index) => {
    if (takesValue(index - 1)) return [];
    return takesValue(index) && index + 1 < args.length ? `${arg}=${args[index + 1]}` : arg;
  });
}

runCommand('navigate', async (args) => {
  const { values, positionals } = parseArgs({
    args: withValuesAttached(args),
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' } },
  });
  if (positionals.length !== 1 || !values.from || !values.to?.trim()) throw new Error(USAGE);
  const from = parseOrigin(values.from);
  const text = tidied(values.to);
  const pasted = readAtOnce(text);
  if (pasted && 'refusal' in pasted) throw new Error(pasted.refusal);

  const regions = await openRegionFile(userPath(positionals[0]), nodeRouteEngine());
  const streets = regions.streets.get();
  const outside = (what: string): Error => new Error(`${what} lies outside the region.`);
  if (!streets.covers(from)) throw outside('--from');
  const routing = createRegionRouting({
    regions,
    clock: systemClock,
    newId: randomUUID,
    foreground: { get: () => false },
    server: { search: async () => [], route: (_, to) => Promise.reject(outside(to.name)) },
  });

  const [place] = pasted
    ? [pasted.place]
    : await findPlaces((words) => routing.search(words, { near: from }), text, from);
  if (!place) throw new Error(`The region has no place that matches "${text}".`);
  const route = await planRoute(routing, from, place);
  return { place, route, ...(await nameOf(streets, from)) };
});
