import {
  Accuracy,
  ActivityType,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationOptions,
  type LocationTaskOptions,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Clock } from '@/utils/clock';
import { PlainError } from '@/utils/errors';
import type { Cancel } from '@/utils/observable';
import { createSerialQueue } from '@/utils/serial-queue';

import type { LocationSource, RawFix } from './location.types';
import { secAtEpoch } from './sensor-time';

const TASK = 'drive-location';

/** iOS's "no signal for now". Updates go on after it. */
const LOCATION_UNKNOWN_CODE = 0;

const WATCH_OPTIONS: LocationOptions = {
  // Every other accuracy adds a distance filter of 25 m or more on Android.
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // The dialog would pause the app, and so end the clip.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background permission.
  foregroundService: {
    notificationTitle: 'Drive in progress',
    notificationBody: 'Your position is used while you record or navigate.',
    killServiceOnDestroy: true,
  },
};

type Receiver = { onLocation(location: LocationObject): void; onError(error: unknown): void };

const taskReceivers = new Set<Receiver>();
const taskQueue = createSerialQueue();

/** With its Location switch off, Android starts without complaint and then delivers nothing. */
async function checkSwitch(): Promise<void> {
  if (!(await hasServicesEnabledAsync()))
    throw new PlainError('Location is switched off on this phone.');
}

function alignTask(): Promise<void> {
  return taskQueue(async () => {
    if (taskReceivers.size) await startLocationUpdatesAsync(TASK, TASK_OPTIONS);
    else if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
  });
}

defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
  // The system keeps a task alive after the app was killed in mid-drive.
  if (!taskReceivers.size) return alignTask();
  for (const receiver of taskReceivers) {
    if (!error) data.locations.forEach(receiver.onLocation);
    else if (error.code !== LOCATION_UNKNOWN_CODE) receiver.onError(error);
  }
});

function watchBackground(receiver: Receiver): Cancel {
  taskReceivers.add(receiver);
  alignTask().then(checkSwitch).catch(receiver.onError);
  return () => {
    taskReceivers.delete(receiver);
    alignTask().catch(receiver.onError);
  };
}

function watchForeground({ onLocation, onError }: Receiver): Cancel {
  let cancelled = false;
  let remove: Cancel | undefined;
  watchPositionAsync(WATCH_OPTIONS, (location) => cancelled || onLocation(location), onError)
    .then((subscription) => {
      remove = () => subscription.remove();
      return cancelled ? remove() : checkSwitch();
    })
    .catch(onError);
  return () => {
    cancelled = true;
    remove?.();
  };
}

/** Unknown is negative on iOS and 0 on Android. */
function known(value: number | null): number | null {
  return value === null || value < 0 || (value === 0 && Platform.OS === 'android') ? null : value;
}

function toFix(clock: Clock, { coords, timestamp }: LocationObject): RawFix {
  return {
    atSec: secAtEpoch(clock, timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed === 0 ? 0 : known(coords.speed),
    headingDeg: known(coords.heading),
    accuracyM: known(coords.accuracy),
  };
}

export function createLocationSource(clock: Clock): LocationSource {
  return {
    watch({ background }, onFix, onError) {
      function onLocation(location: LocationObject) {
        // A negative accuracy is how iOS says that the coordinates mean nothing.
        if ((location.coords.accuracy ?? 0) >= 0) onFix(toFix(clock, location));
      }
      return (background ? watchBackground : watchForeground)({ onLocation, onError });
    },
  };
}
