import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { Failure } from '@/components/failure';
import { ThemedText } from '@/components/themed-text';
import { Overlay, OVERLAY_FONT_SCALE, Spacing } from '@/constants/theme';
import { PlayerView } from '@/device/player/player-view';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { positionAt, type Trip } from '@/features/timeline/trip';
import { useObservable } from '@/hooks/use-observable';

import { StoredPicture } from './stored-picture';
import type { Transport } from './transport';
import { useDerived } from './use-derived';
import { Zoomable } from './zoomable';

const FAILURES = {
  missing: 'The video file cannot be opened',
  unplayable: 'The video does not play',
};

type Props = {
  transport: Transport;
  trip: Trip;
  thumbPath: string;
  style: StyleProp<ViewStyle>;
  /** Lie over the picture. */
  children: ReactNode;
};

export function Picture({ transport, trip, thumbPath, style, children }: Props): ReactElement {
  const recording = useRecordingService();
  const player = useObservable(transport.player);
  const playing = useObservable(transport.playing);
  const obstacle = useObservable(transport.obstacle);
  const unfilmed = useDerived(transport.timeSec, (sec) => positionAt(trip, sec).unfilmed);
  // Players tell a file's size before its rotation; the thumbnail is upright.
  const [aspect, setAspect] = useState<number>();

  return (
    <View testID="picture" style={[styles.frame, style]}>
      {thumbPath !== '' && (
        <StoredPicture
          path={thumbPath}
          icon="film"
          onAspect={setAspect}
          style={[styles.fill, !obstacle && styles.unseen]}
        />
      )}
      {obstacle ? (
        <Cover color={Overlay.label}>
          {obstacle.kind === 'recording' ? (
            <>
              <Words text="Playing a clip would silence the running recording." />
              <Button
                compact
                label="Stop recording"
                onPress={() => void recording.stop()}
                style={styles.alone}
              />
            </>
          ) : (
            <Failure what={FAILURES[obstacle.kind]} error={obstacle.cause} />
          )}
        </Cover>
      ) : (
        <Zoomable
          label="Recorded video"
          aspect={aspect}
          moving={playing || unfilmed !== null}
          onZoomStart={transport.pause}
          onTap={playing ? transport.pause : transport.play}>
          {player && <PlayerView player={player} />}
        </Zoomable>
      )}
      {unfilmed && !obstacle && (
        <Cover color={Overlay.black}>
          <Words text={`No video of this moment\n${unfilmed}`} />
        </Cover>
      )}
      {children}
    </View>
  );
}

function Cover({ color, children }: { color: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      style={[styles.fill, { backgroundColor: color }]}
      contentContainerStyle={styles.message}>
      {children}
    </ScrollView>
  );
}

function Words({ text }: { text: string }): ReactElement {
  return (
    <ThemedText
      role="alert"
      type="subheadline"
      themeColor="onFill"
      maxFontSizeMultiplier={OVERLAY_FONT_SCALE}
      style={styles.centred}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: Overlay.black },
  fill: { position: 'absolute', inset: 0 },
  unseen: { opacity: 0 },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: Spacing.two,
    padding: Spacing.three,
    paddingTop: Spacing.five,
  },
  alone: { alignSelf: 'center' },
  centred: { textAlign: 'center' },
});
