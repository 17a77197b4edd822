import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Everything that lies over the preview. The middle stays clear, for the road. */
export function DashboardLayout({ showMap, rail }: Props): ReactElement {
  const landscape = useLandscape();
  const map = <View style={styles.corner}>{showMap && <MapPanel />}</View>;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      {landscape ? (
        <View style={[styles.screen, styles.row]}>
          <View style={styles.side}>
            <GuidanceBanner />
            <View style={styles.fill}>
              <NoticeStack />
            </View>
            <Instruments />
          </View>
          <View style={[styles.column, styles.rightwards]}>
            <TripTimer />
            {map}
          </View>
          <View style={styles.upright}>{rail}</View>
          <View style={styles.upright}>
            <DriveControls />
          </View>
        </View>
      ) : (
        <View style={styles.screen}>
          <TripTimer />
          <GuidanceBanner />
          <Instruments />
          <View style={[styles.fill, styles.row]}>
            <View style={styles.column}>
              <NoticeStack />
              {map}
            </View>
            <View style={styles.rail}>{rail}</View>
          </View>
          <View style={styles.bottom}>
            <DriveControls />
          </View>
        </View>
      )}
    </SafeAreaView>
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
  side: { width: '46%', minWidth: 316, maxWidth: 400, gap: Spacing.two },
  rightwards: { alignItems: 'flex-end' },
  corner: { flex: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  rail: { maxHeight: 216, height: '100%', alignSelf: 'flex-end', justifyContent: 'space-between' },
  upright: { alignItems: 'center', justifyContent: 'center', gap: Spacing.three },
  bottom: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: Spacing.one,
  },
});
