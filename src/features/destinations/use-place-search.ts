import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useGuidance } from '@/features/guidance/use-guidance';
import type { Place } from '@/features/routing/routing.types';
import type { LatLon } from '@/utils/geo';

import { findPlaces, readAtOnce, tidied } from './pasted-place';

const TYPING_PAUSE_MS = 250;

export type PlaceSearch =
  | { phase: 'blank' }
  | { phase: 'refused'; reason: string }
  | { phase: 'failed'; error: Error; retry(): void }
  /** While `searching`, the places are those for the text before. */
  | { phase: 'searching' | 'found'; places: Place[] };

function answerAtOnce(text: string): PlaceSearch | null {
  if (!text) return { phase: 'blank' };
  const reading = readAtOnce(text);
  if (!reading) return null;
  return 'place' in reading
    ? { phase: 'found', places: [reading.place] }
    : { phase: 'refused', reason: reading.refusal };
}

/** Searches as the driver types. Each text is a query of its own, so a late answer is ignored. */
export function usePlaceSearch(typed: string, here: LatLon | null): PlaceSearch {
  const guidance = useGuidance();
  const text = tidied(typed);
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isFetching, refetch } = useQuery({
    // The first fix changes which places are near.
    queryKey: ['places', settled, here !== null],
    queryFn: ({ signal }) =>
      answerAtOnce(settled) ? [] : findPlaces(guidance.search, settled, here, signal),
    placeholderData: keepPreviousData,
    // The request decides whether there is a connection: the server may be on a local network.
    networkMode: 'always',
    refetchOnWindowFocus: false,
    retry: false,
    gcTime: 0,
  });

  const atOnce = answerAtOnce(text);
  if (atOnce) return atOnce;
  if (settled !== text || isFetching) return { phase: 'searching', places: data ?? [] };
  if (error) return { phase: 'failed', error, retry: () => void refetch() };
  return { phase: 'found', places: data ?? [] };
}
