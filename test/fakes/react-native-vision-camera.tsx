import fs from 'node:fs';
import path from 'node:path';
import { Platform, View } from 'react-native';

import { beforeEachTest } from '#test/reset';
import { reservedSec } from '@/dev/virtual/muxer-growth';

import { fakeDisk } from './expo-file-system';
import { fakeFfmpeg } from './ffmpeg-runner';

const ios = Platform.OS === 'ios';
const START_MS = 120;
const FINISH_MS = 80;
const FRAMES_PER_SEC = 30;
/** Far less than a camera writes, which keeps an hour's file small. */
const BYTES_PER_SEC = 8;

export const fakeCamera = {};

beforeEachTest(() => {
  const lengths = new Map();
  fakeFfmpeg.durationSec = (file) =>
    lengths.has(file) ? lengths.get(file) || null : fs.existsSync(file) ? 60 : null;
  Object.assign(fakeCamera, {
    permissions: { camera: 'authorized', microphone: 'authorized' },
    /** What the driver answers when asked. */
    answers: { camera: true, microphone: true },
    asked: [],
    /** The most outputs that the phone can run at once. */
    mostOutputs: 4,
    canStabilize: true,
    /** From the start event to the first frame. Android waits for a key frame, and for sound. */
    firstFrameMs: ios ? 0 : 200,
    /** While true, no frame reaches the recorder. */
    frozen: false,
    session: null,
    /** The recorder that is running. */
    recorder: null,
    /** Every recording that began: path, time of the first frame, orientation, codec and the video output's options. */
    takes: [],
    /** Seconds that play, by path. */
    lengths,
    /** Calls that hang or crash a real phone. */
    misuses: [],
    orientation: 'up',
    onOrientation: null,
    turn(orientation) {
      fakeCamera.orientation = orientation;
      fakeCamera.onOrientation?.(orientation);
    },
    /** Another app or the system takes the camera. */
    takeAway() {
      fakeCamera.session.emit(
        'interruption',
        ios ? 'video-device-in-use-by-another-client' : 'unknown',
      );
      fakeCamera.recorder?.cutOff();
    },
    rebuildActivity: () => void (fakeCamera.session.destroyed = !ios),
    fillDisk: () =>
      fakeCamera.recorder.finish(new Error(ios ? 'Disk Full' : 'ERROR_INSUFFICIENT_STORAGE')),
  });
});

const isConnected = (output) => fakeCamera.session?.outputs.includes(output);

function createRecorder(output, { filePath, maxDuration }) {
  let timers = [];
  let startedMs = null;
  let callbacks;
  let finishing = false;

  let footageSec = 0;
  let stopAsked = false;

  function recorded() {
    if (!fakeCamera.frozen && !finishing && startedMs !== null) {
      const sinceMs = Math.max(0, performance.now() - startedMs - fakeCamera.firstFrameMs);
      footageSec = Math.floor((sinceMs * FRAMES_PER_SEC) / 1000) / FRAMES_PER_SEC;
    }
    return footageSec;
  }

  function grow(closing) {
    if (startedMs === null || !fs.existsSync(filePath)) return;
    const sec = recorded();
    const roomSec = ios || closing ? sec : reservedSec(sec, output.options.enableAudio);
    fs.truncateSync(filePath, Math.ceil(roomSec * BYTES_PER_SEC));
    fakeCamera.lengths.set(filePath, sec);
  }

  const recorder = {
    recorded,
    /** On iOS that of whichever recording runs, or NaN. On Android a stop zeroes it. */
    get recordedDuration() {
      if (ios) return fakeCamera.recorder?.recorded() || NaN;
      return stopAsked ? 0 : recorded();
    },

    /** Ends with a reason or an error. The file is complete only at the callback. */
    finish(outcome) {
      if (finishing) return;
      grow(true);
      finishing = true;
      for (const timer of timers) clearTimeout(timer);
      setTimeout(() => {
        fakeCamera.recorder = null;
        if (typeof outcome === 'string') callbacks.onFinished(filePath, outcome);
        else (startedMs === null ? callbacks.reject : callbacks.onError)(outcome);
      }, FINISH_MS);
    },
    /** On Android, one that is cut off before its start leaves the start promise unsettled. */
    cutOff: () => recorder.finish(ios ? new Error('Recording Stopped') : 'stopped'),

    startRecording: (onFinished, onError) =>
      new Promise((resolve, reject) => {
        if (fakeCamera.recorder) {
          if (!ios) fakeCamera.misuses.push('started while another records');
          throw new Error('Active recording already in progress!');
        }
        if (callbacks) fakeCamera.misuses.push('a recorder was used twice');
        if (!isConnected(output) || !fakeCamera.session.isRunning) {
          throw new Error('VideoOutput is not yet connected to the CameraSession!');
        }
        fakeCamera.recorder = recorder;
        callbacks = { onFinished, onError, reject };
        timers = [
          setTimeout(() => {
            startedMs = performance.now();
            fs.writeFileSync(filePath, '');
            fakeCamera.lengths.set(filePath, 0);
            fakeCamera.takes.push({
              filePath,
              firstFrameMs: startedMs + fakeCamera.firstFrameMs,
              orientation: output.outputOrientation,
              codec: output.codec,
              ...output.options,
            });
            timers = [
              setInterval(grow, 1000),
              setTimeout(
                recorder.finish,
                fakeCamera.firstFrameMs + maxDuration * 1000,
                'max-duration-reached',
              ),
            ];
            resolve();
          }, START_MS),
        ];
      }),

    async stopRecording() {
      if (fakeCamera.recorder === recorder && startedMs === null)
        fakeCamera.misuses.push('stopped before the start');
      // On iOS all recorders share one movie output.
      if (ios) return fakeCamera.recorder?.finish('stopped');
      if (fakeCamera.recorder !== recorder || finishing)
        throw new Error('Not currently recording!');
      stopAsked = true;
      recorder.finish('stopped');
    },
  };
  return recorder;
}

