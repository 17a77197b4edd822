import type { PlaceProperties } from '@/features/routing/photon.types';

import type { Tags } from './osm.types';

const TOWNS = new Set(['city', 'town', 'village']);
const CAR_ROADS =
  /^(motorway|trunk|primary|secondary|tertiary)(_link)?$|^(unclassified|residential|living_street|service|road)$/;
const DESTINATION_KEYS = [
  'amenity',
  'tourism',
  'shop',
  'leisure',
  'historic',
  'healthcare',
  'office',
  'craft',
  'aeroway',
  'mountain_pass',
  'building',
];
const OTHER_DESTINATIONS: Record<string, RegExp> = {
  railway: /^(station|halt)$/,
  highway: /^(services|rest_area)$/,
  natural: /^(peak|beach|water)$/,
};
const NAME_KEYS = ['name', 'name:en', 'alt_name', 'official_name', 'short_name', 'brand'];

export function isCarRoad(tags: Tags): boolean {
  return CAR_ROADS.test(tags.highway ?? '');
}

/** Every name that a person may search for. */
export function namesOf(tags: Tags): string {
  return NAME_KEYS.map((key) => tags[key] ?? '').join(' ');
}

/** Null for an object that nobody would drive to. */
export function placeOf(tags: Tags): PlaceProperties | null {
  const { name, place, highway } = tags;
  const street = tags['addr:street'] ?? tags['addr:place'];
  const address = {
    housenumber: street && tags['addr:housenumber'],
    street,
    postcode: tags['addr:postcode'],
    city: tags['addr:city'],
  };
  if (name && place) {
    const type = TOWNS.has(place) ? 'city' : 'locality';
    return { type, osm_key: 'place', osm_value: place, name };
  }
  if (name && highway && (isCarRoad(tags) || highway === 'pedestrian')) {
    return { type: 'street', osm_key: 'highway', osm_value: highway, name };
  }
  const key =
    DESTINATION_KEYS.find((candidate) => tags[candidate]) ??
    Object.keys(OTHER_DESTINATIONS).find((other) =>
      OTHER_DESTINATIONS[other].test(tags[other] ?? ''),
    );
  // Signposts and notice boards carry the names of the places they point to.
  if (name && key && tags.tourism !== 'information') {
    return { type: 'house', osm_key: key, osm_value: tags[key] ?? '', name, ...address };
  }
  return address.housenumber
    ? { type: 'house', osm_key: 'place', osm_value: 'house', ...address }
    : null;
}
