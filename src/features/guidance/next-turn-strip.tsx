import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE, Radius, Spacing, Target } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { DirectionMark } from './direction-mark';
import { headlineOf, isOnCourse } from './headline';
import { useGuidance } from './use-guidance';

/** The banner in one line, for where something covers it. */
export function NextTurnStrip(): ReactElement | null {
  const directions = useObservable(useGuidance().directions);
  const { units } = useSettings();
  const { blueFill, backgroundSelected } = useTheme();
  if (!directions) return null;
  const { lead, detail } = headlineOf(directions, units);
  const capped = { maxFontSizeMultiplier: OVERLAY_FONT_SCALE, themeColor: 'onFill' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`Next: ${lead}, ${detail}`}
      style={[
        styles.strip,
        { backgroundColor: isOnCourse(directions) ? blueFill : backgroundSelected },
      ]}>
      <DirectionMark directions={directions} size={34} />
      <ThemedText {...capped} tabular type="title3">
        {lead}
      </ThemedText>
      <ThemedText {...capped} type="subheadline" numberOfLines={2} style={styles.detail}>
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    minHeight: Target.min + Spacing.one,
    paddingHorizontal: Spacing.two,
    borderRadius: Radius.control,
  },
  detail: { flex: 1, fontWeight: '600' },
});
