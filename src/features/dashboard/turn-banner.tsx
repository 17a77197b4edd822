import type { ReactElement } from 'react';

import { GuidanceBanner } from '@/features/guidance/guidance-banner';
import { NextTurnStrip } from '@/features/guidance/next-turn-strip';
import { useLandscape } from '@/hooks/use-landscape';

import { useCrowded } from './use-crowded';

/** The least heights that hold the whole banner and a notice's words. */
const ROOMY = { upright: 620, sideways: 370 };

/** On a small phone it shrinks to the turn alone while a notice needs the room. */
export function TurnBanner(): ReactElement {
  const crowded = useCrowded(useLandscape() ? ROOMY.sideways : ROOMY.upright);
  return crowded ? <NextTurnStrip /> : <GuidanceBanner />;
}
