import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { useRouteLine } from '@/features/guidance/use-route-line';
import { FollowMap } from '@/features/map/follow-map';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';

const MAP_PANEL_SIZE = 200;

export function MapPanel(): ReactElement {
  const { backgroundElement } = useTheme();
  const heat = useObservable(useCore().system.heat);
  const paused = heat === 'serious' || heat === 'critical';
  return (
    <View testID="map-panel" style={[styles.panel, { backgroundColor: backgroundElement }]}>
      {paused ? (
        <OverlayText type="footnote" themeColor="textSecondary" style={styles.paused}>
          The map is paused while the phone is hot
        </OverlayText>
      ) : (
        <LiveMap />
      )}
    </View>
  );
}

function LiveMap(): ReactElement {
  return (
    <FollowMap position={useObservable(useCore().telemetry.position)} route={useRouteLine()} />
  );
}

const styles = StyleSheet.create({
  // Takes the height that notices leave it.
  panel: {
    flex: 1,
    width: MAP_PANEL_SIZE,
    maxWidth: '100%',
    maxHeight: MAP_PANEL_SIZE,
    justifyContent: 'center',
    borderRadius: Radius.card,
    overflow: 'hidden',
  },
  paused: { padding: Spacing.three, textAlign: 'center' },
});
