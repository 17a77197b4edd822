import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { loadTimeline, type Moment, type Timeline } from '@/features/timeline/timeline';
import { holds, positionAt, stretchOf, type Trip } from '@/features/timeline/trip';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';
import { createObservable, type Observable, watch } from '@/utils/observable';

import type { Transport } from './transport';

/** A saved clip's samples never change, and comparing an hour of them would be wasted. */
const FIXED = { ...STORED_QUERY, structuralSharing: false, placeholderData: keepPreviousData };
/** G is read this far ahead of the playhead. */
const AHEAD_SEC = 10;

/** The open clip's stretch first, however long the trip is, and then all of it. Null until then. */
export function useTimeline(
  trip: Trip,
  transport: Transport,
): { timeline: Timeline | null; error: Error | null } {
  const { database } = useCore();
  const { id, clips, fromSec } = trip;
  const version = [id, clips.length, fromSec, trip.toSec];
  const opening = useQuery({
    ...FIXED,
    queryKey: ['timeline of a clip', ...version],
    async queryFn() {
      const sec = transport.frameSec.get();
      const timeline = await loadTimeline(
        database,
        trip,
        stretchOf(trip, positionAt(trip, sec).index),
      );
      await timeline.forces.load({ fromSec: sec, toSec: sec });
      return timeline;
    },
  });
  const first = opening.isPlaceholderData ? undefined : opening.data;
  const all = { fromSec, toSec: stretchOf(trip, clips.length - 1).toSec };
  const whole = useQuery({
    ...FIXED,
    queryKey: ['timeline of a trip', ...version],
    queryFn:
      first && clips.length > 1 ? () => loadTimeline(database, trip, all, first.forces) : skipToken,
  });
  return { timeline: whole.data ?? opening.data ?? null, error: opening.error ?? whole.error };
}

/** What is known of the frame on screen. Null while that part of the trip is not loaded. */
export function useMoment(
  { frameSec }: Transport,
  timeline: Timeline | null,
): Observable<Moment | null> {
  const { notices } = useCore();
  const [moment] = useState(() => createObservable<Moment | null>(null));

  useEffect(() => {
    if (!timeline) return;
    let isCurrent = true;
    let loadedPart: number | null = null;
    const update = (): void => {
      const sec = frameSec.get();
      if (isCurrent) moment.set(holds(timeline, sec) ? timeline.at(sec) : null);
    };
    const stop = watch(frameSec, (sec) => {
      update();
      const part = Math.floor(sec / AHEAD_SEC);
      if (part === loadedPart) return;
      loadedPart = part;
      timeline.forces
        .load({ fromSec: part * AHEAD_SEC, toSec: (part + 2) * AHEAD_SEC })
        .then(update, notices.failure('The G readings were not loaded'));
    });
    return () => {
      isCurrent = false;
      stop();
    };
  }, [frameSec, timeline, moment, notices]);
  return moment;
}
