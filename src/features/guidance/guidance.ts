import { rememberDestination } from '@/db/destinations';
import { clearRoute, loadRoute } from '@/db/routes';
import type { Core } from '@/features/core';
import { RoutingError } from '@/features/routing/routing-error';
import type { Place, Route } from '@/features/routing/routing.types';
import type { Fix } from '@/features/telemetry/telemetry.types';
import { within } from '@/utils/clock';
import { distanceText } from '@/utils/format';
import { type Cancel, createObservable, type Observable, watch } from '@/utils/observable';

import type { Directions } from './directions';
import { IDLE_END_MS, type JourneyNeeds, startJourney } from './journey';
import { originOf, planRoute, shortfallM } from './plan-route';

const POSITION_WAIT_SEC = 8;
/** A route that ends further than this from its place needs the driver's consent. */
const FAR_SHORT_M = 500;
const ARRIVAL_SHOWN_SEC = 20;

export type Guidance = {
  /** A reroute replaces it. It stays for a moment after the arrival. */
  route: Observable<Route | null>;
  /** Changes about once a second. */
  directions: Observable<Directions | null>;
  search(text: string, signal?: AbortSignal): Promise<Place[]>;
  /** Routes from where the car is and starts guiding. A failure leaves the present route alone. */
  goTo(place: Place, options?: { acceptShort?: boolean; signal?: AbortSignal }): Promise<void>;
  end(): void;
};

/** Takes up the route that was being followed when the app last ran. */
export async function createGuidance(
  needs: JourneyNeeds & Pick<Core, 'permissions'>,
): Promise<Guidance> {
  const { clock, notices, settings, database, telemetry, system, routing, speech } = needs;
  const route = createObservable<Route | null>(null);
  const directions = createObservable<Directions | null>(null);
  let stopJourney: Cancel | undefined;
  let cancelArrival: Cancel | undefined;

  const hush = (): void => void speech.stop().catch(notices.failure('The voice did not stop'));

  function stop(): void {
    stopJourney?.();
    cancelArrival?.();
    if (route.get()) hush();
  }

  function end(): void {
    stop();
    route.set(null);
    directions.set(null);
  }

  function begin(first: Parameters<typeof startJourney>[1]): void {
    stop();
    stopJourney = startJourney(needs, first, {
      show(current, ahead) {
        route.set(current);
        directions.set(ahead);
      },
      finished(reason) {
        if (reason === 'arrived') cancelArrival = clock.after(ARRIVAL_SHOWN_SEC, end);
        else {
          end();
          notices.flash('The route ended after 30 minutes without progress.');
        }
      },
    });
  }

  async function position(): Promise<Fix> {
    if (needs.permissions.status.get().location === 'denied') {
      throw new Error('Navigation needs your location. Allow it in the system settings.');
    }
    const cancels = [telemetry.hold('display')];
    const found = new Promise<Fix>((resolve) => {
      cancels.push(watch(telemetry.position, (fix) => fix && resolve(fix)));
    });
    const message = 'There is no GPS position to start from. Try again under open sky.';
    return within(clock, POSITION_WAIT_SEC, message, found).finally(() => {
      for (const cancel of cancels) cancel();
    });
  }

  settings.subscribe(({ voiceMuted }) => voiceMuted && route.get() && hush());
  system.inCall.subscribe((inCall) => inCall && route.get() && hush());

  async function resume(): Promise<void> {
    const saved = await loadRoute(database);
    if (!saved) return;
    if (clock.epochMs() - saved.progress.movedAtMs < IDLE_END_MS) begin(saved);
    else await clearRoute(database);
  }
  await resume().catch(notices.failure('The last route could not be taken up'));

  return {
    route,
    directions,
    end,
    search: (text, signal) =>
      routing.search(text, { near: telemetry.position.get() ?? undefined, signal }),
    async goTo(place, { acceptShort, signal } = {}) {
      const from = originOf(await position());
      if (signal?.aborted) return;
      const planned = await planRoute(routing, from, place);
      if (signal?.aborted) return;
      const shortM = shortfallM(planned);
      if (shortM > FAR_SHORT_M && !acceptShort) {
        const distance = distanceText(settings.get().units, shortM);
        throw new RoutingError('endsShort', `The route ends ${distance} short of ${place.name}.`);
      }
      begin({ route: planned });
      rememberDestination(database, { ...place, chosenAtMs: clock.epochMs() }).catch(
        notices.failure('The destination was not added to Recent'),
      );
    },
  };
}
