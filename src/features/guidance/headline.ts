import { OFFLINE_MESSAGE } from '@/features/routing/routing-error';
import type { Units } from '@/utils/units';

import type { Directions, Rerouting } from './directions';
import { shownDistance } from './turn-distance';

/** The large words and the line under them, for the banner and the dimmed screen alike. */
export type Headline = { lead: string; detail: string };

const OFF_ROUTE: Record<Rerouting, Headline> = {
  asking: { lead: 'Rerouting…', detail: 'Finding a new way' },
  pausing: { lead: 'Off route', detail: 'Return to the route' },
  offline: { lead: 'Off route', detail: OFFLINE_MESSAGE },
  refused: { lead: 'Off route', detail: 'No new route from here. Return to the route.' },
};

export function headlineOf(directions: Directions, units: Units): Headline {
  const { status, rerouting, estimated, destName, distanceM, title } = directions;
  if (status === 'arrived') return { lead: 'Arrived', detail: destName };
  if (status === 'offRoute') return OFF_ROUTE[rerouting];
  const distance = shownDistance(units, distanceM);
  if (estimated) return { lead: `≈ ${distance}`, detail: title };
  return { lead: distance.startsWith('0 ') ? 'Now' : distance, detail: title };
}

/** "4 min", "1 h 5 min". */
export function durationText(sec: number): string {
  const minutes = Math.max(1, Math.round(sec / 60));
  const parts = [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    minutes % 60 && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}