function createSession() {
  const listeners = { error: [], interruption: [] };
  const listen = (name) => (listener) => {
    listeners[name].push(listener);
    return { remove() {} };
  };
  const session = {
    outputs: [],
    isRunning: false,
    emit: (name, value) => listeners[name].forEach((listener) => listener(value)),
    addOnErrorListener: listen('error'),
    addOnInterruptionStartedListener: listen('interruption'),
    async configure([{ outputs, constraints, onSessionConfigSelected }], options) {
      if (fakeCamera.recorder) fakeCamera.misuses.push('reconfigured while recording');
      session.outputs = [];
      if (fakeCamera.permissions.camera !== 'authorized')
        throw new Error('Camera Permission not yet granted!');
      if (ios && outputs.some(({ output }) => lacksMicrophone(output)))
        throw new Error('Microphone Permission not yet granted!');
      if (outputs.length > fakeCamera.mostOutputs)
        throw new Error('No supported surface combination is found');
      const wish = constraints.find(
        (each) => 'videoStabilizationMode' in each,
      )?.videoStabilizationMode;
      onSessionConfigSelected({
        selectedVideoStabilizationMode: fakeCamera.canStabilize ? (wish ?? 'auto') : undefined,
      });
      Object.assign(session, {
        outputs: outputs.map(({ output }) => output),
        constraints,
        options,
      });
    },
    /** On Android, a session whose activity was destroyed never runs again. */
    destroyed: false,
    dispose: () => void (session.destroyed = true),
    start: async () => void (session.isRunning = !session.destroyed),
    async stop() {
      session.isRunning = false;
      fakeCamera.recorder?.cutOff();
    },
  };
  return session;
}

const lacksMicrophone = (output) =>
  output.options?.enableAudio && fakeCamera.permissions.microphone !== 'authorized';

const createOutput = (kind, options, members) => ({
  kind,
  options,
  outputOrientation: 'up',
  ...members,
});

async function ask(name) {
  fakeCamera.asked.push(name);
  const granted = fakeCamera.answers[name];
  // After one refusal Android would still ask again.
  fakeCamera.permissions[name] = granted ? 'authorized' : ios ? 'denied' : 'not-determined';
  return granted;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return fakeCamera.permissions.camera;
  },
  get microphonePermissionStatus() {
    return fakeCamera.permissions.microphone;
  },
  requestCameraPermission: () => ask('camera'),
  requestMicrophonePermission: () => ask('microphone'),

  createCameraSession: async () => (fakeCamera.session = createSession()),
  createPreviewOutput: () => createOutput('preview'),

  createVideoOutput(options) {
    const output = createOutput('video', options, {
      codec: ios ? 'h265' : 'h264',
      getSupportedVideoCodecs() {
        if (ios && !isConnected(output))
          throw new Error('VideoOutput is not yet connected to the CameraSession!');
        return ios ? ['h265', 'h264'] : [];
      },
      async setOutputSettings({ codec }) {
        if (fakeCamera.recorder) fakeCamera.misuses.push('set the codec while recording');
        if (ios) output.codec = codec;
      },
      async createRecorder(settings) {
        if (!ios && lacksMicrophone(output)) throw new Error('RECORD_AUDIO is not granted');
        if (!settings.filePath.startsWith(fakeDisk.root))
          throw new Error(`Not a bare path: ${settings.filePath}`);
        fs.mkdirSync(path.dirname(settings.filePath), { recursive: true });
        return createRecorder(output, settings);
      },
    });
    return output;
  },

  createPhotoOutput(options) {
    const output = createOutput('photo', options, {
      async capturePhotoToFile() {
        if (!isConnected(output))
          throw new Error('PhotoOutput is not yet connected to the CameraSession!');
        const filePath = path.join(
          fs.mkdtempSync(path.join(fakeDisk.root, 'Caches/photo-')),
          'still.jpg',
        );
        fs.writeFileSync(filePath, 'photo');
        return { filePath };
      },
    });
    return output;
  },

  /** A test hands frames to `onFrame`, which is what the app set. */
  createFrameOutput(options) {
    const output = createOutput('frames', options, {
      thread: {},
      setOnFrameCallback: (onFrame) => void (output.onFrame = onFrame),
      setOnFrameDroppedCallback: (onDropped) => void (output.onDropped = onDropped),
    });
    return output;
  },

  createOrientationManager: () => ({
    get currentOrientation() {
      return fakeCamera.onOrientation ? fakeCamera.orientation : undefined;
    },
    startOrientationUpdates(listener) {
      fakeCamera.onOrientation = listener;
      listener(fakeCamera.orientation);
    },
    stopOrientationUpdates: () => void (fakeCamera.onOrientation = null),
  }),
};

export const CommonResolutions = {
  HD_16_9: { width: 720, height: 1280 },
  FHD_16_9: { width: 1080, height: 1920 },
  HIGHEST_16_9: { width: 9000, height: 16000 },
};

export function NativePreviewView() {
  return <View testID="camera-preview" />;
}
