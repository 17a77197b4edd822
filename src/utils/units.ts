export type Units = 'kmh' | 'mph';

export const KMH_PER_MPS = 3.6;
export const KM_PER_MILE = 1.609344;
export const M_PER_FOOT = 0.3048;
export const MPS2_PER_G = 9.81;
export const BYTES_PER_MB = 1e6;
export const BYTES_PER_GB = 1e9;

export const SPEED_LABELS: Record<Units, string> = { kmh: 'km/h', mph: 'mph' };

/** Where road signs are in miles an hour. A measurement system does not say: browsers report none. */
const MPH_REGIONS = new Set(
  'US AS GU MP PR VI FM MH PW GB GG IM JE AI FK KY MS SH TC VG AG BS BZ DM GD KN LC VC LR'.split(
    ' ',
  ),
);

export function regionUnits(region: string | null): Units | null {
  if (region === null) return null;
  return MPH_REGIONS.has(region) ? 'mph' : 'kmh';
}

export function kmhIn(units: Units, kmh: number): number {
  return units === 'mph' ? kmh / KM_PER_MILE : kmh;
}

export function speedIn(units: Units, speedMps: number): number {
  return kmhIn(units, speedMps * KMH_PER_MPS);
}
