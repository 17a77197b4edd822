import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Player } from './player.types';

/** The bare picture. It fills its parent. */
export function PlayerView({ player }: { player: Player }): ReactElement {
  return (
    <VideoView
      player={player.video}
      contentFit="contain"
      nativeControls={false}
      playsInline
      // Android's default surface can be neither scaled nor clipped.
      surfaceType="textureView"
      // Live Text would take the gestures on a paused picture.
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
