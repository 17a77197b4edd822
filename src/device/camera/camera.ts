import { Platform } from 'react-native';
import {
  type CameraController,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraSession,
  type CameraVideoOutput,
  CommonResolutions,
  VisionCamera,
} from 'react-native-vision-camera';

import { FRAMES_PER_SEC, VIDEO_FORMATS } from '@/constants/video';
import { moveIn, nativePath } from '@/device/files/files';
import type { MediaFiles } from '@/device/files/files.types';
import { createEmitter, createObservable } from '@/utils/observable';

import { createCameraRotation } from './camera-rotation';
import type { Camera, CameraConfig, CameraSetup } from './camera.types';
import { lockFocus } from './lock-focus';
import { takeOf } from './recorder-take';

/** Android's word, after a configure that seemed to succeed, that it cannot feed all the outputs. */
const TOO_MANY_STREAMS = /stream configuration/;

type Configured = { controller: CameraController; stabilized: boolean };
type Live = Configured & {
  video: CameraVideoOutput;
  photo: CameraPhotoOutput | null;
  extras: number;
};

export function createCamera(_files: MediaFiles): Camera {
  const preview = VisionCamera.createPreviewOutput();
  const frameOutput = createObservable<CameraOutput | null>(null);
  const rotation = createCameraRotation();
  const lost = createEmitter<unknown>();
  const opened = createEmitter<CameraSetup>();
  let session: CameraSession | null = null;
  let live: Live | null = null;
  /** How many outputs this phone can run beside preview and video. */
  let mostExtras = Infinity;

  async function startSession(): Promise<CameraSession> {
    const created = await VisionCamera.createCameraSession(false);
    created.addOnErrorListener((error) => {
      if (!live) return;
      if (TOO_MANY_STREAMS.test(error.message)) mostExtras = Math.max(0, live.extras - 1);
      lost.emit(error);
    });
    created.addOnInterruptionStartedListener((reason) => {
      if (live) lost.emit(new Error(`the system took the camera (${reason.replaceAll('-', ' ')})`));
    });
    return created;
  }

  async function configure(
    on: CameraSession,
    video: CameraVideoOutput,
    extras: CameraOutput[],
    stabilization: boolean,
  ): Promise<Configured> {
    let stabilized = false;
    const [controller] = await on.configure(
      [
        {
          input: 'back',
          outputs: [preview, video, ...extras].map((output) => ({ output, mirrorMode: 'off' })),
          // Earlier constraints weigh more: the video decides the sensor's format.
          constraints: [
            { resolutionBias: video },
            { fps: FRAMES_PER_SEC },
            { videoStabilizationMode: stabilization ? 'standard' : 'off' },
            ...extras.map((output) => ({ resolutionBias: output })),
          ],
          onSessionConfigSelected({ selectedVideoStabilizationMode: mode }) {
            // Both platforms answer `auto` where they have refused `standard`.
            stabilized = mode === 'standard';
          },
        },
      ],
      { allowBackgroundAudioPlayback: true, allowHapticsAndSystemSoundsPlayback: true },
    );
    return { controller, stabilized };
  }

  async function open({ resolution, audio, stabilization }: CameraConfig): Promise<CameraSetup> {
    live = null;
    session ??= await startSession();
    const { longPx, shortPx, bitsPerSec } = VIDEO_FORMATS[resolution];
    const video = VisionCamera.createVideoOutput({
      targetResolution: { width: shortPx, height: longPx },
      targetBitRate: bitsPerSec,
      enableAudio: audio,
      // iOS writes silent audio into a longer MP4. Android ignores this and writes MP4.
      fileType: 'mov',
    });
    const photo = VisionCamera.createPhotoOutput({
      targetResolution: CommonResolutions.HIGHEST_16_9,
      containerFormat: 'jpeg',
      quality: 0.9,
      qualityPrioritization: 'balanced',
    });
    const frames = frameOutput.get();

    // The library never drops an output itself. Frames go first, then stills; video stays.
    const extras = (frames ? [photo, frames] : [photo]).slice(0, mostExtras);
    rotation.follow([...extras]);
    let configured: Configured | undefined;
    while (!configured) {
      try {
        configured = await configure(session, video, extras, stabilization);
      } catch (error) {
        if (!extras.pop()) throw error;
      }
    }
    // Without this iOS records HEVC, which many insurers' computers cannot play.
    if (video.getSupportedVideoCodecs().includes('h264'))
      await video.setOutputSettings({ codec: 'h264' });
    live = {
      ...configured,
      video,
      photo: extras.includes(photo) ? photo : null,
      extras: extras.length,
    };
    const setup = {
      hasAudio: audio,
      stabilized: configured.stabilized,
      photos: extras.includes(photo),
      frames: !frames || extras.includes(frames),
    };
    opened.emit(setup);
    await session.start();
    return setup;
  }

  return {
    feed: { kind: 'native', preview, frameOutput, opened },
    extension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    lost,
    open,
    lockRotation: rotation.lock,

    async holdFocus() {
      if (!live) throw new Error('the camera is closed');
      await lockFocus(live.controller);
    },

    async close() {
      live = null;
      rotation.stop();
      await session?.stop();
      if (Platform.OS !== 'android') return;
      // An Android session dies for good with its activity, which the system may rebuild at any pause.
      session?.dispose();
      session = null;
    },

    async prepare(path, maxSec) {
      if (!live) throw new Error('the camera is closed');
      const { video } = live;
      const recorder = await video.createRecorder({
        filePath: nativePath(path),
        maxDuration: maxSec,
      });
      return takeOf(recorder, () => rotation.turnVideo(video));
    },

    async takePhoto(path) {
      if (!live?.photo) throw new Error('this phone cannot take stills while it records');
      const { filePath } = await live.photo.capturePhotoToFile(
        { flashMode: 'off', enableShutterSound: false },
        {},
      );
      await moveIn(`file://${encodeURI(filePath)}`, path);
    },
  };
}
