import { useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundControl } from '@/components/round-control';
import type { PermissionName } from '@/device/permissions/permissions.types';
import { DestinationSheet } from '@/features/destinations/destination-sheet';
import { useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { SpeedingOverlay } from '@/features/speed-limits/speeding-overlay';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { FixedScheme } from '@/hooks/use-theme';

import { AccessCard } from './access-card';
import { DashboardLayout } from './dashboard-layout';
import { DimLayer } from './dim-layer';
import { useConditionNotices } from './use-condition-notices';

export function RecordScreen(): ReactElement {
  const { permissions, telemetry } = useCore();
  const recording = useRecordingService();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const settings = useSettings();
  const access = useObservable(permissions.status);
  const onTrip = useObservable(recording.status).kind !== 'idle';

  const [layer, setLayer] = useState<'dim' | 'destination' | null>(null);
  /** The map button's choice, which lasts until the default that it overrode is changed. */
  const [mapChoice, setMapChoice] = useState<{ shown: boolean; over: boolean } | null>(null);
  const [waived, setWaived] = useState(false);

  // Auto-start and the quick action go straight to the notices, as "Record anyway" does.
  if (onTrip && !waived) setWaived(true);
  if (!focused && layer === 'dim') setLayer(null);
  if (mapChoice && mapChoice.over !== settings.showMap) setMapChoice(null);

  const dimmed = layer === 'dim';
  const showMap = mapChoice?.shown ?? settings.showMap;
  const needed: PermissionName[] = waived
    ? ['camera']
    : settings.audio
      ? ['camera', 'microphone', 'location']
      : ['camera', 'location'];
  const missing = needed.find((name) => access[name] === 'unasked' || access[name] === 'denied');

  useConditionNotices();

  useEffect(() => {
    if (!focused) return;
    const releases = [recording.holdPreview(), telemetry.hold('display')];
    return () => releases.forEach((release) => release());
  }, [focused, recording, telemetry]);

  useEffect(
    () => navigation.setOptions({ tabBarStyle: { display: dimmed ? 'none' : 'flex' } }),
    [dimmed, navigation],
  );

  const close = (): void => setLayer(null);
  const rail = (
    <>
      <RoundControl
        icon="navigate"
        caption="Navigate"
        label="Navigate"
        onPress={() => setLayer('destination')}
      />
      <RoundControl
        icon="map"
        caption="Map"
        label={showMap ? 'Hide map' : 'Show map'}
        onPress={() => setMapChoice({ shown: !showMap, over: settings.showMap })}
      />
      <RoundControl
        icon="dim"
        caption="Dim"
        label="Dim the screen"
        onPress={() => setLayer('dim')}
      />
    </>
  );

  return (
    <FixedScheme value="dark">
      <View style={styles.screen}>
        {focused && <StatusBar style="light" hidden={dimmed} />}
        {missing && <AccessCard missing={missing} onRecordAnyway={recording.start} />}
        {/* Nothing is drawn that nobody sees, and no control is left under the dim layer. */}
        {!missing && focused && !dimmed && <DashboardLayout showMap={showMap} rail={rail} />}
        {dimmed && <DimLayer onWake={close} />}
        {layer === 'destination' && <DestinationSheet onClose={close} />}
        <SpeedingOverlay />
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
