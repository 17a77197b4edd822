import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { LatLon } from './geo';
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  KM_PER_MILE,
  M_PER_FOOT,
  SPEED_LABELS,
  speedIn,
  type Units,
} from './units';

dayjs.extend(utc);

const UNKNOWN = '–';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The digits alone; an unknown speed is a dash, never 0. */
export function speedDigits(units: Units, speedMps: number | null): string {
  return speedMps === null ? UNKNOWN : String(Math.round(speedIn(units, speedMps)));
}

export function speedText(units: Units, speedMps: number | null): string {
  return `${speedDigits(units, speedMps)} ${SPEED_LABELS[units]}`;
}

export function distanceText(units: Units, metres: number): string {
  const long = metres / 1000 / (units === 'mph' ? KM_PER_MILE : 1);
  const digits = long.toFixed(long < 99.95 ? 1 : 0);
  if (units === 'mph') return long < 0.1 ? `${Math.round(metres / M_PER_FOOT)} ft` : `${digits} mi`;
  return metres < 999.5 ? `${Math.round(metres)} m` : `${digits} km`;
}

/** 04:05, or 1:04:05. */
export function timerText(sec: number): string {
  const whole = Math.max(0, Math.floor(sec));
  const rest = `${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`;
  return whole < 3600 ? rest : `${Math.floor(whole / 3600)}:${rest}`;
}

/** The G axes as a driver reads them: "Long" and "Lat" pass for coordinates. */
export const G_LABELS = { longG: 'Forward', latG: 'Side' } as const;

/** Signed, without the unit. */
export function gText(g: number | null): string {
  if (g === null) return UNKNOWN;
  const size = Math.abs(g).toFixed(2);
  return size === '0.00' ? size : `${g < 0 ? '−' : '+'}${size}`;
}

export function bytesText(bytes: number): string {
  return bytes < 999.5 * BYTES_PER_MB
    ? `${Math.round(bytes / BYTES_PER_MB)} MB`
    : `${Number((bytes / BYTES_PER_GB).toFixed(1))} GB`;
}

/** "1 clip", "3 clips". */
export function countText(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** What a clock at that UTC offset showed, whatever zone the phone is in now. For formatting only. */
export function wallTime(epochMs: number, utcOffsetMin: number): Dayjs {
  return dayjs.utc(epochMs + utcOffsetMin * 60_000);
}

/** UTC+01:00. */
export function utcOffsetText(utcOffsetMin: number): string {
  const size = Math.abs(utcOffsetMin);
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

const TIME_UNITS = [
  ['year', 365.25 * 86_400],
  ['day', 86_400],
  ['hour', 3600],
  ['minute', 60],
] as const;

/** The size of a clock's step or error: "90 seconds", "3 minutes", "7 years". */
export function clockShiftText(shiftSec: number): string {
  const sizeSec = Math.abs(shiftSec);
  const larger = sizeSec >= 120 && TIME_UNITS.find(([, sec]) => sizeSec >= 0.95 * sec);
  const [unit, unitSec] = larger || ['second', 1];
  return countText(Math.round(sizeSec / unitSec), unit);
}

/** "7 years behind GPS time". `errorSec` is GPS time minus the phone's. */
export function clockErrorText(errorSec: number): string {
  return `${clockShiftText(errorSec)} ${errorSec > 0 ? 'behind' : 'ahead of'} GPS time`;
}

/** To about a metre, as maps apps take them. */
export function coordinatesText({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
