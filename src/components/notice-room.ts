import { useObservable } from '@/hooks/use-observable';
import { createHolds } from '@/utils/holds';
import { createObservable } from '@/utils/observable';

/** The notice that floats at the top. A flash passes by itself, so it moves nothing. */
export const floatingNotice = { standing: createHolds(), heightPx: createObservable(0) };

/** What a screen with no `NoticeSlot` keeps clear below the status bar, so that no control is covered. */
export function useNoticeRoom(): number {
  const heightPx = useObservable(floatingNotice.heightPx);
  return useObservable(floatingNotice.standing.held) ? heightPx : 0;
}
