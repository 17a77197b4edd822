import { OFFLINE_MESSAGE } from '@/features/routing/routing-error';
import type { Units } from '@/utils/units';

import type { Directions, Rerouting } from './directions';
import { shownDistance } from './turn-distance';
import { destinationOf, midSentence, sideOf, wayToStart } from './wording';

/** The large words and the line under them, for the banner and the dimmed screen alike. */
export type Headline = { lead: string; detail: string };

const OFF_ROUTE: Record<Rerouting, Headline> = {
  asking: { lead: 'Rerouting…', detail: 'Finding a new way' },
  pausing: { lead: 'Off route', detail: 'Return to the route' },
  offline: { lead: 'Off route', detail: OFFLINE_MESSAGE },
  refused: { lead: 'Off route', detail: 'No new route from here. Return to the route.' },
};

export function headlineOf(directions: Directions, units: Units): Headline {
  const { situation, course, rerouting, estimated, distanceM, title } = directions;
  const shown = (metres: number): string => shownDistance(units, metres);
  switch (situation.kind) {
    case 'turn': {
      const distance = shown(distanceM);
      if (estimated) return { lead: `≈ ${distance}`, detail: title };
      return { lead: distance.startsWith('0 ') ? 'Now' : distance, detail: title };
    }
    case 'unknown':
      return { lead: 'Locating…', detail: 'Position unknown. Waiting for GPS.' };
    case 'offRoute':
      return OFF_ROUTE[rerouting];
    case 'ferry':
      return { lead: 'Ferry', detail: `Ashore, ${midSentence(title)}` };
    case 'toStart':
      return { lead: shown(situation.distanceM), detail: wayToStart(course, situation.compass) };
    case 'toPin':
      return {
        lead: shown(situation.distanceM),
        detail: `${course.destName} is to the ${situation.compass}`,
      };
    case 'arrived':
      return { lead: 'Arrived', detail: destinationOf(course) + sideOf(course) };
    case 'parked':
      return { lead: 'Arrived', detail: destinationOf(course) };
    case 'roadEnd':
      return { lead: 'Road ends', detail: `${shown(course.shortM)} left to ${course.destName}` };
  }
}

/** False while the banner has no direction to give, which its colour shows. */
export function isOnCourse({ situation: { kind } }: Directions): boolean {
  return kind !== 'offRoute' && kind !== 'unknown';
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
