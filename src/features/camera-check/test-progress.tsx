import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useCore } from '@/features/use-core';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { clamp } from '@/utils/numbers';

import type { TestStep } from './camera-test';
import { TAKE_SEC } from './test-takes';

const STEP_TEXTS: Record<TestStep['kind'], string> = {
  opening: 'Starting the camera',
  recording: 'Recording a test',
  measuring: 'Measuring the videos',
  exporting: 'Trying an export',
};

export function TestProgress({ step }: { step: TestStep }): ReactElement {
  const { clock, settings } = useCore();
  const { text } = useTheme();
  const [nowSec, setNowSec] = useState(clock.nowSec);
  useEffect(() => clock.every(0.5, () => setNowSec(clock.nowSec())), [clock]);
  useAnnouncement(STEP_TEXTS[step.kind]);

  const totalSec = 2 * TAKE_SEC;
  const leftSec =
    step.kind === 'recording' && clamp(totalSec - nowSec + step.startSec, 0, totalSec);
  const hint = settings.get().audio ? 'Say something.' : 'Keep the app open.';
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={text} />
      <View style={styles.texts}>
        <ThemedText type="headline">{STEP_TEXTS[step.kind]}</ThemedText>
        <ThemedText tabular type="subheadline" themeColor="textSecondary">
          {leftSec === false ? 'This takes a moment.' : `${Math.ceil(leftSec)} s left. ${hint}`}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.three },
  texts: { flex: 1 },
});
