import { useEffect, useState } from 'react';

import { useCore } from '@/features/use-core';
import type { Clock } from '@/utils/clock';

/** Often enough that no second is skipped or shown twice as long. */
const REFRESH_SEC = 0.25;

export type Moment = { nowSec: number; epochMs: number; utcOffsetMin: number };

const momentOf = (clock: Clock): Moment => ({
  nowSec: clock.nowSec(),
  epochMs: clock.epochMs(),
  utcOffsetMin: clock.utcOffsetMin(),
});

export function useMoment(): Moment {
  const { clock } = useCore();
  const [moment, setMoment] = useState(() => momentOf(clock));
  useEffect(() => clock.every(REFRESH_SEC, () => setMoment(momentOf(clock))), [clock]);
  return moment;
}
