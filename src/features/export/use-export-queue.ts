import { serviceContext } from '@/hooks/service-context';

export const [ExportQueueContext, useExportQueue] = serviceContext<object>('ExportQueue');
