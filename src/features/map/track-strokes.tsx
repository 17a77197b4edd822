import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Theme } from '@/constants/theme';

import { CASING_SHARE, type Stroke } from './track-drawing';

type Props = {
  strokes: Stroke[];
  theme: Theme;
  width: number;
  /** The colour of an outline, which keeps yellow visible on a light ground. */
  casing: string;
};

/** The one drawing of a track, for use inside an `Svg`. */
export function TrackStrokes({ strokes, theme, width, casing }: Props): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={strokes.map(({ d }) => d).join('')}
        stroke={casing}
        strokeWidth={width * CASING_SHARE}
      />
      {strokes.map(({ color, d }) => (
        <Path
          key={color}
          testID={`line-${color}`}
          d={d}
          stroke={theme[color]}
          strokeWidth={width}
        />
      ))}
    </G>
  );
}
