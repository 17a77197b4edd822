import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';

/** Sideways from this width, there is room for more than the timer beside the banner. */
export const WIDE_SCREEN = 740;

/** What Record's layouts share, over the camera and over the map. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  screen: {
    flex: 1,
    gap: Spacing.two,
    paddingVertical: Spacing.two,
    paddingHorizontal: Spacing.three,
  },
  tight: { paddingHorizontal: Spacing.two },
  row: { flexDirection: 'row', gap: Spacing.two },
  column: { flex: 1, gap: Spacing.two },
  side: { width: '42%', minWidth: 256, maxWidth: 400, gap: Spacing.two },
  /** Round controls, one above another. Give it a `maxHeight`: the gaps close on a low screen. */
  stacked: { height: '100%', alignItems: 'center', justifyContent: 'space-between' },
});
