import { useEffect, useState } from 'react';

import { useCore } from '@/features/use-core';
import { haversineM, type LatLon } from '@/utils/geo';
import { watch } from '@/utils/observable';

const STEP_M = 200;

/** From the first fix on, in steps: distances that tick would redraw the list under the driver's finger. */
export function useRoughPosition(): LatLon | null {
  const { position } = useCore().telemetry;
  const [here, setHere] = useState<LatLon | null>(position.get);
  useEffect(
    () =>
      watch(position, (fix) =>
        setHere((last) => (fix && (!last || haversineM(last, fix) >= STEP_M) ? fix : last)),
      ),
    [position],
  );
  return here;
}
