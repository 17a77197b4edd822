import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Control } from '@/components/control';
import { Icon } from '@/components/icon';
import { Opacity, Overlay, Radius, Spacing, Target } from '@/constants/theme';
import { useGuidance } from '@/features/guidance/use-guidance';
import { FollowMap } from '@/features/map/follow-map';
import type { Area } from '@/features/map/glide';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';

/** Of the screen's shorter side. */
const PANEL_SHARE = 0.46;
const LARGEST_PANEL = 280;

type Props = { paused: boolean; onEnlarge(): void };

export function MapPanel({ paused, onEnlarge }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST_PANEL, Math.round(Math.min(width, height) * PANEL_SHARE));
  return (
    <View
      testID="map-panel"
      style={[styles.panel, { width: size, maxHeight: size, backgroundColor: backgroundElement }]}>
      {paused ? (
        <OverlayText type="footnote" themeColor="textSecondary" style={styles.paused}>
          The map is paused while the phone is hot
        </OverlayText>
      ) : (
        <>
          <LiveMap />
          <Control
            label="Enlarge the map"
            onPress={onEnlarge}
            pressedOpacity={Opacity.pressedCard}
            style={styles.target}>
            <View style={styles.mark}>
              <Icon name="fit" size={14} themeColor="onFill" />
            </View>
          </Control>
        </>
      )}
    </View>
  );
}

export function LiveMap({ open }: { open?: Area }): ReactElement {
  const position = useObservable(useCore().telemetry.position);
  const directions = useObservable(useGuidance().directions);
  return <FollowMap position={position} directions={directions} open={open} />;
}

const styles = StyleSheet.create({
  // Takes the height that a notice leaves it.
  panel: {
    flex: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: Radius.card,
    overflow: 'hidden',
  },
  paused: { padding: Spacing.two, textAlign: 'center' },
  target: { flex: 1, minHeight: Target.min, alignItems: 'flex-end', padding: Spacing.one },
  mark: { padding: Spacing.two, borderRadius: Radius.control, backgroundColor: Overlay.label },
});
