import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 360;

/** The smallest phones, and larger ones with the display zoomed, need the gutter for their controls. */
export function useNarrow(): boolean {
  return useWindowDimensions().width < USUAL_WIDTH;
}
