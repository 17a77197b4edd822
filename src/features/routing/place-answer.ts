import { z } from 'zod/mini';

import { haversineM } from '@/utils/geo';

import { checkedAnswer } from './checked-answer';
import { kindOfTag } from './place-kinds';
import type { Place } from './routing.types';

/** Photon lists a street once for each piece of it. */
const SAME_PLACE_M = 1000;

const words = z.nullish(z.string());
const within = (limit: number) => z.number().check(z.gte(-limit), z.lte(limit));

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([within(180), within(90)], z.number()) }),
  properties: z.object({
    name: words,
    street: words,
    housenumber: words,
    postcode: words,
    city: words,
    state: words,
    country: words,
    countrycode: words,
    osm_key: words,
    osm_value: words,
    type: words,
    match: z.catch(z.optional(z.enum(['partial', 'kind'])), undefined),
  }),
});

const answerSchema = z.object({ features: z.array(featureSchema) });

const NUMBER_FIRST_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'FR', 'MC', 'LU', 'AU', 'NZ', 'ZA', 'IN'];

const FORMS = new Map<string, Place['kind']>([
  ['city', 'town'],
  ['street', 'street'],
]);

const joined = (separator: string, ...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(separator);

function placeOf({ geometry, properties }: z.infer<typeof featureSchema>): Place {
  const { name, street, housenumber, postcode, city, state, country, countrycode } = properties;
  const [lon, lat] = geometry.coordinates;
  const door = NUMBER_FIRST_COUNTRIES.includes(countrycode ?? '')
    ? joined(' ', housenumber, street)
    : joined(' ', street, housenumber);
  const town = city && city !== name ? joined(' ', postcode, city) : state;
  const [title = 'Unnamed place', ...rest] = new Set(
    [name, door, town, country].flatMap((part) => part || []),
  );
  const kind =
    kindOfTag(properties.osm_key ?? '', properties.osm_value ?? '') ??
    FORMS.get(properties.type ?? '');
  return {
    name: title,
    address: rest.join(', '),
    lat,
    lon,
    kind,
    match: properties.match,
    door: housenumber ? door : undefined,
  };
}

export const PLACE_ANSWER = 'a Photon search result';

/** Reads Photon's GeoJSON, in its order and without its near-duplicates. */
export function readPlaceAnswer(answer: unknown): Place[] {
  const { features } = checkedAnswer(answerSchema, answer, PLACE_ANSWER);
  const places: Place[] = [];
  for (const place of features.map(placeOf)) {
    const repeats = (other: Place): boolean =>
      other.name === place.name &&
      other.address === place.address &&
      haversineM(other, place) < SAME_PLACE_M;
    if (!places.some(repeats)) places.push(place);
  }
  return places;
}
