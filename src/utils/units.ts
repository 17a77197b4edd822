export type Units = 'kmh' | 'mph';

export const KMH_PER_MPS = 3.6;
export const KM_PER_MILE = 1.609344;
export const M_PER_FOOT = 0.3048;
export const MPS2_PER_G = 9.81;
export const BYTES_PER_MB = 1e6;
export const BYTES_PER_GB = 1e9;

export const SPEED_LABELS: Record<Units, string> = { kmh: 'km/h', mph: 'mph' };

export function kmhIn(units: Units, kmh: number): number {
  return units === 'mph' ? kmh / KM_PER_MILE : kmh;
}

export function speedIn(units: Units, speedMps: number): number {
  return kmhIn(units, speedMps * KMH_PER_MPS);
}
