import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Overlay, OVERLAY_FONT_SCALE, Radius, Spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { limitInWords, LimitSign } from './limit-sign';
import { useSpeedWatch } from './use-speed-watch';

const SIGN_SIZE_PT = 72;

/** Washes any screen red during an alert. Touches go through it, and its words keep off the road. */
export function SpeedingOverlay(): ReactElement | null {
  const { accentFill } = useTheme();
  const limit = useObservable(useSpeedWatch().alert);
  const words = limit && `Slow down. The limit is ${limitInWords(limit)}.`;
  useAnnouncement(words);
  if (!limit || !words) return null;
  return (
    <View style={[styles.wash, { borderColor: accentFill }]}>
      <View accessible role="alert" aria-label={words} style={styles.card}>
        <LimitSign limit={limit} size={SIGN_SIZE_PT} />
        <ThemedText
          type="largeTitle"
          themeColor="onFill"
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          Slow down
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wash: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    alignItems: 'center',
    borderWidth: Spacing.two,
    backgroundColor: Overlay.alert,
  },
  card: {
    position: 'absolute',
    top: '56%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.three,
    paddingVertical: Spacing.two,
    paddingHorizontal: Spacing.three,
    borderRadius: Radius.sheet,
    backgroundColor: Overlay.black,
  },
});
