import { Platform } from 'react-native';

import { phoneFfmpeg } from '@/device/ffmpeg/ffmpeg';
import { nativePath } from '@/device/files/files';

import type { Encoder, OverlayKit } from './overlay-kit.types';
import { drawOnStage } from './svg-stage';

const IOS_ENCODERS: Encoder[] = [{ name: 'h264_videotoolbox' }];

// Hardware encoders do refuse on some Android phones, whose MPEG-4 decoder stops at 720p.
const ANDROID_ENCODERS: Encoder[] = [
  { name: 'h264_mediacodec' },
  { name: 'hevc_mediacodec' },
  { name: 'mpeg4', maxLongPx: 1280 },
];

export const overlayKit: OverlayKit | null = {
  ffmpeg: phoneFfmpeg,
  encoders: Platform.OS === 'ios' ? IOS_ENCODERS : ANDROID_ENCODERS,
  toPng: drawOnStage,
  nativePath,
};
