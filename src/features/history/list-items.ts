import type { ClipPage, ListedClip, TripSummary } from '@/db/history';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';

export type ListItem = { key: string } & (
  | { kind: 'day'; title: string }
  | { kind: 'trip'; trip: TripSummary }
  | { kind: 'clip'; clip: ListedClip }
);

const DAY_MS = 86_400_000;

/** Counts the days of the clip's own clock. */
const dayOf = ({ startedAt, utcOffsetMin }: ListedClip): number =>
  Math.floor((Date.parse(startedAt) + utcOffsetMin * 60_000) / DAY_MS);

/**
 * The clips in the order of recording, newest first, with a line wherever the day or the trip
 * changes. A clock that was set back can therefore bring a date twice, but moves no clip.
 */
export function listItems(pages: ClipPage[]): ListItem[] {
  const trips = new Map(pages.flatMap((page) => page.trips.map((trip) => [trip.id, trip])));
  const items: ListItem[] = [];
  let above: ListedClip | undefined;
  for (const clip of pages.flatMap((page) => page.clips)) {
    const isNewDay = !above || dayOf(above) !== dayOf(clip);
    const trip = trips.get(clip.tripId);
    if (isNewDay)
      items.push({ kind: 'day', key: `day ${clip.id}`, title: clockAt(clip).format(DAY_FORMAT) });
    if (trip && (isNewDay || above?.tripId !== trip.id))
      items.push({ kind: 'trip', key: `trip ${clip.id}`, trip });
    items.push({ kind: 'clip', key: clip.id, clip });
    above = clip;
  }
  return items;
}

/** The item to put at the top so that a clip shows with its lines, clear of the date that sticks. */
export function topIndexFor(items: ListItem[], clipId: string): number {
  let index = items.findIndex(({ key }) => key === clipId) - 1;
  if (items[index]?.kind === 'trip') index -= 1;
  return Math.max(0, index);
}
