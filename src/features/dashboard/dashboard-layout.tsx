import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NoticeSlot } from '@/components/notice-slot';
import { Spacing } from '@/constants/theme';
import { useGuidance } from '@/features/guidance/use-guidance';
import { useLandscape } from '@/hooks/use-landscape';
import { useNarrow } from '@/hooks/use-narrow';
import { useObservable } from '@/hooks/use-observable';

import { DriveControls } from './drive-controls';
import { FactsCard, Instruments, SpeedAndLimit } from './instruments';
import { layout, WIDE_SCREEN } from './layout-styles';
import { TripTimer } from './trip-timer';
import { TurnBanner } from './turn-banner';
import { useCrowded } from './use-crowded';

type Props = { map: ReactNode; rail: ReactNode };

/** Below this height, the rail needs the room beside the record button too. */
const TALL_SCREEN = 760;
/** Upright below this height, a banner leaves room for a notice or the time, not for both. */
const SHORT_SCREEN = 700;
/** The same, sideways. */
const LOW_SCREEN = 400;

/** Everything that lies over the preview. The middle stays clear, for the road. */
export function DashboardLayout({ map, rail }: Props): ReactElement {
  const wide = useWindowDimensions().width >= WIDE_SCREEN;
  const Layout = !useLandscape() ? Upright : wide ? Sideways : SmallSideways;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
      <Layout rail={rail} map={map} />
    </SafeAreaView>
  );
}

function Upright({ rail, map }: Props): ReactElement {
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const narrow = useNarrow();
  const crowded = useCrowded(SHORT_SCREEN);
  const controls = (
    <View style={styles.bottom}>
      <DriveControls />
    </View>
  );
  return (
    <View style={[layout.screen, narrow && layout.tight]}>
      <TripTimer />
      <TurnBanner />
      {crowded ? <SpeedAndLimit /> : <Instruments />}
      <View style={[layout.fill, layout.row]}>
        <View style={layout.column}>
          <View style={layout.fill}>{map}</View>
          <NoticeSlot />
          {!tall && controls}
        </View>
        <View style={[layout.stacked, styles.rail, styles.low]}>{rail}</View>
      </View>
      {tall && controls}
    </View>
  );
}

function Sideways({ rail, map }: Props): ReactElement {
  return (
    <View style={[layout.screen, layout.row]}>
      <View style={layout.side}>
        <TurnBanner />
        <View style={layout.fill} />
        <Instruments />
      </View>
      <View style={layout.column}>
        <TripTimer />
        <View style={layout.fill}>{map}</View>
        <NoticeSlot />
      </View>
      <SideControls rail={rail} />
    </View>
  );
}

function SmallSideways({ rail, map }: Props): ReactElement {
  const guiding = useObservable(useGuidance().route) !== null;
  const crowded = useWindowDimensions().height < LOW_SCREEN && guiding;
  return (
    <View style={[layout.screen, layout.row, layout.tight]}>
      <View style={layout.column}>
        <TurnBanner />
        <View style={styles.lower}>
          <NoticeSlot otherwise={crowded && <FactsCard />} />
          {!crowded && <FactsCard />}
        </View>
      </View>
      <View style={styles.gauges}>
        <TripTimer narrow />
        <SpeedAndLimit />
        <View style={layout.fill}>{map}</View>
      </View>
      <SideControls rail={rail} />
    </View>
  );
}

function SideControls({ rail }: Pick<Props, 'rail'>): ReactElement {
  return (
    <>
      <View style={[layout.stacked, styles.rail]}>{rail}</View>
      <View style={[layout.stacked, styles.drive]}>
        <DriveControls />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lower: { flex: 1, justifyContent: 'flex-end', gap: Spacing.two },
  gauges: { width: 140, gap: Spacing.two },
  rail: { alignSelf: 'center', minHeight: 168, maxHeight: 200 },
  low: { alignSelf: 'flex-end' },
  drive: { alignSelf: 'center', maxHeight: 244 },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: Spacing.one,
  },
});
