import { hasFault } from '@/features/routing/routing-error';
import type { Origin } from '@/features/routing/routing.types';
import type { Clock } from '@/utils/clock';
import { haversineM } from '@/utils/geo';
import { createObservable, type Observable } from '@/utils/observable';

import type { Rerouting } from './directions';

/** The pause doubles with each try that leaves the car off the route, up to the longest. */
const FIRST_PAUSE_SEC = 10;
const LONGEST_PAUSE_SEC = 60;
/** From nearer the last request than this, the server would give the same answer. */
const MOVED_M = 50;
/** This far from the last answered request is a new departure, not the same car park. */
const ELSEWHERE_M = 300;

export type Rerouter = {
  state: Observable<Rerouting>;
  /** Call with each fix while off the route. It asks only when a request is due. */
  offRouteAt(origin: Origin): void;
  /** The connection is back, so there is nothing to wait for. */
  reconnected(): void;
};

type Needs = {
  clock: Clock;
  /** A request from here can be answered, over the network or by the phone itself. */
  canAsk(origin: Origin): boolean;
  request(origin: Origin): Promise<void>;
  /** Hears the first of a run of failures that waiting will not mend. */
  onRefusal(error: unknown): void;
};

/** Paces the requests for a new route: one at a time, with a pause between them. */
export function createRerouter({ clock, canAsk, request, onRefusal }: Needs): Rerouter {
  const state = createObservable<Rerouting>('pausing');
  let tries = 0;
  let endedSec = -Infinity;
  let answeredAt: Origin | null = null;

  function isDue(origin: Origin): boolean {
    const movedM = answeredAt ? haversineM(answeredAt, origin) : Infinity;
    if (answeredAt && movedM > ELSEWHERE_M) tries = Math.min(tries, 1);
    // A phone that reports no network may still reach a server on its own hotspot.
    const pauseSec = canAsk(origin)
      ? Math.min(LONGEST_PAUSE_SEC, FIRST_PAUSE_SEC * 2 ** (tries - 1))
      : LONGEST_PAUSE_SEC;
    return movedM >= MOVED_M && clock.nowSec() - endedSec >= pauseSec;
  }

  async function ask(origin: Origin): Promise<void> {
    const before = state.get();
    let outcome: Rerouting = 'pausing';
    state.set('asking');
    try {
      await request(origin);
    } catch (error) {
      outcome = hasFault(error, 'unreachable', 'noServer') ? 'offline' : 'refused';
      if (outcome === 'refused' && before !== 'refused') onRefusal(error);
    }
    // Once the server answers again, its time out of reach no longer counts against it.
    tries = before === 'offline' && outcome !== 'offline' ? 1 : tries + 1;
    endedSec = clock.nowSec();
    answeredAt = outcome === 'offline' ? null : origin;
    state.set(outcome);
  }

  return {
    state,
    offRouteAt(origin) {
      if (state.get() === 'asking') return;
      if (!canAsk(origin) && state.get() !== 'offline') {
        endedSec = clock.nowSec();
        state.set('offline');
      }
      if (isDue(origin)) void ask(origin);
    },
    reconnected() {
      if (state.get() !== 'offline') return;
      endedSec = -Infinity;
      tries = 0;
      state.set('pausing');
    },
  };
}
