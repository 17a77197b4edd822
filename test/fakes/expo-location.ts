import { AppState, Platform } from 'react-native';

import { beforeEachTest } from '#test/reset';

import { runTask } from './expo-task-manager';

export const Accuracy = {
  Lowest: 1,
  Low: 2,
  Balanced: 3,
  High: 4,
  Highest: 5,
  BestForNavigation: 6,
};
export const ActivityType = { Other: 1, AutomotiveNavigation: 2 };
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

const isIos = Platform.OS === 'ios';
const inBackground = () => AppState.currentState === 'background';

export const fakeLocation = {
  /** 'unasked', 'granted', 'approximate' or 'denied'. */
  permission: 'granted',
  /** What the driver answers when asked. */
  answer: 'granted',
  /** The phone's Location switch. While it is off iOS refuses a start, and Android stays silent. */
  servicesEnabled: true,
  watchers: new Set(),
  /** The options of each running background task, by its name. */
  tasks: new Map(),

  /** Takes SI units, and null for unknown; each platform gets them in its own form. */
  emit({ lat, lon, speedMps = null, headingDeg = null, accuracyM = 5, ageSec = 0 }) {
    const unknown = isIos ? -1 : 0;
    const location = {
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: 0,
        altitudeAccuracy: unknown,
        speed: speedMps ?? unknown,
        heading: headingDeg ?? unknown,
        accuracy: accuracyM ?? unknown,
      },
      timestamp: Date.now() - ageSec * 1000,
    };
    if (!inBackground()) for (const watcher of [...this.watchers]) watcher.callback(location);
    for (const name of [...this.tasks.keys()]) runTask(name, { data: { locations: [location] } });
  },

  /** On iOS an error ends a watcher's stream for good. */
  failWatchers(reason) {
    for (const watcher of [...this.watchers]) {
      if (isIos) this.watchers.delete(watcher);
      watcher.errorHandler?.(reason);
    }
  },

  failTasks(error) {
    for (const name of [...this.tasks.keys()]) runTask(name, { error });
  },
};

beforeEachTest(() => {
  Object.assign(fakeLocation, { permission: 'granted', answer: 'granted', servicesEnabled: true });
  fakeLocation.watchers.clear();
  fakeLocation.tasks.clear();
});

const isGranted = () => ['granted', 'approximate'].includes(fakeLocation.permission);

export async function getForegroundPermissionsAsync() {
  const { permission } = fakeLocation;
  const precise = permission === 'granted';
  const refusal = permission === 'unasked' ? 'undetermined' : 'denied';
  return {
    status: isGranted() ? 'granted' : refusal,
    granted: isGranted(),
    canAskAgain: permission !== 'denied',
    expires: 'never',
    ...(isIos
      ? {
          ios: {
            scope: isGranted() ? 'whenInUse' : 'none',
            accuracy: precise ? 'full' : 'reduced',
          },
        }
      : { android: { accuracy: precise ? 'fine' : isGranted() ? 'coarse' : 'none' } }),
  };
}

export async function requestForegroundPermissionsAsync() {
  if (fakeLocation.permission === 'unasked') fakeLocation.permission = fakeLocation.answer;
  return getForegroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => fakeLocation.servicesEnabled;

function checkAccess() {
  if (!isGranted()) throw new Error('Not authorized to use location services');
  if (isIos && !fakeLocation.servicesEnabled) throw new Error('Location services are disabled');
}

export async function watchPositionAsync(options, callback, errorHandler) {
  checkAccess();
  const watcher = { options, callback, errorHandler };
  fakeLocation.watchers.add(watcher);
  return { remove: () => void fakeLocation.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(name, options) {
  checkAccess();
  if (!isIos && !options.foregroundService) {
    throw new Error('Not authorized to use background location services');
  }
  if (!isIos && inBackground()) {
    throw new Error(
      'Foreground service cannot be started when the application is in the background',
    );
  }
  fakeLocation.tasks.set(name, options);
}

export async function stopLocationUpdatesAsync(name) {
  if (!fakeLocation.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
}

export async function hasStartedLocationUpdatesAsync(name) {
  return fakeLocation.tasks.has(name);
}
