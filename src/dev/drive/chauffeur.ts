import type { LatLon } from '@/utils/geo';
import { type Observable, watch } from '@/utils/observable';

import type { Car } from './car';
import { itineraryOf, roundThrough } from './itinerary';

/** A route that ends this close to its destination has arrived; the car still has to pull up. */
const PULLING_UP_M = 60;

/** Makes the car drive each route and park at its end. When a route is cancelled, it tours again. */
export function followRoutes(car: Car, route: Observable<{ points: LatLon[] } | null>): void {
  watch(route, (current) => {
    const itinerary = current && itineraryOf(current.points);
    if (itinerary) return car.follow(itinerary);
    const pullingUp = (car.metresToDestination() ?? Infinity) < PULLING_UP_M;
    if (!pullingUp && !car.state().parked) car.follow(roundThrough());
  });
}
