import { useWindowDimensions } from 'react-native';

import { hasDetails } from '@/components/error-details';
import { useGuidance } from '@/features/guidance/use-guidance';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';

/** Guidance and a card with buttons share a screen that is lower than `roomyHeight`. */
export function useCrowded(roomyHeight: number): boolean {
  const notices = useNotices();
  const standing = useObservable(notices.standing).length > 0;
  const failing = hasDetails(useObservable(notices.flashed)?.cause);
  const guiding = useObservable(useGuidance().route) !== null;
  return useWindowDimensions().height < roomyHeight && guiding && (standing || failing);
}
