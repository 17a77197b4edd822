import { serviceContext } from '@/hooks/service-context';

import type { ExportQueue } from './export-queue.types';

export const [ExportQueueContext, useQueuedExports] = serviceContext<ExportQueue>('ExportQueue');
