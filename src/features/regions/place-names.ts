import { EARTH_RADIUS_M, haversineM, type LatLon, RAD_PER_DEG, turnDeg } from '@/utils/geo';
import { clamp } from '@/utils/numbers';

import { pointsOf } from './decode-tile';
import type { StreetMap, Tile } from './street-map';
import {
  EXTENT,
  fromWorld,
  isRoad,
  MAX_ZOOM,
  overlap,
  type Point,
  rectAround,
  TOWN_ZOOMS,
  type TownClass,
  toWorld,
  winding,
} from './tile-format';

/** A heading tells the street from one that crosses it. */
export type Position = LatLon & { headingDeg?: number | null; accuracyM?: number | null };

/** Each is null where it is unsure. */
export type PlaceName = { street: string | null; town: string | null };

const STREET_REACH_M = 20;
const WORST_ACCURACY_M = 30;
/** Another street must be this much further off, or the fix's stated error if that is more. */
const STREET_LEAD_M = 5;
const ALONG_DEG = 35;
/** Drives and car parks line most streets, and are seldom where a car is. */
const SIDE_WAY_HANDICAP_M = 8;

const TOWN_REACH_M: Record<TownClass, number> = { city: 4000, town: 2000, village: 1000 };
/** Another town must be this many times as far, as a share of its reach. */
const TOWN_LEAD = 1.5;

const worldM = (lat: number): number => 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RAD_PER_DEG);

function inTile({ x, y }: Point, tile: Tile): Point {
  return { x: (x * 2 ** MAX_ZOOM - tile.x) * EXTENT, y: (y * 2 ** MAX_ZOOM - tile.y) * EXTENT };
}

/** How far the line is, counting only its parts that run along the heading, either way. */
function distanceTo(line: Point[], at: Point, headingDeg: number | null): number {
  let nearest = Infinity;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const dx = line[index].x - from.x;
    const dy = line[index].y - from.y;
    const along = ((at.x - from.x) * dx + (at.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = clamp(along, 0, 1);
    const away = Math.hypot(from.x + share * dx - at.x, from.y + share * dy - at.y);
    if (away >= nearest) continue;
    const offDeg = Math.abs(turnDeg(headingDeg ?? 0, Math.atan2(dx, -dy) / RAD_PER_DEG));
    if (headingDeg === null || Math.min(offDeg, 180 - offDeg) <= ALONG_DEG) nearest = away;
  }
  return nearest;
}

function streetAt(tiles: Tile[], position: Position, reachM: number, leadM: number): string | null {
  const unitM = worldM(position.lat) / 2 ** MAX_ZOOM / EXTENT;
  const awayM = new Map<string | null, number>();
  for (const tile of tiles) {
    const at = inTile(toWorld(position), tile);
    const near = rectAround([at], reachM / unitM);
    for (const line of tile.lines) {
      if (!overlap(near, line) || !isRoad(line.class)) continue;
      const sideWay = !line.name && (line.class === 'service' || line.class === 'track');
      const metres =
        distanceTo(pointsOf(line), at, position.headingDeg ?? null) * unitM +
        (sideWay ? SIDE_WAY_HANDICAP_M : 0);
      const name = line.name ?? null;
      awayM.set(name, Math.min(metres, awayM.get(name) ?? Infinity));
    }
  }
  const [first, second] = [...awayM].sort((a, b) => a[1] - b[1]);
  if (!first || first[1] > STREET_REACH_M) return null;
  return second && second[1] - first[1] < leadM ? null : first[0];
}

function municipalityAt(tiles: Tile[], position: LatLon): string | null {
  for (const tile of tiles) {
    const at = inTile(toWorld(position), tile);
    const turns = new Map<string, number>();
    for (const area of tile.areas) {
      if (area.class !== 'municipality' || !area.name) continue;
      turns.set(area.name, (turns.get(area.name) ?? 0) + winding(pointsOf(area), at));
    }
    for (const [name, sum] of turns) if (sum !== 0) return name;
  }
  return null;
}

/** For maps without town borders: the town whose centre is plainly the closest. */
async function townNear(map: StreetMap, position: LatLon): Promise<string | null> {
  const zoom = TOWN_ZOOMS.village;
  const reach = (TOWN_REACH_M.city * TOWN_LEAD) / worldM(position.lat);
  const tiles = await map.tilesIn(rectAround([toWorld(position)], reach), zoom);
  const [first, ...others] = tiles
    .flatMap((tile) =>
      tile.towns.map(({ name, class: townClass, start: { x, y } }) => {
        const centre = {
          x: (tile.x + x / EXTENT) / 2 ** zoom,
          y: (tile.y + y / EXTENT) / 2 ** zoom,
        };
        return { name, share: haversineM(position, fromWorld(centre)) / TOWN_REACH_M[townClass] };
      }),
    )
    .sort((a, b) => a.share - b.share);
  if (!first || first.share > 1) return null;
  const rival = others.find(({ name }) => name !== first.name);
  return rival && rival.share < first.share * TOWN_LEAD ? null : first.name;
}

/** The street and the town that a position is in. */
export async function nameOf(map: StreetMap, position: Position): Promise<PlaceName> {
  const accuracyM = position.accuracyM ?? 0;
  const leadM = clamp(accuracyM, STREET_LEAD_M, WORST_ACCURACY_M);
  const reachM = STREET_REACH_M + leadM;
  const around = rectAround([toWorld(position)], reachM / worldM(position.lat));
  const tiles = await map.tilesIn(around, MAX_ZOOM);
  return {
    street: accuracyM > WORST_ACCURACY_M ? null : streetAt(tiles, position, reachM, leadM),
    town: municipalityAt(tiles, position) ?? (tiles.length ? await townNear(map, position) : null),
  };
}

/** "Städtle, Vaduz", either alone, or null. */
export function placeText({ street, town }: PlaceName): string | null {
  return [street, town].filter(Boolean).join(', ') || null;
}

/** From where to where: by towns, or by streets within one town. Null where neither end is known. */
export function journeyText(from: PlaceName | null, to: PlaceName | null): string | null {
  const [start, end] = [from, to].map((name) => name?.town ?? name?.street);
  if (!start || !end) return start ? `From ${start}` : end ? `To ${end}` : null;
  const byStreets = start === end && from?.street && to?.street && from.street !== to.street;
  return byStreets ? `${from.street} to ${to.street}, ${start}` : `${start} to ${end}`;
}
