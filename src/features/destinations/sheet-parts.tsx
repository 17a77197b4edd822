import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

// The library's own parts announce themselves to screen readers as sliders and buttons.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

export function SheetGround({ style }: BottomSheetBackgroundProps): ReactElement {
  const { background, border } = useTheme();
  return (
    <View style={[style, styles.ground, { backgroundColor: background, borderColor: border }]} />
  );
}

export function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().textSecondary }]} />;
}

const styles = StyleSheet.create({
  ground: {
    pointerEvents: 'none',
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  handle: {
    alignSelf: 'center',
    width: Spacing.five,
    height: Spacing.one,
    marginVertical: Spacing.two,
    borderRadius: Radius.pill,
  },
});
