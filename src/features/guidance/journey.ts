import { replaceRoute, type SavedProgress, saveRouteProgress } from '@/db/routes';
import type { Core } from '@/features/core';
import type { Origin, Route, RoutingService } from '@/features/routing/routing.types';
import type { Fix } from '@/features/telemetry/telemetry.types';
import type { LatLon } from '@/utils/geo';
import type { Cancel, Observable } from '@/utils/observable';
import { paced } from '@/utils/pacing';

import type { Announcer } from './announcer';
import { type Course, courseOf } from './course';
import { type Directions, directionsOf } from './directions';
import { crossingAt } from './ferry';
import { feel, follow, followBlind, type Following, startFollowing } from './follow';
import { originOf, placeOf, planRoute } from './plan-route';
import { createRerouter } from './rerouter';
import { situationOf } from './situation';

const IDLE_END_SEC = 30 * 60;
/** From the queue on, a ferry has this long to come, and twice its time to cross. */
const FERRY_QUEUE_M = 1000;
const FERRY_WAIT_SEC = 3 * 60 * 60;
/** Less than this is the drift of a parked car. */
const PROGRESS_M = 50;
const SAVE_EVERY_SEC = 10;
/** After this long without a trusted fix, progress is estimated. */
const BLIND_SEC = 3;

export type JourneyNeeds = Pick<
  Core,
  'clock' | 'notices' | 'settings' | 'database' | 'telemetry' | 'system' | 'holdAwake'
> & { routing: RoutingService; online: Observable<boolean> };

/** A stored route, and how far it has been followed. */
export type Leg = { route: Route; course: Course; moved: SavedProgress };

type Listener = Pick<Announcer, 'say'> & {
  show(route: Route, directions: Directions): void;
  /** The journey has stopped by itself. */
  finished(reason: 'arrived' | 'idle', route: Route): void;
};

/** The car has made no progress for so long that nobody is following the route. */
export function isIdle({ course, moved }: Omit<Leg, 'route'>, epochMs: number): boolean {
  const crossing = crossingAt(course, moved.progressM, FERRY_QUEUE_M);
  const limitSec = crossing ? FERRY_WAIT_SEC + 2 * crossing.sec : IDLE_END_SEC;
  return epochMs - moved.movedAtMs >= limitSec * 1000;
}

/** Guides to one destination, over as many routes as that takes, until it is cancelled. */
export function startJourney(needs: JourneyNeeds, first: Leg, listener: Listener): Cancel {
  const { clock, notices, settings, database, telemetry, system, routing, online } = needs;
  const notSaved = notices.failure('The route was not saved');
  let { route, course, moved } = first;
  const agoSec = (clock.epochMs() - moved.movedAtMs) / 1000;
  let following = startFollowing(course, {
    progressM: moved.progressM,
    atSec: agoSec > BLIND_SEC ? clock.nowSec() - agoSec : undefined,
  });
  let savedSec = clock.nowSec();
  let cancelBlind: Cancel | undefined;
  let toldStranded = false;
  let running = true;

  const isOnPhone = (from: LatLon): boolean => routing.answersOffline?.(from, course.pin) ?? false;
  const rerouter = createRerouter({
    clock,
    canAsk: (origin) => online.get() || isOnPhone(origin),
    request: reroute,
    onRefusal: (error) => running && notices.failure('No new route')(error),
  });

  function show(): void {
    const context = { rerouting: rerouter.state.get(), epochMs: clock.epochMs() };
    listener.show(route, directionsOf(course, following.progress, context));
  }

  function noteProgress(): void {
    const { status, basis, progressM } = following.progress;
    if (status !== 'onRoute' || (basis !== 'fix' && basis !== 'aboard')) return;
    if (Math.abs(progressM - moved.progressM) < PROGRESS_M) return;
    moved = { progressM, movedAtMs: clock.epochMs() };
    if (clock.nowSec() - savedSec < SAVE_EVERY_SEC) return;
    savedSec = clock.nowSec();
    saveRouteProgress(database, route.id, moved).catch(notSaved);
  }

  function take(next: Following): void {
    following = next;
    if (next.spoken) listener.say(next.spoken);
    noteProgress();
    show();
    if (next.progress.status === 'arrived') finish('arrived');
    else if (isIdle({ course, moved }, clock.epochMs())) finish('idle');
  }

  function goBlindAfter(sec: number): void {
    cancelBlind?.();
    cancelBlind = clock.after(sec, onBlind);
  }

  function onBlind(): void {
    goBlindAfter(1);
    take(followBlind(course, following, clock.nowSec(), settings.get().units));
  }

  /** Once a departure, so that a driver who only listens knows why the directions have stopped. */
  function tellIfStranded(): void {
    const rerouting = rerouter.state.get();
    if (following.progress.status !== 'offRoute') toldStranded = false;
    else if (!toldStranded && (rerouting === 'offline' || rerouting === 'refused')) {
      toldStranded = true;
      listener.say(
        rerouting === 'offline'
          ? 'Off route. A new route needs a connection.'
          : 'Off route. There is no new route from here. Return to the route.',
      );
    }
  }

  function onFix(fix: Fix): void {
    if (!running) return;
    if (!fix.trusted) return onBlind();
    goBlindAfter(BLIND_SEC);
    take(follow(course, following, fix, settings.get().units));
    if (!running) return;
    const { progress } = following;
    const lost = progress.away && situationOf(course, progress).kind === 'offRoute';
    // In the background, a position is sent to no server.
    if (lost && fix.confirmed && (system.foreground.get() || isOnPhone(fix))) {
      rerouter.offRouteAt(originOf(fix));
    }
    tellIfStranded();
  }

  function beginRoute(): void {
    show();
    goBlindAfter(BLIND_SEC);
    const here = telemetry.position.get();
    if (here) onFix(here);
  }

  async function reroute(origin: Origin): Promise<void> {
    const answer = await planRoute(routing, origin, placeOf(route));
    const prepared = await paced(courseOf(answer));
    if (!running || following.progress.status !== 'offRoute') return;
    [route, course] = [answer, prepared];
    const fresh = startFollowing(course, { departed: following.progress.departed });
    // On a road that the map lacks, every new route starts elsewhere; that is said once.
    following = { ...fresh, voice: { ...fresh.voice, announced: following.voice.announced } };
    // A new route is not progress, or a car parked off the road would be guided for ever.
    moved = { ...moved, progressM: 0 };
    replaceRoute(database, route, moved).catch(notSaved);
    beginRoute();
  }

  const cancels = [
    telemetry.hold('drive'),
    needs.holdAwake(),
    telemetry.fixes.subscribe(onFix),
    telemetry.gReadings.subscribe((reading) => (following = feel(following, reading))),
    rerouter.state.subscribe(() => running && show()),
    online.subscribe((isOnline) => isOnline && rerouter.reconnected()),
    () => cancelBlind?.(),
  ];

  function stop(): void {
    if (!running) return;
    running = false;
    for (const cancel of cancels) cancel();
  }

  function finish(reason: 'arrived' | 'idle'): void {
    stop();
    listener.finished(reason, route);
  }

  beginRoute();
  return stop;
}
