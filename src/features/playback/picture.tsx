import { type ReactElement, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/button';
import { RoundControl } from '@/components/round-control';
import { ThemedText } from '@/components/themed-text';
import { Overlay, OVERLAY_FONT_SCALE, Spacing, Target } from '@/constants/theme';
import { PlayerView } from '@/device/player-view';
import { useSize } from '@/features/map/use-size';
import type { Pixel } from '@/features/map/viewport';
import { useRecording } from '@/features/recording/use-recording';
import { useObservable } from '@/hooks/use-observable';

import { dragZoom, pinchZoom, UNZOOMED } from './picture-zoom';
import { StoredPicture } from './stored-picture';
import type { Transport } from './transport';
import type { Obstacle } from './use-transport';

const QUICK_ZOOM = 3;

type Props = {
  transport: Transport;
  obstacle: Obstacle | null;
  thumbPath: string;
  style: StyleProp<ViewStyle>;
};

export function Picture({ transport, obstacle, thumbPath, style }: Props): ReactElement {
  const player = useObservable(transport.player);
  const playing = useObservable(transport.playing);
  const [size, onLayout] = useSize();
  const [zoom, setZoom] = useState(UNZOOMED);
  const isZoomed = zoom.scale > 1;

  function toggleZoom(focus?: Pixel): void {
    if (isZoomed || !size) return setZoom(UNZOOMED);
    transport.pause();
    const middle = { x: size.width / 2, y: size.height / 2 };
    setZoom(pinchZoom(UNZOOMED, size, QUICK_ZOOM, focus ?? middle));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('picture-pinch')
    .onStart(() => transport.pause())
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
    .onStart((touch) => toggleZoom(touch));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => (playing ? transport.pause() : transport.play()));
  const gestures = Gesture.Race(
    Gesture.Simultaneous(pinch, drag),
    Gesture.Exclusive(doubleTap, tap),
  );
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <View testID="picture" onLayout={onLayout} style={[styles.frame, style]}>
      {obstacle ? (
        <NoPicture obstacle={obstacle} thumbPath={thumbPath} />
      ) : (
        <>
          <GestureDetector gesture={gestures}>
            <View role="img" aria-label="Recorded video" collapsable={false} style={styles.fill}>
              <View testID="zoomed-picture" style={[styles.fill, styles.inert, { transform }]}>
                {player && <PlayerView player={player} />}
              </View>
            </View>
          </GestureDetector>
          {(!playing || isZoomed) && (
            <View style={styles.zoomButton}>
              <RoundControl
                size={Target.min}
                icon={isZoomed ? 'zoomOut' : 'zoomIn'}
                label={isZoomed ? 'Show the whole picture' : 'Zoom in on the picture'}
                onPress={() => toggleZoom()}
              />
            </View>
          )}
        </>
      )}
    </View>
  );
}

function obstacleText(obstacle: Obstacle): string {
  if (obstacle.kind === 'recording') return 'Playing a clip would silence the running recording.';
  const what = obstacle.kind === 'missing' ? 'file cannot be opened' : 'does not play';
  return `The video ${what}. Its path and events are still here.\n${obstacle.cause}`;
}

function NoPicture({
  obstacle,
  thumbPath,
}: {
  obstacle: Obstacle;
  thumbPath: string;
}): ReactElement {
  const recording = useRecording();
  return (
    <>
      {thumbPath !== '' && <StoredPicture path={thumbPath} icon="film" style={styles.fill} />}
      <ScrollView style={[styles.fill, styles.scrim]} contentContainerStyle={styles.message}>
        <ThemedText
          role="alert"
          type="subheadline"
          themeColor="onFill"
          maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
          style={styles.centred}>
          {obstacleText(obstacle)}
        </ThemedText>
        {obstacle.kind === 'recording' && (
          <Button compact label="Stop recording" onPress={() => void recording.stop()} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: Overlay.black },
  fill: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: Spacing.two, bottom: Spacing.two },
  scrim: { backgroundColor: Overlay.label },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.three,
    padding: Spacing.three,
  },
  centred: { textAlign: 'center' },
});
