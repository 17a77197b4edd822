import type { PlaceProperties } from '@/features/routing/photon.types';
import { kindOfTag, PLACE_KINDS } from '@/features/routing/place-kinds';

import type { Tags } from './osm.types';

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
const NATURAL_DESTINATIONS = /^(peak|beach|water)$/;
const NAME_KEYS = [
  'name',
  'name:en',
  'int_name',
  'alt_name',
  'loc_name',
  'official_name',
  'short_name',
  'brand',
  'iata',
];
const CLOSED_TO_VISITORS = /^(private|no|permit|employees)$/;

const TOWN_RANKS: Record<string, number> = { city: 1.4, town: 1.2, village: 1 };
const TYPE_RANKS = { locality: 0.3, street: 0.3, house: 0.1 };
/** Places that many drive to. */
const LANDMARKS = new Set(['hospital', 'station', 'airport', 'museum', 'ferry']);
const LANDMARK_RANK = 0.7;
const KNOWN_KIND_RANK = 0.35;

export function isCarRoad(tags: Tags): boolean {
  return CAR_ROADS.test(tags.highway ?? '');
}

/** Every name that a person may search for. */
export function namesOf(tags: Tags): string[] {
  return NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
}

/** What an address may call the state or province that this object is, or lies in. */
export function stateNamesOf(tags: Tags): string[] {
  const isState = tags.admin_level === '4' || /^(state|province)$/.test(tags.place ?? '');
  const own = isState
    ? [tags.name, tags['name:en'], /-([A-Z]+)$/.exec(tags['ISO3166-2'] ?? '')?.[1]]
    : [];
  return [...own, tags['addr:state'], tags['addr:province']].flatMap((name) => name ?? []);
}

/** What its being well known adds to a place's score. */
export function rankOf({ type, osm_key, osm_value, name }: PlaceProperties): number {
  if (!name) return 0;
  const kind = kindOfTag(osm_key, osm_value);
  if (kind) return LANDMARKS.has(kind) ? LANDMARK_RANK : KNOWN_KIND_RANK;
  return type === 'city' ? TOWN_RANKS[osm_value] : TYPE_RANKS[type];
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
    const type = Object.hasOwn(TOWN_RANKS, place) ? 'city' : 'locality';
    return { type, osm_key: 'place', osm_value: place, name };
  }
  if (name && highway && (isCarRoad(tags) || highway === 'pedestrian')) {
    return { type: 'street', osm_key: 'highway', osm_value: highway, name };
  }
  const key =
    Object.keys(tags).find((any) => any !== 'building' && kindOfTag(any, tags[any] ?? '')) ??
    DESTINATION_KEYS.find((candidate) => tags[candidate]) ??
    (NATURAL_DESTINATIONS.test(tags.natural ?? '') ? 'natural' : undefined);
  const value = (key && tags[key]) ?? '';
  const kind = key && !CLOSED_TO_VISITORS.test(tags.access ?? '') && kindOfTag(key, value);
  const title = name ?? (kind ? (tags.brand ?? PLACE_KINDS[kind].label) : undefined);
  // Signposts and notice boards carry the names of the places they point to.
  if (title && key && tags.tourism !== 'information') {
    return { type: 'house', osm_key: key, osm_value: value, name: title, ...address };
  }
  return address.housenumber
    ? { type: 'house', osm_key: 'place', osm_value: 'house', ...address }
    : null;
}
