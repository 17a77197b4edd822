import { getLocales } from 'expo-localization';

import { regionUnits, type Units } from '@/utils/units';

export function readRegion(): { region: string | null; units: Units } {
  const region = getLocales()[0].regionCode || null;
  return { region, units: regionUnits(region) ?? 'kmh' };
}
