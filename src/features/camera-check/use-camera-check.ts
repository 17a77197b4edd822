import { serviceContext } from '@/hooks/service-context';

import type { CameraCheck } from './camera-check';

export const [CameraCheckContext, useCameraCheck] = serviceContext<CameraCheck>('The camera check');
