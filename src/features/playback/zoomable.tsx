import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RoundControl } from '@/components/round-control';
import { Spacing, Target } from '@/constants/theme';
import { useSize } from '@/features/map/use-size';
import type { Pixel } from '@/features/map/viewport';

import { dragZoom, pinchZoom, UNZOOMED } from './picture-zoom';

const QUICK_ZOOM = 3;

type Props = {
  label: string;
  /** The picture's width over its height, once known. */
  aspect: number | undefined;
  /** Hides the zoom button, unless the picture is zoomed. */
  moving?: boolean;
  onZoomStart?(): void;
  onTap?(): void;
  children: ReactNode;
};

/** Fills its parent with a picture that zooms by pinch, double tap or button. */
export function Zoomable({
  label,
  aspect,
  moving,
  onZoomStart,
  onTap,
  children,
}: Props): ReactElement {
  const [frame, onLayout] = useSize();
  const size = frame && { ...frame, aspect };
  const [zoom, setZoom] = useState(UNZOOMED);
  const isZoomed = zoom.scale > 1;

  function toggleZoom(focus?: Pixel): void {
    if (isZoomed || !size) return setZoom(UNZOOMED);
    onZoomStart?.();
    const middle = { x: size.width / 2, y: size.height / 2 };
    setZoom(pinchZoom(UNZOOMED, size, QUICK_ZOOM, focus ?? middle));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('picture-pinch')
    .onStart(() => onZoomStart?.())
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (size) setZoom((old) => pinchZoom(old, size, scaleChange, { x: focalX, y: focalY }));
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (size) setZoom((old) => dragZoom(old, size, changeX, changeY));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart((touch) => toggleZoom(touch));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap?.());
  const gestures = Gesture.Race(
    Gesture.Simultaneous(pinch, drag),
    Gesture.Exclusive(doubleTap, tap),
  );
  // Limited again, as the frame may have shrunk since.
  const { x, y, scale } = size ? dragZoom(zoom, size, 0, 0) : zoom;
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={onLayout}
          style={styles.frame}>
          <View testID="zoomed-picture" style={[styles.picture, { transform }]}>
            {children}
          </View>
        </View>
      </GestureDetector>
      {(!moving || isZoomed) && (
        <View style={styles.button}>
          <RoundControl
            size={Target.min}
            icon={isZoomed ? 'zoomOut' : 'zoomIn'}
            label={isZoomed ? 'Show the whole picture' : 'Zoom in on the picture'}
            onPress={() => toggleZoom()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  button: { position: 'absolute', right: Spacing.two, bottom: Spacing.two },
});
