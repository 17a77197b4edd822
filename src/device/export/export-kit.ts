import { Platform } from 'react-native';

import { phoneFfmpeg } from '@/device/ffmpeg/ffmpeg';
import { zipFolder } from '@/device/files/archives';
import { fileAt, nativePath, withParent } from '@/device/files/files';
import type { MediaFiles } from '@/device/files/files.types';

import type { ExportKit } from './export-kit.types';
import { createFfmpegEditor } from './ffmpeg-editor';
import type { Encoder } from './film.types';
import { drawOnStage } from './svg-stage';

const IOS_ENCODERS: Encoder[] = [{ name: 'h264_videotoolbox' }];

// Hardware encoders do refuse on some Android phones, whose MPEG-4 decoder stops at 720p.
const ANDROID_ENCODERS: Encoder[] = [
  { name: 'h264_mediacodec' },
  { name: 'hevc_mediacodec' },
  { name: 'mpeg4', maxLongPx: 1280 },
];

export function createExportKit(files: MediaFiles): ExportKit {
  return {
    ...createFfmpegEditor({
      ffmpeg: phoneFfmpeg,
      encoders: Platform.OS === 'ios' ? IOS_ENCODERS : ANDROID_ENCODERS,
      files,
      nativePath,
      async writePng(picture, path) {
        const base64 = await drawOnStage(picture);
        withParent(path).write(base64, { encoding: 'base64' });
      },
    }),
    copy: (from, to) => fileAt(from).copy(withParent(to)),
    readBase64: (path) => fileAt(path).base64(),
    zip: zipFolder,
  };
}
