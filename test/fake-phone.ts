import { AppState, Linking, Platform } from 'react-native';

import { createEmitter } from '@/utils/observable';

import { beforeEachTest } from './reset';

const failures = new Map();
const uptime = { baseSec: 86_400, lastSec: 0 };

/**
 * The operating system around the app. This file stands in for AppState and the local PhoneState
 * module, and holds what the fakes of the small Expo libraries read and write.
 */
export const fakePhone = {
  /** Home or the lock button. iOS passes through `inactive`. */
  leave() {
    fakePhone.cover();
    setAppState('background');
  },
  /** Control Centre on iOS, a permission dialog on Android. */
  cover: () => setAppState(Platform.OS === 'ios' ? 'inactive' : 'background'),
  comeBack: () => setAppState('active'),
  /** The uptime and the wall clock go on; the app's timers and `performance.now` do not. */
  sleep(sec) {
    uptime.baseSec += sec;
    jest.setSystemTime(Date.now() + sec * 1000);
  },
  setCall: (inCall) => setConditions({ inCall }),
  /** 'nominal', 'fair', 'serious' or 'critical'. */
  setHeat: (heat) => setConditions({ heat }),
  /** 'UNKNOWN', 'UNPLUGGED', 'CHARGING', 'FULL' or 'NOT_CHARGING'. */
  setBattery(battery) {
    fakePhone.battery = battery;
    if (!isSuspended()) fakePhone.events.battery.emit(battery);
  },
  /** iOS takes the background time back. */
  expireBackgroundTime() {
    fakePhone.hasBackgroundTime = false;
  },
  /** The next call of the library function of that name throws. */
  failNext: (call, error) => void failures.set(call, error),
  /** What the driver sees: Android's window override, or else the system's level. */
  get brightness() {
    return fakePhone.windowBrightness ?? fakePhone.systemBrightness;
  },
  get awake() {
    return fakePhone.awakeTags.size > 0;
  },
};

beforeEachTest(() => {
  failures.clear();
  AppState.currentState = 'active';
  Object.assign(fakePhone, {
    events: {
      appState: createEmitter(),
      conditions: createEmitter(),
      battery: createEmitter(),
      quickAction: createEmitter(),
    },
    conditions: { inCall: false, heat: 'nominal' },
    battery: 'CHARGING',
    region: 'DE',
    systemBrightness: 0.7,
    windowBrightness: null,
    awakeTags: new Set(),
    /** The alarms that were heard, by name. */
    sounds: [],
    haptics: [],
    /** Every mode that was set, in order. */
    audioModes: [],
    speakerphone: false,
    hasBackgroundTime: false,
    excludedFromBackup: [],
    settingsOpened: 0,
    quickActions: [],
    /** The id of the quick action that opens the app; set it before the app starts. */
    launchShortcut: null,
  });
});

/** An Expo or React Native subscription to one of `fakePhone.events`. */
export const listenTo = (event, listener) => ({
  remove: fakePhone.events[event].subscribe(listener),
});

export function failIfTold(call) {
  const error = failures.get(call);
  if (failures.delete(call)) throw error;
}

const isSuspended = () =>
  Platform.OS === 'ios' && AppState.currentState === 'background' && !fakePhone.hasBackgroundTime;

function setAppState(state) {
  if (state === AppState.currentState) return;
  AppState.currentState = state;
  fakePhone.events.appState.emit(state);
}

function setConditions(change) {
  fakePhone.conditions = { ...fakePhone.conditions, ...change };
  if (!isSuspended()) fakePhone.events.conditions.emit(fakePhone.conditions);
}

AppState.addEventListener = (type, listener) =>
  type === 'change' ? listenTo('appState', listener) : { remove() {} };

Linking.openSettings = async () => void fakePhone.settingsOpened++;
Linking.openURL = jest.fn(async () => true);

globalThis.expo.modules.PhoneState = {
  addListener: listenTo,
  readConditions: async () => fakePhone.conditions,
  uptimeSec() {
    // The fake timers count from zero again at a relaunch, and a phone's uptime goes on.
    const nowSec = performance.now() / 1000;
    if (nowSec < uptime.lastSec) uptime.baseSec += uptime.lastSec;
    uptime.lastSec = nowSec;
    return uptime.baseSec + nowSec;
  },
  async takeShortcut() {
    const id = fakePhone.launchShortcut;
    fakePhone.launchShortcut = null;
    return id;
  },
  ...(Platform.OS === 'ios' && {
    beginBackgroundTime: () => void (fakePhone.hasBackgroundTime = true),
    endBackgroundTime: () => void (fakePhone.hasBackgroundTime = false),
    excludeFromBackup: async (uri) => void fakePhone.excludedFromBackup.push(uri),
  }),
};
