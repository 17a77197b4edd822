import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useGuidance } from '@/features/guidance/use-guidance';
import type { Place } from '@/features/routing/routing.types';

export type Choice = {
  /** The place being routed to, or the one that failed. */
  place: Place | undefined;
  pending: boolean;
  error: Error | null;
  choose(place: Place, acceptShort?: boolean): void;
  /** Gives up the request, and forgets its failure. */
  drop(): void;
};

/** Routes to the place that the driver taps. Only the latest choice counts, until the view closes. */
export function useChoice(onGuiding: () => void): Choice {
  const guidance = useGuidance();
  const request = useRef<AbortController>(null);
  useEffect(() => () => request.current?.abort(), []);

  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: ({
      place,
      ...options
    }: {
      place: Place;
      acceptShort?: boolean;
      signal: AbortSignal;
    }) => guidance.goTo(place, options),
    networkMode: 'always',
    gcTime: 0,
  });

  return {
    place: variables?.place,
    pending: isPending,
    error,
    choose(place, acceptShort) {
      request.current?.abort();
      request.current = new AbortController();
      mutate({ place, acceptShort, signal: request.current.signal }, { onSuccess: onGuiding });
    },
    drop() {
      request.current?.abort();
      reset();
    },
  };
}
