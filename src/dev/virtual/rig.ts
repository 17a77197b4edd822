import { randomUUID } from 'node:crypto';

import type { Devices } from '@/boot/devices';
import { startCore, type StartedCore } from '@/boot/start-core';
import type { PermissionName, PermissionStatus } from '@/device/permissions/permissions.types';
import type { RawFix } from '@/device/sensors/location.types';
import type { Acceleration } from '@/device/sensors/motion.types';
import type { Heat } from '@/device/system/system.types';
import type { Settings } from '@/features/preferences/settings';
import { type Alarm, createNotices, type Message } from '@/utils/notices';
import { createEmitter, createObservable, type Emitter, type Writable } from '@/utils/observable';

import { createManualClock, type ManualClock } from './manual-clock';
import { nodeMigrations, nodeSqlDriver } from './node-database';
import { createVirtualCamera, type VirtualCamera } from './virtual-camera';
import { createVirtualDisk, type VirtualDisk } from './virtual-disk';

export type RigOptions = {
  settings?: Partial<Settings>;
  clock?: ManualClock;
  disk?: VirtualDisk;
  /** Swaps or wraps devices before the start. */
  devices?(devices: Devices): Partial<Devices>;
};

/** The app's own services, and the handles that move the world around them. */
export type Rig = StartedCore & {
  clock: ManualClock;
  disk: VirtualDisk;
  camera: VirtualCamera;
  fixes: Emitter<RawFix>;
  accelerations: Emitter<Acceleration>;
  foreground: Writable<boolean>;
  inCall: Writable<boolean>;
  heat: Writable<Heat>;
  permissions: Writable<Record<PermissionName, PermissionStatus>>;
  alarms: Alarm[];
  flashes: Message[];
};

/** Runs the recorder in Node: real rules and SQLite; a manual clock; a virtual camera and disk. */
export async function startRig(options: RigOptions = {}): Promise<Rig> {
  const { clock = createManualClock(), disk = createVirtualDisk(), settings = {} } = options;
  const world: Omit<Rig, keyof StartedCore> = {
    clock,
    disk,
    camera: createVirtualCamera(clock, disk),
    fixes: createEmitter(),
    accelerations: createEmitter(),
    foreground: createObservable(true),
    inCall: createObservable(false),
    heat: createObservable<Heat>('nominal'),
    permissions: createObservable<Record<PermissionName, PermissionStatus>>({
      camera: 'granted',
      microphone: 'granted',
      location: 'granted',
    }),
    alarms: [],
    flashes: [],
  };
  const { camera, foreground, inCall, heat } = world;
  const nothing = async (): Promise<void> => {};
  const devices: Devices = {
    clock,
    camera,
    newId: randomUUID,
    files: disk,
    footage: disk,
    sql: nodeSqlDriver(),
    migrations: nodeMigrations,
    storage: { getItem: async () => JSON.stringify(settings), setItem: nothing },
    location: { watch: (_options, onFix) => world.fixes.subscribe(onFix) },
    motion: { watch: (onSample) => world.accelerations.subscribe(onSample) },
    system: {
      foreground,
      inCall,
      heat,
      unplugged: createObservable(false),
      withBackgroundTime: (work) => work(),
    },
    permissions: { status: world.permissions, request: nothing, openSettings: null },
    sound: { prepare: nothing, play: async (alarm) => void world.alarms.push(alarm) },
    display: { setAwake: nothing, setDimmed: nothing },
    region: null,
    units: 'kmh',
  };
  const notices = createNotices(clock);
  notices.flashed.subscribe((message) => message && world.flashes.push(message));
  return { ...world, ...(await startCore({ ...devices, ...options.devices?.(devices) }, notices)) };
}
