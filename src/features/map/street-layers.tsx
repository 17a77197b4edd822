import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { G, Path, Text } from 'react-native-svg';

import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { MAP_CREDIT } from '@/features/regions/region-format';
import { useStreetMap } from '@/features/regions/use-regions';
import { useTheme } from '@/hooks/use-theme';

import type { StreetDrawing } from './street-drawing';
import { labelAttributes, pathAttributes } from './street-markup';
import type { Viewport } from './viewport';

/** A browser's SVG would use a serif. */
const FONT = Platform.select({
  web: '-apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
});

type Props = { drawing: StreetDrawing };

/** Woods, water and streets, in the pixels of the drawing's own view. For use inside an `Svg`. */
export function StreetGround({ drawing }: Props): ReactElement {
  const theme = useTheme();
  return (
    <G testID="streets" transform={drawing.transform}>
      {pathAttributes(drawing, theme).map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </G>
  );
}

export function StreetNames({ drawing }: Props): ReactElement {
  const theme = useTheme();
  return (
    <G testID="street-names" fontFamily={FONT}>
      {drawing.labels.flatMap((label, index) =>
        labelAttributes(label, theme).map((text, layer) => (
          <Text key={`${index} ${layer}`} {...text}>
            {label.text}
          </Text>
        )),
      )}
    </G>
  );
}

/** The map's licence asks for it wherever its streets may be shown. */
export function StreetCredit({ viewport }: { viewport: Viewport }): ReactElement | null {
  const { mapLand } = useTheme();
  if (useStreetMap().isEmpty) return null;
  return (
    <ThemedText
      aria-hidden
      themeColor="mapLabel"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.credit, { backgroundColor: mapLand }]}>
      {viewport.width < 280 ? '© OpenStreetMap' : MAP_CREDIT}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: Spacing.one,
    // Clear of a card's round corner.
    paddingRight: Spacing.two + Spacing.one,
    fontSize: 9,
    lineHeight: 13,
    pointerEvents: 'none',
  },
});
