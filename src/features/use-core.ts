import { serviceContext } from '@/hooks/service-context';

import type { Core } from './core';

export const [CoreContext, useCore] = serviceContext<Core>('Core');
