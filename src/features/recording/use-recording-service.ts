import { serviceContext } from '@/hooks/service-context';

import type { Recording } from './recording.types';

export const [RecordingContext, useRecordingService] = serviceContext<Recording>('Recording');
