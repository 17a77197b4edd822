import { serviceContext } from '@/hooks/service-context';

import type { SpeedWatch } from './speed-watch';

export const [SpeedWatchContext, useSpeedWatch] = serviceContext<SpeedWatch>('SpeedWatch');
