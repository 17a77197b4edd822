import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { Overlay, OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import { PlayerView } from '@/device/player/player-view';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useObservable } from '@/hooks/use-observable';

import { StoredPicture } from './stored-picture';
import type { Transport } from './transport';
import type { Obstacle } from './use-transport';
import { Zoomable } from './zoomable';

type Props = {
  transport: Transport;
  obstacle: Obstacle | null;
  thumbPath: string;
  style: StyleProp<ViewStyle>;
};

export function Picture({ transport, obstacle, thumbPath, style }: Props): ReactElement {
  const player = useObservable(transport.player);
  const playing = useObservable(transport.playing);

  return (
    <View testID="picture" style={[styles.frame, style]}>
      {obstacle ? (
        <NoPicture obstacle={obstacle} thumbPath={thumbPath} />
      ) : (
        <Zoomable
          label="Recorded video"
          moving={playing}
          onZoomStart={transport.pause}
          onTap={playing ? transport.pause : transport.play}>
          {player && <PlayerView player={player} />}
        </Zoomable>
      )}
    </View>
  );
}

function obstacleText(obstacle: Obstacle): string {
  if (obstacle.kind === 'recording') return 'Playing a clip would silence the running recording.';
  const what = obstacle.kind === 'missing' ? 'file cannot be opened' : 'does not play';
  return `The video ${what}: ${obstacle.cause}`;
}

function NoPicture({
  obstacle,
  thumbPath,
}: {
  obstacle: Obstacle;
  thumbPath: string;
}): ReactElement {
  const recording = useRecordingService();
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
