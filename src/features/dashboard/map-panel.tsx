import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { useRouteLine } from '@/features/guidance/use-route-line';
import { FollowMap } from '@/features/map/follow-map';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';

/** Of the screen's shorter side. */
const PANEL_SHARE = 0.46;
const LARGEST_PANEL = 280;

export function MapPanel(): ReactElement {
  const { backgroundElement } = useTheme();
  const heat = useObservable(useCore().system.heat);
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST_PANEL, Math.round(Math.min(width, height) * PANEL_SHARE));
  const paused = heat === 'serious' || heat === 'critical';
  return (
    <View
      testID="map-panel"
      style={[styles.panel, { width: size, maxHeight: size, backgroundColor: backgroundElement }]}>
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
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: Radius.card,
    overflow: 'hidden',
  },
  paused: { padding: Spacing.three, textAlign: 'center' },
});
