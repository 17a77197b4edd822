import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';
import { AppState } from 'react-native';

import { createHolds } from '@/utils/holds';
import { createObservable, watch } from '@/utils/observable';

import type { Heat, SystemState } from './system.types';
import { type Conditions, PhoneState } from '../../../modules/phone-state';

export function createSystemState(onError: (error: unknown) => void): SystemState {
  const foreground = createObservable(AppState.currentState === 'active');
  const inCall = createObservable(false);
  const heat = createObservable<Heat>('nominal');
  const unplugged = createObservable(false);
  const backgroundWork = createHolds();

  function setConditions(now: Conditions): void {
    inCall.set(now.inCall);
    heat.set(now.heat);
  }

  // FULL and NOT_CHARGING both mean that the cable is in.
  const setPower = (state: BatteryState): void => unplugged.set(state === BatteryState.UNPLUGGED);

  AppState.addEventListener('change', (state) => foreground.set(state === 'active'));
  PhoneState.addListener('conditions', setConditions);
  addBatteryStateListener(({ batteryState }) => setPower(batteryState));

  // A suspended app hears of no change.
  watch(foreground, (inFront) => {
    if (!inFront) return;
    PhoneState.readConditions().then(setConditions).catch(onError);
    getBatteryStateAsync().then(setPower).catch(onError);
  });

  backgroundWork.held.subscribe((held) => {
    if (!held) PhoneState.endBackgroundTime?.();
  });

  return {
    foreground,
    inCall,
    heat,
    unplugged,
    async withBackgroundTime(work) {
      const release = backgroundWork.take();
      try {
        // Asked for every time, since an earlier grant may have run out.
        PhoneState.beginBackgroundTime?.();
        return await work();
      } finally {
        release();
      }
    },
  };
}
