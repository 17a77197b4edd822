import { fakePhone, listenTo } from '#test/fake-phone';

export const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

export const getBatteryStateAsync = async () => BatteryState[fakePhone.battery];

export const addBatteryStateListener = (listener) =>
  listenTo('battery', (name) => listener({ batteryState: BatteryState[name] }));
