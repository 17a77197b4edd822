import type { Database } from '@/db/database';
import type { Camera } from '@/device/camera/camera.types';
import type { MediaFiles } from '@/device/files/files.types';
import type { Permissions } from '@/device/permissions/permissions.types';
import type { Sound } from '@/device/sound/sound.types';
import type { SystemState } from '@/device/system/system.types';
import type { Clock } from '@/utils/clock';
import type { Notices } from '@/utils/notices';
import type { Cancel } from '@/utils/observable';

import type { SettingsStore } from './preferences/settings';
import type { ClipLibrary } from './storage/library.types';
import type { Telemetry } from './telemetry/telemetry.types';

/** What the features share. Each takes only the members that it needs. */
export type Core = {
  clock: Clock;
  newId(): string;
  notices: Notices;
  settings: SettingsStore;
  database: Database;
  files: MediaFiles;
  library: ClipLibrary;
  telemetry: Telemetry;
  camera: Camera;
  system: SystemState;
  permissions: Permissions;
  sound: Sound;
  /** The screen stays awake while any hold is kept. */
  holdAwake(): Cancel;
  setDimmed(dimmed: boolean): Promise<void>;
  /** The phone's country as ISO 3166-1 alpha-2, where it is known. */
  region: string | null;
};
