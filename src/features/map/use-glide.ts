import { useEffect, useRef, useState } from 'react';

import { useCore } from '@/features/use-core';
import { createObservable, type Observable } from '@/utils/observable';

import type { Following } from './following';
import { type Area, CARRY_SEC, glide, type Shot, viewOf } from './glide';
import type { Pose } from './map-surface.types';
import type { RoutePosition } from './route-ahead';
import type { Size, Viewport } from './viewport';

export type GlideOptions = {
  following: Following;
  onRoute: RoutePosition | null;
  /** False once GPS is lost, when no car is shown. */
  located: boolean;
  size: Size;
  open: Area;
  framesPerSec: number;
};

/** Moves the view and the car between fixes, past React. It rests when no fix comes. */
export function useGlide({ following, onRoute, located, size, open, framesPerSec }: GlideOptions): {
  viewport: Observable<Viewport>;
  car: Observable<Pose | null>;
} {
  const { clock } = useCore();
  const shown = useRef<Shot | null>(null);
  const [{ viewport, car }] = useState(() => {
    const first = glide(null, 0, following, onRoute)(following.fix.atSec);
    return {
      viewport: createObservable(viewOf(first, size, open)),
      car: createObservable<Pose | null>(null),
    };
  });

  useEffect(() => {
    const startSec = clock.nowSec();
    const shotAt = glide(shown.current, startSec, following, onRoute);
    function show(): void {
      const nowSec = clock.nowSec();
      const shot = (shown.current = shotAt(nowSec));
      const headingDeg = shot.headingDeg === null ? null : 0;
      viewport.set(viewOf(shot, size, open));
      car.set(located ? { lat: shot.lat, lon: shot.lon, headingDeg } : null);
      if (nowSec - startSec > CARRY_SEC) stop();
    }
    const stop = clock.every(1 / framesPerSec, show);
    show();
    return stop;
  }, [car, clock, following, framesPerSec, located, onRoute, open, size, viewport]);

  return { viewport, car };
}
