import { serviceContext } from '@/hooks/service-context';

import type { Guidance } from './guidance';

export const [GuidanceContext, useGuidance] = serviceContext<Guidance>('Guidance');
