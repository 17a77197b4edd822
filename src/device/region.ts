import type { Units } from '@/utils/units';

export function readRegion(): { region: string | null; units: Units } {
  return { region: null, units: 'kmh' };
}
