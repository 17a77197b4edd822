import type { Guidance } from '@/features/guidance/guidance';
import type { Place } from '@/features/routing/routing.types';
import { PlainError } from '@/utils/errors';
import type { LatLon } from '@/utils/geo';

import { readCoordinates } from './coordinates';
import { linkIn, positionInLink } from './map-links';
import { plusCodePlace, readPlusCode } from './plus-codes';

const MAX_SEARCH_CHARACTERS = 200;
const MAX_LINK_CHARACTERS = 4000;

type Reading = { place: Place } | { refusal: string };

export const tidied = (typed: string): string => typed.normalize().replace(/\s+/g, ' ').trim();

/** What can be said about the text without a search. A link is never opened or sent. */
export function readAtOnce(text: string): Reading | null {
  const link = text.length <= MAX_LINK_CHARACTERS && linkIn(text);
  if (!link && [...text].length > MAX_SEARCH_CHARACTERS) {
    return { refusal: `Search for at most ${MAX_SEARCH_CHARACTERS} characters.` };
  }
  const position = link ? positionInLink(link) : text;
  const plus = readPlusCode(position);
  const place = plus && !plus.isShort ? plusCodePlace(plus.code) : readCoordinates(position);
  if (place === 'outOfRange') {
    return { refusal: 'Latitude comes first and goes up to 90; longitude up to 180.' };
  }
  if (place) return { place };
  return link
    ? { refusal: 'This link holds no coordinates for the place. Type its name or address.' }
    : null;
}

/** Searches for the text, or for the town that completes a short plus code in it. */
export async function findPlaces(
  search: Guidance['search'],
  text: string,
  here: LatLon | null,
  signal?: AbortSignal,
): Promise<Place[]> {
  const plus = readPlusCode(text);
  if (!plus) return search(text, signal);
  if (!plus.town && here) return [plusCodePlace(plus.code, here, 'you')];
  const [town] = plus.town ? await search(plus.town, signal) : [];
  if (town && town.match !== 'partial') return [plusCodePlace(plus.code, town, town.name)];
  throw new PlainError('A short plus code needs a town that the map has, as in “4GRC+CC Vaduz”.');
}
