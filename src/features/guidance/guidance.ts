import { rememberDestination } from '@/db/destinations';
import { clearRoute, loadRoute, replaceRoute } from '@/db/routes';
import type { Speech } from '@/device/sound/speech.types';
import type { Core } from '@/features/core';
import { RoutingError } from '@/features/routing/routing-error';
import type { Place, Route } from '@/features/routing/routing.types';
import type { Fix } from '@/features/telemetry/telemetry.types';
import { within } from '@/utils/clock';
import { PlainError } from '@/utils/errors';
import { distanceText } from '@/utils/format';
import { haversineM } from '@/utils/geo';
import { type Cancel, createObservable, type Observable, watch } from '@/utils/observable';
import { paced } from '@/utils/pacing';
import { createSerialQueue } from '@/utils/serial-queue';

import { createAnnouncer } from './announcer';
import { courseOf } from './course';
import type { Directions } from './directions';
import { isIdle, type JourneyNeeds, type Leg, startJourney } from './journey';
import { originOf, placeOf, planRoute } from './plan-route';

const POSITION_WAIT_SEC = 8;
/** A route that ends further than this from its place needs the driver's consent. */
const FAR_SHORT_M = 500;
const ARRIVAL_SHOWN_SEC = 20;
const EXPIRY_NOTICE = 'route-expired';
const EXPIRY_SHOWN_SEC = 120;

type GoOptions = { acceptShort?: boolean; signal?: AbortSignal };

export type Guidance = {
  /** A reroute replaces it. It stays for a moment after the arrival. */
  route: Observable<Route | null>;
  /** Changes about once a second. */
  directions: Observable<Directions | null>;
  search(text: string, signal?: AbortSignal): Promise<Place[]>;
  /** Routes from where the car is and starts guiding. A failure leaves the present route alone. */
  goTo(place: Place, options?: GoOptions): Promise<void>;
  /** Starts guiding along a route that is already planned. */
  followRoute(route: Route): Promise<void>;
  end(): Promise<void>;
};

/** Takes up the route that was being followed when the app last ran. */
export async function createGuidance(
  needs: JourneyNeeds & Pick<Core, 'permissions'> & { speech: Speech },
): Promise<Guidance> {
  const { clock, notices, settings, database, telemetry, system, routing } = needs;
  const route = createObservable<Route | null>(null);
  const directions = createObservable<Directions | null>(null);
  const { say, hush } = createAnnouncer(needs);
  // The screen changes only after the database, so a relaunch finds the route that was last shown.
  const inTurn = createSerialQueue();
  let stopJourney: Cancel | undefined;
  let cancelArrival: Cancel | undefined;

  const forget = (): Promise<void> =>
    clearRoute(database).catch(notices.failure('The route was not removed'));

  function stop(): void {
    stopJourney?.();
    cancelArrival?.();
    if (route.get()) hush();
  }

  const end = (): Promise<void> =>
    inTurn(async () => {
      stop();
      await forget();
      route.set(null);
      directions.set(null);
    });

  async function expire(old: Route): Promise<void> {
    await end();
    say('The route has ended, as there was no progress along it.');
    notices.post({
      id: EXPIRY_NOTICE,
      tone: 'info',
      text: `The route to ${old.destName} ended after a long time without progress.`,
      ends: { afterSec: EXPIRY_SHOWN_SEC },
      action: {
        label: 'Go again',
        run: () =>
          void plan(placeOf(old), { acceptShort: true })
            .then((planned) => planned && followRoute(planned))
            .catch(notices.failure('No new route')),
      },
    });
  }

  function begin(leg: Leg): void {
    notices.withdraw(EXPIRY_NOTICE);
    stopJourney = startJourney(needs, leg, {
      say,
      show(current, ahead) {
        route.set(current);
        directions.set(ahead);
      },
      finished(reason, last) {
        if (reason === 'idle') return void expire(last);
        void forget();
        cancelArrival = clock.after(ARRIVAL_SHOWN_SEC, () => void end());
      },
    });
  }

  const followRoute = (planned: Route): Promise<void> =>
    inTurn(async () => {
      const course = await paced(courseOf(planned));
      const moved = { progressM: 0, movedAtMs: clock.epochMs() };
      stop();
      await replaceRoute(database, planned, moved).catch(
        notices.failure('The route was not saved'),
      );
      begin({ route: planned, course, moved });
    });

  async function position(): Promise<Fix> {
    if (needs.permissions.status.get().location === 'denied') {
      throw new PlainError('Navigation needs your location. Allow it in the system settings.');
    }
    const cancels = [telemetry.hold('display')];
    const found = new Promise<Fix>((resolve) => {
      cancels.push(watch(telemetry.position, (fix) => fix && resolve(fix)));
    });
    const message = 'There is no GPS position to start from. Try again under open sky.';
    return within(clock, POSITION_WAIT_SEC, message, found)
      .catch(() => Promise.reject(new PlainError(message)))
      .finally(() => {
        for (const cancel of cancels) cancel();
      });
  }

  /** Null when it was given up. */
  async function plan(
    place: Place,
    { acceptShort, signal }: GoOptions = {},
  ): Promise<Route | null> {
    const from = originOf(await position());
    if (signal?.aborted) return null;
    const planned = await planRoute(routing, from, place);
    if (signal?.aborted) return null;
    const shortM = haversineM(planned.points[planned.points.length - 1], place);
    if (shortM <= FAR_SHORT_M || acceptShort) return planned;
    const distance = distanceText(settings.get().units, shortM);
    throw new RoutingError('endsShort', `The route ends ${distance} short of ${place.name}.`);
  }

  settings.subscribe(({ voiceMuted }) => voiceMuted && route.get() && hush());
  system.inCall.subscribe((inCall) => inCall && route.get() && hush());

  async function resume(): Promise<void> {
    const saved = await loadRoute(database);
    if (!saved) return;
    const leg = {
      route: saved.route,
      course: await paced(courseOf(saved.route)),
      moved: saved.progress,
    };
    if (isIdle(leg, clock.epochMs())) await expire(saved.route);
    else begin(leg);
  }
  await resume().catch(notices.failure('The last route could not be taken up'));

  return {
    route,
    directions,
    followRoute,
    end,
    async search(text, signal) {
      const near = telemetry.position.get() ?? undefined;
      const places = await routing.search(text, { near, signal });
      if (!near) return places;
      // A server is told the position only roughly, so it may misjudge which is nearest.
      const byKind = places.filter((place) => place.match === 'kind');
      byKind.sort((a, b) => haversineM(near, a) - haversineM(near, b));
      return places.map((place) => (place.match === 'kind' ? (byKind.shift() ?? place) : place));
    },
    async goTo(place, options) {
      const planned = await plan(place, options);
      if (!planned) return;
      await followRoute(planned);
      const { name, address, door, lat, lon } = place;
      rememberDestination(database, {
        name,
        address,
        door,
        lat,
        lon,
        chosenAtMs: clock.epochMs(),
      }).catch(notices.failure('The destination was not added to Recent'));
    },
  };
}
