import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Failure } from '@/components/failure';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useNoticeRoom } from '@/components/notice-room';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';

import type { CheckState } from './camera-check';
import { CopyButton } from './copy-button';
import { type Advice, adviceFor } from './mount';
import { TestProgress } from './test-progress';
import { useCameraCheck } from './use-camera-check';
import { useTilt } from './use-tilt';
import { WholeFrame } from './whole-frame';

const MOUNTING =
  'Park on level ground. Put the lens where the wipers reach, and the phone out of your view.';

type Props = { state: CheckState; onBack(): void };

/** Lets the preview behind the screens show through, so it has no background of its own. */
export function AimView({ state, onBack }: Props): ReactElement {
  const { holdAwake, telemetry } = useCore();
  const recording = useRecordingService();
  const focused = useIsFocused();
  const landscape = useLandscape();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingTop = top + useNoticeRoom();
  const tilt = useTilt();
  const advice = adviceFor(tilt, useObservable(telemetry.position)?.speedMps ?? 0);

  useEffect(() => {
    const releases = [recording.holdPreview(), holdAwake()];
    return () => releases.forEach((release) => release());
  }, [holdAwake, recording]);

  const header = (
    <View style={styles.header}>
      <IconButton icon="back" label="Back" size={24} onPress={onBack} />
      <ThemedText role="heading" type="headline" maxFontSizeMultiplier={1.4}>
        Camera check
      </ThemedText>
    </View>
  );
  return (
    <View
      style={[
        styles.screen,
        landscape && styles.beside,
        { paddingTop, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}>
      {focused && <StatusBar style="light" />}
      {!landscape && header}
      <WholeFrame tilt={tilt} level={advice.level} />
      <View style={landscape ? styles.side : styles.below}>
        {landscape && header}
        <Panel state={state} advice={advice} />
      </View>
    </View>
  );
}

function Panel({ state, advice }: { state: CheckState; advice: Advice }): ReactElement {
  const check = useCameraCheck();
  const recording = useRecordingService();
  const onTrip = useObservable(recording.status).kind !== 'idle';
  const allowed = useObservable(useCore().permissions.status).camera === 'granted';

  if (!allowed)
    return (
      <Parts action={<Button label="Go to Record" onPress={() => router.dismissTo('/')} />}>
        <ThemedText type="headline">Camera access is needed. Allow it on Record.</ThemedText>
      </Parts>
    );
  if (state.kind === 'testing')
    return (
      <Parts action={<Button look="secondary" label="Cancel" onPress={check.reset} />}>
        <TestProgress step={state.step} />
      </Parts>
    );
  return (
    <Parts action={<Button label="Test for 30 seconds" disabled={onTrip} onPress={check.test} />}>
      {state.kind === 'failed' && (
        <Failure what="The test did not finish" error={state.error}>
          <CopyButton text={state.text} />
        </Failure>
      )}
      <View style={styles.advice}>
        <Icon
          name={advice.level ? 'success' : 'info'}
          themeColor={advice.level ? 'greenText' : 'textSecondary'}
        />
        <ThemedText tabular type="headline" style={styles.sentence}>
          {advice.text}
        </ThemedText>
      </View>
      <ThemedText type="footnote" themeColor="textSecondary">
        {onTrip ? 'Recording goes on. Stop it to run the test.' : MOUNTING}
      </ThemedText>
    </Parts>
  );
}

/** The words scroll, and the button stays in reach. */
function Parts({ action, children }: { action: ReactNode; children: ReactNode }): ReactElement {
  return (
    <>
      <ScrollView contentContainerStyle={styles.words}>{children}</ScrollView>
      <View style={styles.action}>{action}</View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  beside: { flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.one },
  // Of a fixed size, so that the picture stays still while the advice changes.
  side: { width: '40%', maxWidth: 380 },
  below: { height: 200, width: '100%', maxWidth: 480, alignSelf: 'center' },
  words: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: Spacing.two,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.two,
  },
  advice: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  sentence: { flex: 1 },
  action: { padding: Spacing.three, paddingTop: Spacing.one },
});
