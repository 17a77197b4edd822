import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutRectangle, Platform, StyleSheet, View } from 'react-native';

import { Overlay, Spacing } from '@/constants/theme';
import { VIDEO_FORMATS } from '@/constants/video';
import { usePreviewWindow } from '@/device/camera/preview-window';
import { useCore } from '@/features/use-core';
import { useLandscape } from '@/hooks/use-landscape';
import { useTheme } from '@/hooks/use-theme';
import { watch } from '@/utils/observable';

import type { Tilt } from './mount';

const WIDE = VIDEO_FORMATS.medium.longPx / VIDEO_FORMATS.medium.shortPx;
const LINE_WIDTH = 3;

/** Width over height. A phone records 16:9, and a browser whatever its camera gives. */
function useFrameAspect(landscape: boolean): number {
  const { feed } = useCore().camera;
  const [streamAspect, setStreamAspect] = useState<number | null>(null);
  useEffect(() => {
    if (feed.kind !== 'stream') return;
    return watch(feed.stream, (stream) => {
      const { width, height } = stream?.getVideoTracks()[0]?.getSettings() ?? {};
      if (width && height) setStreamAspect(width / height);
    });
  }, [feed, landscape]);
  return streamAspect ?? (landscape ? WIDE : 1 / WIDE);
}

type Props = { tilt: Tilt | null; level: boolean };

/** All that the camera records, with the true horizontal across it. Its parent fills the screen. */
export function WholeFrame({ tilt, level }: Props): ReactElement {
  const theme = useTheme();
  const landscape = useLandscape();
  const aspect = useFrameAspect(landscape);
  const [stage, setStage] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const width = Math.min(stage.width, stage.height * aspect);
  const height = width / aspect;
  usePreviewWindow({
    x: stage.x + (stage.width - width) / 2,
    y: stage.y + (stage.height - height) / 2,
    width,
    height,
  });

  // With the system's rotation lock, the phone turns and its screen does not.
  const lockedDeg = Platform.OS !== 'web' && tilt && tilt.sideways !== landscape ? 90 : 0;
  const mark = <View style={[styles.line, styles.mark]} />;
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <View
        accessible
        role="img"
        aria-label="The whole recorded picture, with a level line"
        style={[styles.frame, { width, height, borderColor: theme.border }]}>
        <View style={[styles.gauge, { transform: [{ rotate: `${lockedDeg}deg` }] }]}>
          {mark}
          <View
            style={[
              styles.horizon,
              tilt && styles.line,
              tilt && {
                backgroundColor: level ? theme.green : theme.yellow,
                transform: [{ rotate: `${-tilt.rollDeg}deg` }],
              },
            ]}
          />
          {mark}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
  },
  gauge: { flexDirection: 'row', alignItems: 'center', gap: Spacing.one },
  line: { height: LINE_WIDTH, borderRadius: LINE_WIDTH, boxShadow: `0 0 2px ${Overlay.black}` },
  mark: { flex: 1, backgroundColor: Overlay.text },
  horizon: { flex: 5 },
});
