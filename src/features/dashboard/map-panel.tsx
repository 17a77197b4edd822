import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Control } from '@/components/control';
import { Icon } from '@/components/icon';
import { Opacity, Overlay, Radius, Spacing } from '@/constants/theme';
import { useGuidance } from '@/features/guidance/use-guidance';
import { FollowMap } from '@/features/map/follow-map';
import type { Area } from '@/features/map/glide';
import { useCore } from '@/features/use-core';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';
import { useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';

/** Of the screen's shorter side. */
const PANEL_SHARE = 0.46;
const LARGEST_PANEL = 280;
/** Above a notice, a larger one would reach the middle of the picture. */
const SMALL_PANEL = 112;
/** The panel is the only way to the large map, so the smallest phone has one under the banner. */
const LEAST_PANEL = 64;

type Props = { paused: boolean; onEnlarge(): void };

/** Fills its parent, and sits in a lower corner of it as far as there is room. */
export function MapPanel({ paused, onEnlarge }: Props): ReactElement {
  const { backgroundElement } = useTheme();
  const { width, height } = useWindowDimensions();
  const { flashed, standing } = useNotices();
  const flashing = useObservable(flashed) !== null;
  const crowded = useObservable(standing).length > 0 || flashing;
  const [room, setRoom] = useState({ width: Infinity, height: Infinity });
  const size = Math.min(
    crowded ? SMALL_PANEL : LARGEST_PANEL,
    Math.round(Math.min(width, height) * PANEL_SHARE),
    room.width,
    room.height,
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[styles.room, width > height && styles.rightwards]}>
      {size >= LEAST_PANEL && (
        <View
          testID="map-panel"
          style={[styles.panel, { width: size, height: size, backgroundColor: backgroundElement }]}>
          {paused ? (
            <OverlayText type="footnote" themeColor="textSecondary" style={styles.paused}>
              Map paused for heat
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
  room: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  rightwards: { alignItems: 'flex-end' },
  panel: {
    justifyContent: 'center',
    borderRadius: Radius.card,
    overflow: 'hidden',
  },
  paused: { padding: Spacing.one, textAlign: 'center' },
  target: { flex: 1, alignItems: 'flex-end', padding: Spacing.one },
  mark: {
    padding: Spacing.one + Spacing.half,
    borderRadius: Radius.control,
    backgroundColor: Overlay.label,
  },
});
