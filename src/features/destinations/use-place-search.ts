import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useGuidance } from '@/features/guidance/use-guidance';
import type { Place } from '@/features/routing/routing.types';

import { isLink, readCoordinates } from './coordinates';

const MAX_SEARCH_CHARACTERS = 200;
const TYPING_PAUSE_MS = 250;

export type PlaceSearch =
  | { phase: 'blank' }
  | { phase: 'refused'; reason: string }
  | { phase: 'failed'; error: Error; retry(): void }
  /** While `searching`, the places are those for the text before. */
  | { phase: 'searching' | 'found'; places: Place[] };

/** What can be said about the text without asking the server. */
function answerAtOnce(text: string): PlaceSearch | null {
  if (!text) return { phase: 'blank' };
  const link = isLink(text);
  if (!link && [...text].length > MAX_SEARCH_CHARACTERS) {
    return { phase: 'refused', reason: `Search for at most ${MAX_SEARCH_CHARACTERS} characters.` };
  }
  const pasted = readCoordinates(text);
  if (link && !pasted) {
    return {
      phase: 'refused',
      reason: 'This link holds no coordinates. Type the place’s name or address.',
    };
  }
  if (pasted !== 'outOfRange') return pasted && { phase: 'found', places: [pasted] };
  return {
    phase: 'refused',
    reason: 'Latitude comes first and goes up to 90; longitude up to 180.',
  };
}

/** Searches as the driver types. Each text is a query of its own, so a late answer is ignored. */
export function usePlaceSearch(typed: string): PlaceSearch {
  const guidance = useGuidance();
  const text = typed.normalize().replace(/\s+/g, ' ').trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', settled],
    queryFn: ({ signal }) => (answerAtOnce(settled) ? [] : guidance.search(settled, signal)),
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
