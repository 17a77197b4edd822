import { useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeSlotsCovered } from '@/components/notice-slot';
import { RoundControl } from '@/components/round-control';
import { DestinationSheet } from '@/features/destinations/destination-sheet';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { FixedScheme } from '@/hooks/use-theme';

import { AccessCard } from './access-card';
import { DashboardLayout } from './dashboard-layout';
import { DimLayer } from './dim-layer';
import { MapLayout } from './map-layout';
import { MapPanel } from './map-panel';
import { TapGuard } from './tap-guard';
import { useAccess } from './use-access';
import { useConditionNotices } from './use-condition-notices';

export function RecordScreen(): ReactElement {
  const { system, telemetry } = useCore();
  const recording = useRecordingService();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const heat = useObservable(system.heat);
  const { missing, recordAnyway } = useAccess(focused);

  const [layer, setLayer] = useState<'dim' | 'destination' | null>(null);
  /** The map button's choice, which lasts until the default that it overrode is changed. */
  const [mapChoice, setMapChoice] = useState<{ shown: boolean; over: boolean } | null>(null);

  if (!focused && layer === 'dim') setLayer(null);
  if (mapChoice && mapChoice.over !== settings.showMap) setMapChoice(null);

  const dimmed = layer === 'dim';
  const showMap = mapChoice?.shown ?? settings.showMap;
  const hot = heat === 'serious' || heat === 'critical';
  const largeMap = showMap && settings.largeMap && !hot;
  // Only one is drawn, so that no control is left under another.
  const view = missing ?? (dimmed ? 'dim' : largeMap ? 'map' : 'preview');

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
      {largeMap ? (
        <RoundControl
          icon="record"
          caption="Camera"
          label="Show the camera"
          onPress={() => changeSettings({ largeMap: false })}
        />
      ) : (
        <RoundControl
          icon="map"
          caption="Map"
          label={showMap ? 'Hide map' : 'Show map'}
          onPress={() => setMapChoice({ shown: !showMap, over: settings.showMap })}
        />
      )}
      <RoundControl
        icon="dim"
        caption="Dim"
        label="Dim the screen"
        onPress={() => setLayer('dim')}
      />
    </>
  );
  const panel = showMap && (
    <MapPanel paused={hot} onEnlarge={() => changeSettings({ largeMap: true })} />
  );

  return (
    <FixedScheme value="dark">
      <View style={styles.screen}>
        {focused && <StatusBar style="light" hidden={dimmed} />}
        {missing && <AccessCard missing={missing} onRecordAnyway={recordAnyway} />}
        <NoticeSlotsCovered value={layer === 'destination'}>
          {focused && view === 'preview' && <DashboardLayout map={panel} rail={rail} />}
          {focused && view === 'map' && <MapLayout rail={rail} />}
        </NoticeSlotsCovered>
        {dimmed && <DimLayer onWake={close} />}
        {layer === 'destination' && <DestinationSheet onClose={close} />}
        <TapGuard view={view} />
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
