import { getLocales } from 'expo-localization';

import type { Units } from '@/utils/units';

/** Where road signs are in miles an hour. A measurement system does not say: browsers report none. */
const MPH_REGIONS = new Set(
  'US AS GU MP PR VI FM MH PW GB GG IM JE AI FK KY MS SH TC VG AG BS BZ DM GD KN LC VC LR'.split(
    ' ',
  ),
);

export function readRegion(): { region: string | null; units: Units } {
  const region = getLocales()[0].regionCode || null;
  return { region, units: region && MPH_REGIONS.has(region) ? 'mph' : 'kmh' };
}
