import fs from 'node:fs';
import path from 'node:path';
import { Platform, View } from 'react-native';

import { createRecorder } from '#test/fake-recorder';
import { beforeEachTest } from '#test/reset';

import { fakeDisk } from './expo-file-system';
import { fakeFfmpeg } from './ffmpeg-runner';

const ios = Platform.OS === 'ios';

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
    /** The pixel formats in which it gives no frames beside the other outputs. */
    refusedFormats: [],
    /** Whether the phone stabilizes with these outputs. If not, it answers `auto`. */
    canStabilize: true,
    canFocus: true,
    /** Where autofocus would stop, on iOS's scale: the road is at 0.78, rain on the glass at 0.2. */
    subjectPosition: 0.78,
    /** `focus` and `exposure` are 'continuous' or 'locked'. A configure resets it. */
    lens: null,
    /** How many times a session has been configured. Each brings new frame buffers. */
    configures: 0,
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

function createController() {
  const lens = (fakeCamera.lens = { focus: 'continuous', exposure: 'continuous', position: 0 });
  return {
    device: {
      supportsFocusMetering: fakeCamera.canFocus,
      supportsFocusLocking: ios && fakeCamera.canFocus,
    },
    get lensPosition() {
      return ios ? lens.position : 0;
    },
    async focusTo(_point, { modes = ['AE', 'AF'], adaptiveness, autoResetAfter = 5 }) {
      if (!fakeCamera.canFocus) throw new Error('Metering Mode `AF` is not supported');
      const mode = adaptiveness === 'locked' && autoResetAfter === null ? 'locked' : 'continuous';
      Object.assign(lens, { focus: mode, position: fakeCamera.subjectPosition });
      if (modes.includes('AE')) lens.exposure = mode;
    },
    async setFocusLocked(position) {
      if (!ios) throw new Error('Setting Focus Lens Position is not yet supported on Android!');
      Object.assign(lens, { focus: 'locked', position });
    },
  };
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
      const refused = ({ output }) =>
        fakeCamera.refusedFormats.includes(output.options?.pixelFormat);
      if (outputs.length > fakeCamera.mostOutputs || outputs.some(refused))
        throw new Error('No supported surface combination is found');
      const wish = constraints.find(
        (each) => 'videoStabilizationMode' in each,
      )?.videoStabilizationMode;
      onSessionConfigSelected({
        selectedVideoStabilizationMode:
          wish === 'standard' && !fakeCamera.canStabilize ? 'auto' : wish,
      });
      Object.assign(session, {
        outputs: outputs.map(({ output }) => output),
        constraints,
        options,
      });
      fakeCamera.configures++;
      return [createController()];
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
  createNormalizedMeteringPoint: (x, y) => ({ x, y }),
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
        return createRecorder(fakeCamera, output, settings);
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
