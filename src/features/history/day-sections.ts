import type { Clip } from '@/db/schema';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';

type DaySection = { key: string; title: string; data: Clip[] };

/** Newest day first. A clip belongs to the day that its own clock showed. */
export function daySections(clips: Clip[]): DaySection[] {
  const days = new Map<string, DaySection>();
  for (const clip of clips) {
    const start = clockAt(clip);
    const key = start.toISOString().slice(0, 10);
    const section = days.get(key) ?? { key, title: start.format(DAY_FORMAT), data: [] };
    section.data.push(clip);
    days.set(key, section);
  }
  return Array.from(days.values()).sort((one, other) => (one.key < other.key ? 1 : -1));
}
