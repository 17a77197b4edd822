import { OFFLINE_MESSAGE, RoutingError } from '@/features/routing/routing-error';

import { mapPoint, planOf, TWO_TURNS } from './guided-drive';

export const MUSEUM = { name: 'Museum', address: '1 Road 2, Town', ...mapPoint(600, 1200) };

/** The local `RoutingService`: fixed results and a fixed route, until a test changes `plan`. */
export function createFixedRouting(clock) {
  const routing = {
    reachable: true,
    delaySec: 0,
    requests: [],
    plan: (_from) => planOf(TWO_TURNS),
    search: async () => [MUSEUM],
    async route(from, to) {
      const id = `route-${routing.requests.push({ from, atSec: clock.nowSec() })}`;
      if (routing.delaySec) await new Promise((resolve) => clock.after(routing.delaySec, resolve));
      if (!routing.reachable) throw new RoutingError('unreachable', OFFLINE_MESSAGE);
      return { ...routing.plan(from), id, destName: to.name, destLat: to.lat, destLon: to.lon };
    },
  };
  return routing;
}
