import { KM_PER_MILE, M_PER_FOOT, type Units } from '@/utils/units';

const M_PER_MILE = KM_PER_MILE * 1000;

const roundTo = (value: number, step: number): number => Math.round(value / step) * step;

/** In steps that can be read at a glance: "250 m", "1.2 km", "500 ft", "14 mi". */
export function shownDistance(units: Units, metres: number): string {
  const [short, shortUnit, long, longUnit] =
    units === 'mph'
      ? [metres / M_PER_FOOT, 'ft', metres / M_PER_MILE, 'mi']
      : [metres, 'm', metres / 1000, 'km'];
  if (short < 975) return `${roundTo(short, short < 300 ? 10 : 50)} ${shortUnit}`;
  return `${long.toFixed(long < 9.95 ? 1 : 0)} ${longUnit}`;
}

const MILE_QUARTERS = ['a quarter mile', 'half a mile', 'three quarters of a mile'];

/** As a passenger would say it: "300 meters", "half a mile", "1.5 kilometers". */
export function spokenDistance(units: Units, metres: number): string {
  const short = units === 'mph' ? metres / M_PER_FOOT : metres;
  if (short < (units === 'mph' ? 1050 : 950)) {
    const step = short < 100 ? 10 : short < 400 ? 50 : 100;
    return `${roundTo(short, step)} ${units === 'mph' ? 'feet' : 'meters'}`;
  }
  const long = metres / (units === 'mph' ? M_PER_MILE : 1000);
  if (long < 0.875) return MILE_QUARTERS[Math.round(long * 4) - 1];
  const count = roundTo(long, long < 3 ? 0.5 : 1);
  return `${count} ${units === 'mph' ? 'mile' : 'kilometer'}${count === 1 ? '' : 's'}`;
}
