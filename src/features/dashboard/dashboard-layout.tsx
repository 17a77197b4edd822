import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Spacing } from '@/constants/theme';
import { GuidanceBanner } from '@/features/guidance/guidance-banner';
import { useLandscape } from '@/hooks/use-landscape';

import { DriveControls } from './drive-controls';
import { Instruments } from './instruments';
import { MapPanel } from './map-panel';
import { NoticeStack } from './notice-stack';
import { TripTimer } from './trip-timer';

type Props = { showMap: boolean; rail: ReactNode };

/** Below this height, the rail needs the room beside the record button too. */
const TALL_SCREEN = 760;
/** From this width, notices fit beside the banner. */
const WIDE_SCREEN = 740;

/** Everything that lies over the preview. The middle stays clear, for the road. */
export function DashboardLayout({ showMap, rail }: Props): ReactElement {
  const Layout = useLandscape() ? Sideways : Upright;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <Layout rail={rail} map={<View style={styles.corner}>{showMap && <MapPanel />}</View>} />
    </SafeAreaView>
  );
}

type Parts = { rail: ReactNode; map: ReactNode };

function Upright({ rail, map }: Parts): ReactElement {
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const controls = (
    <View style={styles.bottom}>
      <DriveControls />
    </View>
  );
  return (
    <View style={styles.screen}>
      <TripTimer />
      <GuidanceBanner />
      <Instruments />
      <View style={[styles.fill, styles.row]}>
        <View style={styles.column}>
          <NoticeStack />
          {map}
          {!tall && controls}
        </View>
        <View style={styles.rail}>{rail}</View>
      </View>
      {tall && controls}
    </View>
  );
}

function Sideways({ rail, map }: Parts): ReactElement {
  const wide = useWindowDimensions().width >= WIDE_SCREEN;
  return (
    <View style={[styles.screen, styles.row]}>
      <View style={styles.side}>
        <GuidanceBanner />
        <View style={styles.fill}>{!wide && <NoticeStack />}</View>
        <Instruments />
      </View>
      <View style={styles.column}>
        <TripTimer />
        {wide && <NoticeStack />}
        <View style={styles.rightwards}>{map}</View>
      </View>
      <View style={styles.stacked}>{rail}</View>
      <View style={styles.stacked}>
        <DriveControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: {
    flex: 1,
    gap: Spacing.two,
    paddingVertical: Spacing.two,
    paddingHorizontal: Spacing.three,
  },
  row: { flexDirection: 'row', gap: Spacing.two },
  column: { flex: 1, gap: Spacing.two },
  side: { width: '42%', minWidth: 316, maxWidth: 400, gap: Spacing.two },
  rightwards: { flex: 1, alignItems: 'flex-end' },
  corner: { flex: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  rail: {
    minHeight: 168,
    maxHeight: 200,
    height: '100%',
    alignSelf: 'flex-end',
    justifyContent: 'space-between',
  },
  stacked: { alignItems: 'center', justifyContent: 'center', gap: Spacing.three },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: Spacing.one,
  },
});
