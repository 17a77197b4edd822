import type { Place } from '@/features/routing/routing.types';
import { coordinatesText } from '@/utils/format';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER}) ?(?:°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?"?)?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| )';

/** A hemisphere follows its angle, leads it, or is left to the sign. */
const FORMS = [
  `${ANGLE} ?([NSEW])${BETWEEN}?${ANGLE} ?([NSEW])`,
  `([NSEW]) ?${ANGLE}${BETWEEN}?([NSEW]) ?${ANGLE}`,
  `${ANGLE}()${BETWEEN}${ANGLE}()`,
].map((form) => new RegExp(`^${form}$`));

/** Degrees, minutes and perhaps seconds, as typed on a keyboard that hides their marks. */
const UNMARKED = new RegExp(
  String.raw`(^|[NSEW] ?|[,;] )(\d{1,3})[ :](${NUMBER})(?:[ :](${NUMBER}))?`,
  'g',
);

function withMarks(text: string): string {
  if (!/[NS]/.test(text)) return text;
  return text.replace(UNMARKED, (_, lead, deg, min, sec = '') => `${lead}${deg}°${min}'${sec}`);
}

type Angle = { deg: number; side: string; precise: boolean };

function angleOf(parts: (string | undefined)[], sideLeads: boolean): Angle {
  const side = parts[sideLeads ? 0 : 4] ?? '';
  const [sign, ...figures] = sideLeads ? parts.slice(1) : parts.slice(0, 4);
  const [deg, min, sec] = figures.map((figure = '0') => Number(figure.replace(',', '.')));
  const size = min < 60 && sec < 60 ? deg + min / 60 + sec / 3600 : Infinity;
  const negative = sign === '-' || side === 'S' || side === 'W';
  const precise = figures[1] !== undefined || /[.,]/.test(figures[0] ?? '');
  return { deg: negative ? -size : size, side, precise };
}

/**
 * Pasted coordinates, in decimal degrees or in degrees and minutes. Null means that
 * the text is something else. Whole numbers are taken for an address or a road's name.
 */
export function readCoordinates(typed: string): Place | 'outOfRange' | null {
  const plain = typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"');
  const text = withMarks(plain);
  const form = FORMS.findIndex((pattern) => pattern.test(text));
  const parts = FORMS[form]?.exec(text)?.slice(1);
  if (!parts) return null;
  const angles = [parts.slice(0, 5), parts.slice(5)].map((half) => angleOf(half, form === 1));
  const [lat, lon] = /[EW]/.test(angles[0].side) ? angles.reverse() : angles;
  if (!lat.precise || !lon.precise || /[EW]/.test(lat.side) || /[NS]/.test(lon.side)) return null;
  if (Math.abs(lat.deg) > 90 || Math.abs(lon.deg) > 180) return 'outOfRange';
  const name = coordinatesText({ lat: lat.deg, lon: lon.deg });
  return { name, address: 'Coordinates', lat: lat.deg, lon: lon.deg };
}
