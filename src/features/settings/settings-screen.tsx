import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Spacing } from '@/constants/theme';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useRegions } from '@/features/regions/use-regions';
import { useObservable } from '@/hooks/use-observable';

import { DrivingSettings } from './driving-settings';
import { FormPage } from './form-page';
import { RoutingSettings } from './routing-settings';
import { SettingsGroup } from './settings-group';
import { NoteRow, PressableRow } from './settings-row';
import { StorageSettings } from './storage-settings';
import { VideoSettings } from './video-settings';

const BATTERY_ADVICE =
  'Video and background GPS drain the battery heavily, so keep the phone on external power. Dim the screen and keep the phone out of the sun to hold down heat.';

export function SettingsScreen(): ReactElement {
  const recording = useObservable(useRecordingService().busy);
  const regions = useObservable(useRegions().installed).map(({ manifest }) => manifest.name);
  const scroller = useRef<ScrollView>(null);
  const [groupY, setGroupY] = useState<Partial<Record<string, number>>>({});
  const { show } = useLocalSearchParams<{ show?: string }>();
  const shownY = show && groupY[show];
  const measure =
    (group: string) =>
    ({ nativeEvent }: LayoutChangeEvent) =>
      setGroupY((all) => ({ ...all, [group]: nativeEvent.layout.y }));

  // A notice or a trouble leads straight to its own settings.
  useEffect(() => {
    if (!shownY) return;
    scroller.current?.scrollTo({ y: shownY - Spacing.two, animated: false });
    router.setParams({ show: undefined });
  }, [shownY]);

  return (
    <FormPage title="Settings" scroller={scroller}>
      {recording && (
        <SettingsGroup>
          <NoteRow icon="info" text="Recording goes on. Video changes apply from the next clip." />
        </SettingsGroup>
      )}
      <VideoSettings />
      <DrivingSettings />
      <View onLayout={measure('storage')}>
        <StorageSettings />
      </View>
      <SettingsGroup title="Battery">
        <NoteRow icon="battery" text={BATTERY_ADVICE} />
      </SettingsGroup>
      <View onLayout={measure('navigation')}>
        <SettingsGroup title="Navigation">
          <PressableRow
            label="Regions"
            detail={regions.join(', ') || 'Streets and directions with no signal'}
            onPress={() => router.push('/regions')}>
            <Icon name="forward" size={18} themeColor="textSecondary" />
          </PressableRow>
          <View style={styles.routing}>
            <RoutingSettings />
          </View>
        </SettingsGroup>
      </View>
      <SettingsGroup
        title="About"
        footer="Clips, tracks and settings stay on this phone, and out of cloud backups.">
        <PressableRow label="Third-party notices" onPress={() => router.push('/notices')}>
          <Icon name="forward" size={18} themeColor="textSecondary" />
        </PressableRow>
      </SettingsGroup>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  routing: { padding: Spacing.three },
});
