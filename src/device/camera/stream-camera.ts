import { VIDEO_FORMATS } from '@/constants/video';
import type { MediaFiles } from '@/device/files/files.types';
import { growFile } from '@/device/files/opfs';
import { jpegOf, withVideo } from '@/device/footage/video-still';
import { createEmitter, createObservable } from '@/utils/observable';

import type { Camera, CameraConfig, Take, TakeEnd } from './camera.types';

/** A fragment closes at a key frame and is written at the next chunk; a kill loses both at most. */
const KEY_FRAME_MS = 500;
const CHUNK_MS = 250;

/** At a split the old recorder runs on this long, as it drops the frames that it has not encoded. */
const OVERLAP_MS = 300;

function createTake(stream: MediaStream, config: CameraConfig, path: string, maxSec: number): Take {
  const recorder = new MediaRecorder(stream, {
    mimeType:
      stream.getAudioTracks().length > 0 ? 'video/mp4;codecs=avc1,opus' : 'video/mp4;codecs=avc1',
    videoBitsPerSecond: VIDEO_FORMATS[config.resolution].bitsPerSec,
    videoKeyFrameIntervalDuration: KEY_FRAME_MS,
  } as MediaRecorderOptions);
  let writtenSec = 0;

  return {
    recordedSec: () => writtenSec,
    async start(onEnd) {
      recorder.start(CHUNK_MS);
      const startMs = performance.now();
      const file = growFile(path);
      let end: TakeEnd = { kind: 'stopped' };
      const fail = (error: unknown): void => {
        end = { kind: 'failed', error };
        recorder.stop();
      };
      const limit = setTimeout(() => {
        onEnd({ kind: 'length' });
        setTimeout(() => recorder.stop(), OVERLAP_MS);
      }, maxSec * 1000);

      recorder.ondataavailable = ({ data, timeStamp }) => {
        if (data.size > 0)
          file.append(data).then(() => (writtenSec = (timeStamp - startMs) / 1000), fail);
      };
      recorder.onerror = (event) => fail(event.error);
      recorder.onstop = async () => {
        clearTimeout(limit);
        await file.close().catch(fail);
        onEnd(end);
      };
    },
    stop: async () => recorder.stop(),
  };
}

/** The browser's camera: any MediaStream, through MediaRecorder, into the private file system. */
export function createStreamCamera(
  files: MediaFiles,
  openStream: (config: CameraConfig) => Promise<MediaStream>,
): Camera {
  const stream = createObservable<MediaStream | null>(null);
  const lost = createEmitter<unknown>();
  let config: CameraConfig | null = null;

  function live(): [MediaStream, CameraConfig] {
    const current = stream.get();
    if (!current || !config) throw new Error('the camera is closed');
    return [current, config];
  }

  async function close(): Promise<void> {
    for (const track of stream.get()?.getTracks() ?? []) track.stop();
    stream.set(null);
    config = null;
  }

  return {
    feed: { kind: 'stream', stream },
    extension: 'mp4',
    lost,
    close,
    // A browser turns and focuses the picture itself.
    lockRotation() {},
    async holdFocus() {},
    async open(wanted) {
      await close();
      const opened = await openStream(wanted);
      for (const track of opened.getTracks())
        track.onended = () => lost.emit(new Error('the camera was disconnected'));
      config = wanted;
      stream.set(opened);
      return {
        hasAudio: opened.getAudioTracks().length > 0,
        stabilized: false,
        photos: true,
        frames: true,
      };
    },
    prepare: async (path, maxSec) => createTake(...live(), path, maxSec),
    takePhoto: async (path) => files.write(path, await withVideo(live()[0], jpegOf)),
  };
}
