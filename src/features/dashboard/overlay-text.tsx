import type { ComponentProps, ReactElement } from 'react';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE } from '@/constants/theme';

export function OverlayText(props: ComponentProps<typeof ThemedText>): ReactElement {
  return <ThemedText tabular maxFontSizeMultiplier={OVERLAY_FONT_SCALE} {...props} />;
}
