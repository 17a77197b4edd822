import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Colors, Overlay } from '@/constants/theme';
import { useSettings } from '@/features/preferences/use-settings';
import { SPEED_LABELS } from '@/utils/units';

import type { SpeedLimit } from './limit-tracker';

export function limitInWords({ value, units }: SpeedLimit): string {
  return `${value} ${SPEED_LABELS[units]}`;
}

/** The sign as it was posted. It is a picture, so it does not grow with the system's text. */
export function LimitSign({ limit, size }: { limit: SpeedLimit; size: number }): ReactElement {
  const { units } = useSettings();
  const round = limit.shape === 'round';
  const figureSize = size * (limit.value >= 100 ? 0.35 : 0.44);
  const small = [styles.text, { fontSize: size * 0.17, lineHeight: size * 0.19 }];
  const outline = round
    ? { borderRadius: size / 2, borderWidth: size * 0.11, borderColor: Colors.light.accentFill }
    : { borderRadius: size * 0.12, borderWidth: size * 0.04, borderColor: Overlay.black };
  return (
    <View
      aria-hidden
      style={[styles.sign, { width: round ? size : size * 0.86, height: size }, outline]}>
      {!round && (
        <Text allowFontScaling={false} style={small}>
          LIMIT
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[styles.text, { fontSize: figureSize, lineHeight: figureSize }]}>
        {limit.value}
      </Text>
      {limit.units !== units && (
        <Text allowFontScaling={false} style={small}>
          {SPEED_LABELS[limit.units]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center', backgroundColor: Overlay.text },
  text: { color: Overlay.black, fontWeight: '700' },
});
