import type { Notices } from '@/utils/notices';

import { serviceContext } from './service-context';

export const [NoticesContext, useNotices] = serviceContext<Notices>('Notices');
