import type { ReactElement } from 'react';

import { watch } from '@/utils/observable';

import type { CameraFeed } from './camera.types';
import { PreviewWindow } from './preview-window';

export function CameraPreview({ feed }: { feed: CameraFeed }): ReactElement | null {
  if (feed.kind !== 'stream') return null;
  const attach = (video: HTMLVideoElement) =>
    watch(feed.stream, (stream) => {
      video.srcObject = stream;
    });
  return (
    <PreviewWindow>
      <video ref={attach} aria-hidden autoPlay muted playsInline style={FILL} />
    </PreviewWindow>
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
