import { clearRoute, replaceRoute, type SavedProgress, saveRouteProgress } from '@/db/routes';
import type { Speech } from '@/device/sound/speech.types';
import type { Core } from '@/features/core';
import type { Origin, Route, RoutingService } from '@/features/routing/routing.types';
import type { Fix } from '@/features/telemetry/telemetry.types';
import type { Cancel, Observable } from '@/utils/observable';

import { courseOf } from './course';
import { type Directions, directionsOf } from './directions';
import { follow, followBlind, type Following, startFollowing } from './follow';
import { originOf, planRoute } from './plan-route';
import { createRerouter } from './rerouter';

export const IDLE_END_MS = 30 * 60_000;
/** Less than this is the drift of a parked car. */
const PROGRESS_M = 50;
const SAVE_EVERY_SEC = 10;
/** After this long without a trusted fix, progress is estimated. */
const BLIND_SEC = 3;

export type JourneyNeeds = Pick<
  Core,
  'clock' | 'notices' | 'settings' | 'database' | 'telemetry' | 'system' | 'holdAwake'
> & { routing: RoutingService; speech: Speech; online: Observable<boolean> };

type Listener = {
  show(route: Route, directions: Directions): void;
  /** The journey has stopped by itself. */
  finished(reason: 'arrived' | 'idle'): void;
};

/** Guides to one destination, over as many routes as that takes, until it is cancelled. */
export function startJourney(
  needs: JourneyNeeds,
  first: { route: Route; progress?: SavedProgress },
  listener: Listener,
): Cancel {
  const { clock, notices, settings, database, telemetry, system, speech, online } = needs;
  const notSaved = notices.failure('The route was not saved');
  let route = first.route;
  let course = courseOf(route);
  let moved = first.progress ?? { progressM: 0, movedAtMs: clock.epochMs() };
  let following = startFollowing(
    course,
    first.progress && {
      progressM: moved.progressM,
      atSec: clock.nowSec() - Math.max(1, (clock.epochMs() - moved.movedAtMs) / 1000),
    },
  );
  let savedSec = clock.nowSec();
  let voiceFailed = false;
  let toldOffline = false;
  let running = true;

  const rerouter = createRerouter({
    clock,
    online,
    request: reroute,
    onRefusal: (error) => running && notices.failure('No new route')(error),
  });

  function show(): void {
    const context = {
      destName: route.destName,
      rerouting: rerouter.state.get(),
      epochMs: clock.epochMs(),
    };
    listener.show(route, directionsOf(course, following.progress, context));
  }

  function say(text: string): void {
    if (settings.get().voiceMuted || system.inCall.get()) return;
    // The engine joins a road's names with slashes, which a voice would read out.
    speech.say(text.replaceAll('/', ', ')).catch((error) => {
      if (!voiceFailed) notices.failure('Directions cannot be spoken')(error);
      voiceFailed = true;
    });
  }

  function noteProgress(): void {
    const { status, basis, progressM } = following.progress;
    if (status !== 'onRoute' || basis !== 'fix') return;
    if (Math.abs(progressM - moved.progressM) < PROGRESS_M) return;
    moved = { progressM, movedAtMs: clock.epochMs() };
    if (clock.nowSec() - savedSec < SAVE_EVERY_SEC) return;
    savedSec = clock.nowSec();
    saveRouteProgress(database, route.id, moved).catch(notSaved);
  }

  function take(next: Following): void {
    following = next;
    if (next.spoken) say(next.spoken);
    noteProgress();
    show();
    if (next.progress.status === 'arrived') finish('arrived');
    else if (clock.epochMs() - moved.movedAtMs >= IDLE_END_MS) finish('idle');
  }

  function onFix(fix: Fix): void {
    if (!running) return;
    take(follow(course, following, fix, settings.get().units));
    const { status, away } = following.progress;
    const lost = running && status === 'offRoute' && away && fix.trusted;
    if (lost && system.foreground.get()) rerouter.offRouteAt(originOf(fix));
    // Once a departure, so that a driver who only listens knows why the directions have stopped.
    const stranded = status === 'offRoute' && (toldOffline || rerouter.state.get() === 'offline');
    if (stranded && !toldOffline) say('Off route. A new route needs a connection.');
    toldOffline = stranded;
  }

  function onTick(): void {
    const { fixSec } = following.progress;
    if (fixSec !== null && clock.nowSec() - fixSec < BLIND_SEC) return;
    take(followBlind(course, following, clock.nowSec(), settings.get().units));
  }

  function beginRoute(): void {
    replaceRoute(database, route, moved).catch(notSaved);
    show();
    const here = telemetry.position.get();
    if (here) onFix(here);
  }

  async function reroute(origin: Origin): Promise<void> {
    const to = { name: route.destName, address: '', lat: route.destLat, lon: route.destLon };
    const answer = await planRoute(needs.routing, origin, to);
    if (!running || following.progress.status !== 'offRoute') return;
    route = answer;
    course = courseOf(route);
    following = startFollowing(course);
    // A new route is not progress, or a car parked off the road would be guided for ever.
    moved = { ...moved, progressM: 0 };
    beginRoute();
  }

  const cancels = [
    telemetry.hold('drive'),
    needs.holdAwake(),
    telemetry.fixes.subscribe(onFix),
    clock.every(1, onTick),
    rerouter.state.subscribe(show),
    online.subscribe((isOnline) => isOnline && rerouter.reconnected()),
  ];

  function stop(): void {
    if (!running) return;
    running = false;
    for (const cancel of cancels) cancel();
    clearRoute(database).catch(notices.failure('The route was not removed'));
  }

  function finish(reason: 'arrived' | 'idle'): void {
    stop();
    listener.finished(reason);
  }

  if (first.progress) show();
  else beginRoute();
  return stop;
}
