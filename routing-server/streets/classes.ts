import {
  type AreaClass,
  type LineClass,
  TOWN_ZOOMS,
  type TileLayers,
  type TownClass,
} from '@/features/regions/tile-format';

import type { Tags } from '../osm.types';

const LINE_CLASSES = new Map<string, LineClass>([
  ['highway=motorway', 'motorway'],
  ['highway=trunk', 'motorway'],
  ['highway=primary', 'primary'],
  ['highway=secondary', 'secondary'],
  ['highway=tertiary', 'tertiary'],
  ['highway=motorway_link', 'tertiary'],
  ['highway=trunk_link', 'tertiary'],
  ['highway=primary_link', 'tertiary'],
  ['highway=secondary_link', 'tertiary'],
  ['highway=tertiary_link', 'tertiary'],
  ['highway=unclassified', 'minor'],
  ['highway=residential', 'minor'],
  ['highway=living_street', 'minor'],
  ['highway=road', 'minor'],
  ['highway=service', 'service'],
  ['highway=pedestrian', 'service'],
  ['highway=track', 'track'],
  ['railway=rail', 'rail'],
  ['waterway=river', 'river'],
  ['waterway=canal', 'river'],
  ['waterway=stream', 'stream'],
]);

const AREA_CLASSES = new Map<string, AreaClass>([
  ['natural=water', 'water'],
  ['waterway=riverbank', 'water'],
  ['landuse=reservoir', 'water'],
  ['natural=wood', 'green'],
  ['landuse=forest', 'green'],
  ['leisure=park', 'green'],
  ['leisure=golf_course', 'green'],
  // In most countries that is the town. Others are dropped later, as no town has their name.
  ['admin_level=8', 'municipality'],
]);

function classIn<T>(classes: Map<string, T>, tags: Tags): T | undefined {
  return Object.entries(tags)
    .map(([key, value]) => classes.get(`${key}=${value}`))
    .find(Boolean);
}

export function lineOf(tags: Tags): TileLayers['lines'] | null {
  const lineClass = classIn(LINE_CLASSES, tags);
  if (!lineClass || tags.area === 'yes') return null;
  const tunnel = tags.tunnel !== undefined && tags.tunnel !== 'no';
  if (!tags.highway) return tunnel || tags.service ? null : { class: lineClass };
  const name = tags.name ?? tags.ref?.replaceAll(';', ' / ');
  return { class: lineClass, ...(name && { name }), ...(tunnel && { tunnel }) };
}

export function areaOf(tags: Tags): TileLayers['areas'] | null {
  const areaClass = classIn(AREA_CLASSES, tags);
  if (areaClass !== 'municipality') return areaClass ? { class: areaClass } : null;
  return tags.name ? { class: areaClass, name: tags.name } : null;
}

export function townOf({ place = '', name }: Tags): TileLayers['towns'] | null {
  return name && Object.hasOwn(TOWN_ZOOMS, place) ? { class: place as TownClass, name } : null;
}
