import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticeSlot } from '@/components/notice-slot';
import { Spacing } from '@/constants/theme';
import { LimitBadge } from '@/features/speed-limits/limit-badge';
import { useLandscape } from '@/hooks/use-landscape';
import { useNarrow } from '@/hooks/use-narrow';
import { useTheme } from '@/hooks/use-theme';

import { ProtectControl } from './drive-controls';
import { GEventMark } from './g-readout';
import { SpeedAndLimit, SpeedCard } from './instruments';
import { layout, WIDE_SCREEN } from './layout-styles';
import { LiveMap } from './map-panel';
import { Shutter } from './shutter';
import { TripTimer } from './trip-timer';
import { TurnBanner } from './turn-banner';

/** Maps are signed along the bottom edge, and that must stay in view. */
const SIGNATURE_PX = 24;

/** The map in the camera's place, under all that a driver needs while following it. */
export function MapLayout({ rail }: { rail: ReactNode }): ReactElement {
  const { backgroundElement } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const landscape = useLandscape();
  const [open, setOpen] = useState<LayoutRectangle | null>(null);
  const Layout = landscape ? Sideways : Upright;

  function onOpenLayout({ nativeEvent: { layout: area } }: LayoutChangeEvent): void {
    setOpen({ x: area.x + left, y: area.y + top, width: area.width, height: area.height });
  }

  return (
    <View testID="large-map" style={[layout.fill, { backgroundColor: backgroundElement }]}>
      {open && <LiveMap open={open} />}
      <View style={[layout.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <Layout rail={rail} onOpenLayout={onOpenLayout} />
      </View>
    </View>
  );
}

/** `onOpenLayout` measures the part of the map that is left open for the car. */
type Parts = { rail: ReactNode; onOpenLayout(event: LayoutChangeEvent): void };

function Upright({ rail, onOpenLayout }: Parts): ReactElement {
  const narrow = useNarrow();
  return (
    <View style={[layout.screen, narrow && layout.tight]}>
      <TripTimer />
      <TurnBanner />
      <View testID="open-map" style={[layout.fill, layout.row]} onLayout={onOpenLayout}>
        <View style={layout.fill}>
          <NoticeSlot />
        </View>
        <View style={styles.mark}>
          <GEventMark />
        </View>
        <View style={[layout.stacked, styles.rail, styles.low]}>{rail}</View>
      </View>
      <View style={[layout.row, styles.bar]}>
        <View style={layout.fill}>
          <SpeedAndLimit />
        </View>
        <Shutter />
        <ProtectControl />
      </View>
    </View>
  );
}

function Sideways({ rail, onOpenLayout }: Parts): ReactElement {
  const narrow = useWindowDimensions().width < WIDE_SCREEN;
  return (
    <View style={[layout.screen, layout.row, narrow && layout.tight]}>
      <View style={[layout.side, styles.side]}>
        <TurnBanner />
        <NoticeSlot />
      </View>
      <View testID="open-map" style={layout.fill} onLayout={onOpenLayout}>
        <TripTimer narrow={narrow} />
        <View style={styles.mark}>
          <GEventMark />
        </View>
      </View>
      <View style={styles.controls}>
        <View>
          <LimitBadge />
        </View>
        <View style={[layout.stacked, styles.rail, styles.shrinking]}>{rail}</View>
      </View>
      <View style={styles.controls}>
        <SpeedCard />
        <View style={styles.buttons}>
          <Shutter />
          <ProtectControl />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { minHeight: 168, maxHeight: 184 },
  low: { alignSelf: 'flex-end' },
  shrinking: { flexShrink: 1 },
  mark: { position: 'absolute', left: 0, bottom: 0 },
  bar: { alignItems: 'center', marginBottom: SIGNATURE_PX - Spacing.two },
  side: { paddingBottom: SIGNATURE_PX - Spacing.two },
  controls: { alignItems: 'center', justifyContent: 'space-between', paddingBottom: Spacing.two },
  buttons: { alignItems: 'center', gap: Spacing.two },
});
