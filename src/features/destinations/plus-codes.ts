import OpenLocationCode from 'open-location-code-typescript';

import type { Place } from '@/features/routing/routing.types';
import type { LatLon } from '@/utils/geo';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const CODE = new RegExp(
  `(?:^|[\\s,])((?:${DIGIT}{2}){2,4}) ?\\+ ?(${DIGIT}{2,7})(?=$|[\\s,])`,
  'i',
);

/** A short code leaves out its first digits, which `town` or the car's position supplies. */
export type PlusCode = { code: string; isShort: boolean; town: string };

export function readPlusCode(text: string): PlusCode | null {
  const found = CODE.exec(text);
  const code = found && `${found[1]}+${found[2]}`.toUpperCase();
  if (!code || !(OpenLocationCode.isFull(code) || OpenLocationCode.isShort(code))) return null;
  const town = text.replace(CODE, ' ').replace(/^[\s,]+|[\s,]+$/g, '');
  return { code, isShort: OpenLocationCode.isShort(code), town };
}

/** `near` completes a short code, and `where` says what it was taken from. */
export function plusCodePlace(code: string, near?: LatLon, where?: string): Place {
  const full = near ? OpenLocationCode.recoverNearest(code, near.lat, near.lon) : code;
  const { latitudeCenter: lat, longitudeCenter: lon } = OpenLocationCode.decode(full);
  return { name: full, address: where ? `Plus code near ${where}` : 'Plus code', lat, lon };
}
