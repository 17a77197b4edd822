import type { Observable } from '@/utils/observable';

import { serviceContext } from './service-context';
import { useObservable } from './use-observable';

const [OnlineContext, useConnection] = serviceContext<Observable<boolean>>('The connection');
export { OnlineContext };

/** Whether the phone has any network. */
export function useOnline(): boolean {
  return useObservable(useConnection());
}
