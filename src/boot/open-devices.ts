import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { bundledMigrations, openSqlFiles } from '@/db/connection';
import { openDatabaseFile } from '@/db/database-file';
import { createCamera } from '@/device/camera/camera';
import { createDisplay } from '@/device/display/display';
import { openMediaFiles } from '@/device/files/files';
import { createFootageReader } from '@/device/footage/footage';
import { loadPermissions } from '@/device/permissions/permissions';
import { createLocationSource } from '@/device/sensors/location';
import { createMotionSource } from '@/device/sensors/motion';
import { createSound } from '@/device/sound/sound';
import { deviceClock } from '@/device/system/clock';
import { readRegion } from '@/device/system/region';
import { createSystemState } from '@/device/system/system';
import { failureMessage, type Notices } from '@/utils/notices';

import type { Devices } from './devices';

export async function openDevices(notices: Notices): Promise<Devices> {
  // No screen is up yet to show a passing message, so these stand on Record.
  const warn = (what: string) => (error: unknown) =>
    notices.post({ id: what, ...failureMessage(what, error, 'warning') });
  const onBackupError = warn('Your trips may be included in cloud backups');

  const system = createSystemState(warn('Calls, heat or power cannot be followed'));
  const sound = createSound();
  const [sqlFiles, files, permissions] = await Promise.all([
    openSqlFiles(onBackupError),
    openMediaFiles(onBackupError),
    loadPermissions(system.foreground, warn('Permissions could not be read')),
    // Until a mode is set, iOS stops the driver's music for any sound, and is mute when locked.
    sound.prepare({ microphone: false }).catch(warn('Sound could not be set up')),
  ]);
  const onError = warn('Storage could not be looked after');
  const sql = await openDatabaseFile({ sqlFiles, files, clock: deviceClock, onError });
  return {
    ...readRegion(),
    sql,
    files,
    system,
    permissions,
    clock: deviceClock,
    newId: randomUUID,
    migrations: bundledMigrations,
    storage: AsyncStorage,
    camera: createCamera(files),
    footage: createFootageReader(files),
    location: createLocationSource(deviceClock),
    motion: createMotionSource(deviceClock),
    display: createDisplay(),
    sound,
  };
}
