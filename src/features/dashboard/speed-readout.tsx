import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { useCore } from '@/features/use-core';
import { useObservable } from '@/hooks/use-observable';
import { speedDigits, speedText } from '@/utils/format';
import { SPEED_LABELS } from '@/utils/units';

import { OverlayText } from './overlay-text';

export function SpeedReadout({
  size,
  themeColor,
}: {
  size: number;
  themeColor?: ThemeColor;
}): ReactElement {
  const { units } = useSettings();
  const position = useObservable(useCore().telemetry.position);
  const speedMps = position?.speedMps ?? null;
  return (
    <View
      accessible
      role="img"
      aria-label={speedMps === null ? 'Speed unknown' : `Speed ${speedText(units, speedMps)}`}
      style={[styles.readout, { minWidth: size * 1.75 }]}>
      <OverlayText
        allowFontScaling={false}
        themeColor={themeColor}
        style={[styles.digits, { fontSize: size, lineHeight: size * 1.05 }]}>
        {speedDigits(units, speedMps)}
      </OverlayText>
      <OverlayText type="subheadline" themeColor={themeColor}>
        {position ? SPEED_LABELS[units] : 'No GPS'}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  digits: { fontWeight: '700', letterSpacing: -2 },
});
