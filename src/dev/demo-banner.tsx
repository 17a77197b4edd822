import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Colors, Opacity, Radius, Spacing, Target } from '@/constants/theme';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';
import { FixedScheme } from '@/hooks/use-theme';
import { countText } from '@/utils/format';

import { ControlsDialog } from './controls-dialog';
import type { DemoControls } from './simulator';

type Props = { demo: DemoControls };

function Status({ demo }: Props): ReactElement {
  const street = useObservable(demo.street);
  const conditions = [
    useObservable(demo.inCall) && 'In a call',
    useObservable(demo.parked) && 'Parked',
    useObservable(demo.speeding) && 'Speeding',
    useObservable(demo.gpsLost) && 'No GPS',
    useObservable(demo.offline) && 'Offline',
    useObservable(demo.hot) && 'Hot',
  ].filter(Boolean);
  return (
    <View style={styles.status}>
      <ThemedText type="footnote" themeColor="yellow" numberOfLines={1} style={styles.strong}>
        Simulated drive
      </ThemedText>
      <ThemedText type="caption1" themeColor="textSecondary" numberOfLines={1} style={styles.plain}>
        {conditions.join(' · ') || street}
      </ThemedText>
    </View>
  );
}

function Pill({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && { opacity: Opacity.pressedControl }]}>
      <View style={styles.pill}>
        <ThemedText tabular type="footnote" style={styles.strong}>
          {label}
        </ThemedText>
      </View>
    </Pressable>
  );
}

function SampleTripsPill({ demo: { sampleTrips } }: Props): ReactElement {
  const notices = useNotices();
  const progress = useObservable(sampleTrips.progress);

  function open(): void {
    router.navigate('/history');
    if (progress !== null) return;
    notices.flash('Filming the sample trips. Each clip appears as it is finished.');
    sampleTrips
      .add()
      .then((added) =>
        added > 0
          ? notices.flash(`Added ${countText(added, 'sample clip')}`, 'success')
          : notices.flash('The sample trips are all here.'),
      )
      .catch(notices.failure('The sample trips could not be made'));
  }

  return (
    <Pill label={progress === null ? 'Sample trips' : `Adding… ${progress}%`} onPress={open} />
  );
}

export function DemoBanner({ demo }: Props): ReactElement {
  const [controlsOpen, setControlsOpen] = useState(false);
  return (
    <View role="region" aria-label="Demo" style={styles.bar}>
      <FixedScheme value="dark">
        <Status demo={demo} />
        <SampleTripsPill demo={demo} />
        <Pill label="Controls" onPress={() => setControlsOpen(true)} />
      </FixedScheme>
      {controlsOpen && <ControlsDialog demo={demo} onClose={() => setControlsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two,
    paddingLeft: Spacing.three,
    paddingRight: Spacing.two,
    backgroundColor: Colors.dark.backgroundElement,
  },
  status: { flex: 1 },
  strong: { fontWeight: '600' },
  plain: { fontWeight: '400' },
  target: { minHeight: Target.min, justifyContent: 'center' },
  pill: {
    paddingHorizontal: Spacing.two + Spacing.one,
    paddingVertical: Spacing.one + Spacing.half,
    borderRadius: Radius.pill,
    backgroundColor: Colors.dark.border,
  },
});
