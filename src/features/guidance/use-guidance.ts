import { serviceContext } from '@/hooks/service-context';

export const [GuidanceContext, useGuidance] = serviceContext<object>('Guidance');
