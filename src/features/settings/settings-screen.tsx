import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Page } from '@/components/page';
import { Spacing } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useObservable } from '@/hooks/use-observable';

import { DrivingSettings } from './driving-settings';
import { RoutingSettings } from './routing-settings';
import { SettingsGroup } from './settings-group';
import { NoteRow, PressableRow } from './settings-row';
import { StorageSettings } from './storage-settings';
import { VideoSettings } from './video-settings';

const BATTERY_ADVICE =
  'Video and background GPS drain the battery heavily, so keep the phone on external power. Dim the screen and keep the phone out of the sun to hold down heat.';

export function SettingsScreen(): ReactElement {
  const recording = useObservable(useRecordingService().busy);
  const scroller = useRef<ScrollView>(null);
  const [storageY, setStorageY] = useState<number>();
  const { show } = useLocalSearchParams();

  // A storage notice leads straight to its settings.
  useEffect(() => {
    if (show !== 'storage' || !storageY) return;
    scroller.current?.scrollTo({ y: storageY - Spacing.two, animated: false });
    router.setParams({ show: undefined });
  }, [show, storageY]);

  return (
    // iOS moves a field clear of the keyboard by its insets; an edge-to-edge Android window needs this.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}>
      <Page title="Settings">
        <ScrollView
          ref={scroller}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {recording && (
            <SettingsGroup>
              <NoteRow
                icon="info"
                text="Recording goes on. Video changes apply from the next clip."
              />
            </SettingsGroup>
          )}
          <VideoSettings />
          <DrivingSettings />
          <View onLayout={({ nativeEvent }) => setStorageY(nativeEvent.layout.y)}>
            <StorageSettings />
          </View>
          <SettingsGroup title="Battery">
            <NoteRow icon="battery" text={BATTERY_ADVICE} />
          </SettingsGroup>
          <SettingsGroup title="Navigation">
            <View style={styles.routing}>
              <RoutingSettings />
            </View>
          </SettingsGroup>
          <SettingsGroup
            title="About"
            footer="Clips, tracks and settings stay on this phone, and out of cloud backups.">
            <PressableRow label="Third-party notices" onPress={() => router.push('/notices')}>
              <Icon name="forward" size={18} themeColor="textSecondary" />
            </PressableRow>
          </SettingsGroup>
        </ScrollView>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: Spacing.four,
    padding: Spacing.three,
    paddingTop: Spacing.two,
    paddingBottom: Spacing.five,
  },
  routing: { padding: Spacing.three },
});
