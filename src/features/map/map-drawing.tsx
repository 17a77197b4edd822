import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { gridPath } from './map-scale';
import type { SurfaceProps } from './map-surface.types';
import { LINE_PX, strokesOf } from './track-drawing';
import { TrackStrokes } from './track-strokes';

type Props = Pick<SurfaceProps, 'viewport' | 'lines'> & { linePx?: number };

/** The ground and the lines on it, where there are no tiles. */
export function MapDrawing({ viewport, lines, linePx = LINE_PX }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path d={gridPath(viewport)} stroke={theme.border} strokeOpacity={0.4} />
      {lines && (
        <TrackStrokes
          strokes={strokesOf(lines, viewport)}
          theme={theme}
          width={linePx}
          casing={theme.background}
        />
      )}
    </Svg>
  );
}
