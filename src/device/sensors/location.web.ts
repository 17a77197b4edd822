import type { Clock } from '@/utils/clock';

import type { LocationSource } from './location.types';
import { secAtEpoch } from './sensor-time';

export function createLocationSource(clock: Clock): LocationSource {
  return {
    watch({ background }, onFix, onError) {
      // A browser gives no fixes to a hidden page.
      if (background) return () => {};
      const id = navigator.geolocation.watchPosition(
        ({ coords, timestamp }) =>
          onFix({
            atSec: secAtEpoch(clock, timestamp),
            lat: coords.latitude,
            lon: coords.longitude,
            speedMps: coords.speed,
            headingDeg: Number.isNaN(coords.heading) ? null : coords.heading,
            accuracyM: coords.accuracy,
          }),
        (error) => {
          // The other codes mean no signal for now: the watch goes on and the position goes stale.
          if (error.code === error.PERMISSION_DENIED) onError(error);
        },
        { enableHighAccuracy: true, maximumAge: 0 },
      );
      return () => navigator.geolocation.clearWatch(id);
    },
  };
}
