import { serviceContext } from '@/hooks/service-context';

export const [SpeedWatchContext, useSpeedWatch] = serviceContext<object>('SpeedWatch');
