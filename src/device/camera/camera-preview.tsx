import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';

import type { CameraFeed } from './camera.types';
import { PreviewWindow } from './preview-window';

/** Only a window on the camera: the session lives on when this view goes. */
export function CameraPreview({ feed }: { feed: CameraFeed }): ReactElement | null {
  if (feed.kind !== 'native') return null;
  return (
    <PreviewWindow>
      <NativePreviewView
        previewOutput={feed.preview}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    </PreviewWindow>
  );
}
