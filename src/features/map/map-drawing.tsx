import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { gridPath } from './map-scale';
import type { SurfaceProps } from './map-surface.types';
import { StreetGround, StreetNames } from './street-layers';
import { LINE_PX, strokesOf } from './track-drawing';
import { TrackStrokes } from './track-strokes';
import { useStreetDrawing } from './use-street-drawing';
import { toPixel, type Viewport } from './viewport';

type Props = Pick<SurfaceProps, 'viewport' | 'lines'> & { linePx?: number };

/** The SVG transform that lays what was drawn for one view over the same ground in another. */
function overlaid(drawn: Viewport, view: Viewport): string {
  const { x, y } = toPixel(view, drawn.center);
  const turnDeg = (drawn.bearingDeg ?? 0) - (view.bearingDeg ?? 0);
  const [size, corner] = [view.scale / drawn.scale, `${-drawn.width / 2} ${-drawn.height / 2}`];
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${turnDeg.toFixed(2)}) scale(${size.toFixed(5)}) translate(${corner})`;
}

/** The ground and the lines on it, where there are no tiles: a region's streets, or else a grid. */
export function MapDrawing({ viewport, lines, linePx = LINE_PX }: Props): ReactElement {
  const theme = useTheme();
  const streets = useStreetDrawing(viewport);
  const { width, height } = viewport;
  const transform = streets ? overlaid(streets.viewport, viewport) : undefined;
  return (
    <Svg width={width} height={height}>
      {streets === null ? (
        <Path d={gridPath(viewport)} stroke={theme.border} strokeOpacity={0.4} />
      ) : (
        <Rect width={width} height={height} fill={theme.mapLand} />
      )}
      {streets && (
        <G transform={transform}>
          <StreetGround drawing={streets} />
        </G>
      )}
      {lines && (
        <TrackStrokes
          strokes={strokesOf(lines, viewport)}
          theme={theme}
          width={linePx}
          casing={theme.background}
        />
      )}
      {streets && (
        <G transform={transform}>
          <StreetNames drawing={streets} />
        </G>
      )}
    </Svg>
  );
}
