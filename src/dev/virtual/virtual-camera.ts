import { VIDEO_FORMATS } from '@/constants/video';
import type { Camera, CameraConfig, TakeEnd } from '@/device/camera/camera.types';
import type { Clock } from '@/utils/clock';
import { createEmitter, type Emitter } from '@/utils/observable';

import { reservedSec } from './muxer-growth';
import type { VirtualDisk } from './virtual-disk';

const PHOTO_BYTES = 2_000_000;

export type VirtualCamera = Camera & {
  lost: Emitter<unknown>;
  config: CameraConfig | null;
  /** From a start call to its confirmation. */
  startDelaySec: number;
  /** While true, the running take records nothing. */
  frozen: boolean;
  /** The take that is running, and a way to end it unasked. */
  running: { path: string; recordedSec(): number; end(how: TakeEnd): void } | null;
};

/** Grows a file on a virtual disk as Android does, and refuses to run two takes at once. */
export function createVirtualCamera(clock: Clock, disk: VirtualDisk): VirtualCamera {
  function roll(
    path: string,
    maxSec: number,
    { resolution, audio }: CameraConfig,
    onEnd: (end: TakeEnd) => void,
  ): VirtualCamera['running'] {
    const startSec = clock.nowSec();
    const bytesPerSec = VIDEO_FORMATS[resolution].bitsPerSec / 8;
    const file = { size: 0, footageSec: 0 };
    disk.entries.set(path, file);
    function grow(): void {
      if (camera.frozen) return;
      file.footageSec = Math.round((clock.nowSec() - startSec) * 1e6) / 1e6;
      file.size = Math.round(reservedSec(file.footageSec, audio) * bytesPerSec);
    }
    function end(how: TakeEnd): void {
      grow();
      if (!camera.frozen) file.size = Math.round(file.footageSec * bytesPerSec);
      for (const cancel of timers) cancel();
      camera.running = null;
      onEnd(how);
    }
    const timers = [clock.every(1, grow), clock.after(maxSec, () => end({ kind: 'length' }))];
    return { path, end, recordedSec: () => file.footageSec };
  }

  const camera: VirtualCamera = {
    feed: { kind: 'none' },
    extension: 'mp4',
    lost: createEmitter(),
    config: null,
    startDelaySec: 0,
    frozen: false,
    running: null,
    lockRotation() {},
    async holdFocus() {},
    async open(config) {
      if (camera.running) throw new Error('The camera was reconfigured during a take');
      camera.config = config;
      return {
        hasAudio: config.audio,
        stabilized: config.stabilization,
        photos: true,
        frames: true,
      };
    },
    async close() {
      camera.running?.end({ kind: 'stopped' });
      camera.config = null;
    },
    async prepare(path, maxSec) {
      const { config } = camera;
      return {
        recordedSec: () => (camera.running?.path === path ? camera.running.recordedSec() : 0),
        async start(onEnd) {
          if (camera.startDelaySec)
            await new Promise<void>((resolve) => clock.after(camera.startDelaySec, resolve));
          if (!config || camera.config !== config) throw new Error('The camera has closed');
          if (camera.running) throw new Error('Another take is running');
          camera.running = roll(path, maxSec, config, onEnd);
        },
        async stop() {
          if (camera.running?.path !== path) throw new Error('Not currently recording');
          camera.running.end({ kind: 'stopped' });
        },
      };
    },
    takePhoto: async (path) => void disk.entries.set(path, { size: PHOTO_BYTES }),
  };
  return camera;
}
