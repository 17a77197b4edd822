import { driveSide, iso1A2Code } from '@rapideditor/country-coder';
import Database from 'better-sqlite3';

import { wordsOf } from '@/features/routing/words';
import { type Box, holds, type LatLon } from '@/utils/geo';

import type { OsmObject } from './osm.types';

export type Country = { code: string; name: string; drivesOnRight: boolean };

/** A country, and the part of the map where its driving side holds. */
export type Territory = Country & { box: Box };

const NOT_COUNTRIES = new Set(['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ']);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Valhalla drops a border named France or United Kingdom, as it expects those of their parts. */
const BORDER_NAMES: Record<string, string | undefined> = {
  FR: 'Metropolitan France',
  GB: 'Britain',
};

/** A region may hold a whole enclave's border, as Lazio does the Vatican's, and none of its own. */
const MIN_SHARE_OF_ROADS_INSIDE = 1 / 3;
const MIN_SHARE_OF_ROADS_ON_ONE_SIDE = 0.9;
/** An extract's roads overhang its borders. */
const BORDER_MARGIN_DEG = 0.5;

/** A country whose overseas parts differ has no side of its own. Of those, only Britain keeps left. */
const drivesOnRight = (code: string): boolean => code !== 'GB' && driveSide(code) !== 'left';

/** Takes a two-letter code or an English name. */
export function parseCountry(text: string): Country {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const key = (name: string): string => wordsOf(name.replace('&', 'and')).join('');
  for (const typed of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    // Turns a former or informal code, such as UK, into today's.
    const code = new Intl.Locale(`und-${typed}`).region ?? typed;
    const name = NOT_COUNTRIES.has(code) ? undefined : names.of(code);
    if (name && [key(typed), key(name)].includes(key(text))) {
      return { code, name, drivesOnRight: drivesOnRight(code) };
    }
  }
  throw new Error(`"${text}" is not a country. Give its two-letter code, such as DE, GB or US.`);
}

/** What an address may call the country: in English, in its own language, or by its code. */
export function countryNames({ code, name }: Country): string[] {
  if (!/^[A-Z]{2}$/.test(code)) return [name];
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  const named = ['en', language].flatMap((locale) =>
    (['long', 'short'] as const).map(
      (style) => new Intl.DisplayNames(locale, { type: 'region', style }).of(code) ?? code,
    ),
  );
  return [...new Set([name, ...named, code])];
}

export function territoryOf(country: Country, { west, south, east, north }: Box): Territory {
  const box = {
    west: Math.max(-180, west - BORDER_MARGIN_DEG),
    south: Math.max(-90, south - BORDER_MARGIN_DEG),
    east: Math.min(180, east + BORDER_MARGIN_DEG),
    north: Math.min(90, north + BORDER_MARGIN_DEG),
  };
  return { ...country, box };
}

/** For a map without borders: the country that holds most of its roads, by the world's borders. */
export function countryOfRoads(roads: LatLon[]): Country {
  const codes = roads.map(({ lat, lon }) => iso1A2Code([lon, lat], { level: 'territory' }));
  const counts = new Map<string, number>();
  for (const code of codes) if (code) counts.set(code, (counts.get(code) ?? 0) + 1);
  const [commonest] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  const alike = codes.filter((code) => code && drivesOnRight(code) === drivesOnRight(commonest));
  if (alike.length < roads.length * MIN_SHARE_OF_ROADS_ON_ONE_SIDE) {
    throw new Error(
      'The map has no country border, and its roads do not show one driving side. ' +
        'Name the country with --country, such as --country FR.',
    );
  }
  return parseCountry(commonest);
}

/** The countries in Valhalla's border database, or none if they leave out most of the roads. */
export function countriesAround(roads: LatLon[], bordersFile: string): Territory[] {
  const borders = new Database(bordersFile, { readonly: true });
  const rows = borders
    .prepare<[], Box & { code: string; name: string; onRight: number }>(
      `SELECT iso_code AS code, coalesce(name_en, name) AS name, drive_on_right AS onRight,
              xmin AS west, ymin AS south, xmax AS east, ymax AS north
       FROM admins JOIN idx_admins_geom ON pkid = admins.rowid
       WHERE admin_level = 2 AND iso_code IS NOT NULL`,
    )
    .all();
  borders.close();
  const inside = roads.filter((road) => rows.some((row) => holds(row, road)));
  if (inside.length < roads.length * MIN_SHARE_OF_ROADS_INSIDE) return [];
  return rows.map(({ code, name, onRight, ...box }) =>
    territoryOf({ code, name, drivesOnRight: onRight === 1 }, box),
  );
}

/** Countries that keep to one side as a whole, named after the widest. Null if their sides differ. */
export function sharedTerritory(countries: Territory[]): Territory | null {
  if (new Set(countries.map((country) => country.drivesOnRight)).size > 1) return null;
  const widthOf = ({ box }: Territory): number => box.east - box.west;
  const [widest] = [...countries].sort((a, b) => widthOf(b) - widthOf(a));
  const edges = (side: keyof Box): number[] => countries.map(({ box }) => box[side]);
  const box = {
    west: Math.min(...edges('west')),
    south: Math.min(...edges('south')),
    east: Math.max(...edges('east')),
    north: Math.max(...edges('north')),
  };
  return { ...widest, box };
}

/** A map of one border round the whole territory. Outside any border, Valhalla drives on the left. */
export function borderMap({ box, ...country }: Territory): OsmObject[] {
  const { west, south, east, north } = box;
  const name = BORDER_NAMES[country.code] ?? country.name;
  return [
    { type: 'node', id: 1, lat: south, lon: west },
    { type: 'node', id: 2, lat: south, lon: east },
    { type: 'node', id: 3, lat: north, lon: east },
    { type: 'node', id: 4, lat: north, lon: west },
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1, role: 'outer' }],
      tags: {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '2',
        name,
        'name:en': name,
        'ISO3166-1': country.code,
        'ISO3166-1:alpha2': country.code,
      },
    },
  ];
}

/** Valhalla picks the side by a country's exact name, and ours may be spelt otherwise. */
export function setDrivingSide(bordersFile: string, country: Country): void {
  const borders = new Database(bordersFile);
  const { changes } = borders
    .prepare('UPDATE admins SET drive_on_right = ?')
    .run(Number(country.drivesOnRight));
  borders.close();
  if (changes === 0) throw new Error(`Valhalla made no border for ${country.name}.`);
}
