import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Radius, Spacing, Target } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { MapSurface } from './map-surface';
import type { SurfaceProps } from './map-surface.types';
import type { MapCamera } from './use-map-camera';
import { isInView, toPixel, zoomed } from './viewport';

const ZOOM_STEP = 2;
/** A lower map has room for the two zoom buttons only. */
const THREE_BUTTONS_PX = 3 * Target.min + 2 * Spacing.two;

type Props = Omit<SurfaceProps, 'viewport' | 'onMove'> & {
  label: string;
  camera: MapCamera;
  style: StyleProp<ViewStyle>;
};

/** A map card that pans and zooms, by gesture or by button. */
export function MovableMap({ label, camera, style, ...surface }: Props): ReactElement {
  const theme = useTheme();
  const { viewport, onLayout, move, refit } = camera;

  /** About the marker, where that is in view, so that zooming in does not lose it. */
  function zoom(factor: number): void {
    const pose = surface.car?.get();
    move((view) =>
      zoomed(view, factor, pose && isInView(view, pose) ? toPixel(view, pose) : undefined),
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.card, { backgroundColor: theme.backgroundElement }, style]}>
      {viewport && <MapSurface {...surface} viewport={viewport} onMove={move} />}
      <View
        style={[styles.buttons, { backgroundColor: theme.background, borderColor: theme.border }]}>
        <IconButton
          icon="plus"
          label="Zoom in on the map"
          size={18}
          onPress={() => zoom(ZOOM_STEP)}
        />
        <IconButton
          icon="minus"
          label="Zoom out of the map"
          size={18}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        {!(viewport && viewport.height < THREE_BUTTONS_PX) && (
          <IconButton icon="map" label="Fit the map" size={18} onPress={refit} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.card, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    top: Spacing.two,
    right: Spacing.two,
    borderRadius: Radius.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
