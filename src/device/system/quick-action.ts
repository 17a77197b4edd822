import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { type Observable, watch } from '@/utils/observable';

import { PhoneState } from '../../../modules/phone-state';

const START_RECORDING = {
  id: 'start-recording',
  title: 'Start recording',
  icon: Platform.OS === 'ios' ? 'symbol:record.circle' : 'shortcut_record',
};

/**
 * Puts "Start recording" on the home screen and calls `onChosen` for each use of it.
 *
 * The library's `initial` never clears, is lost under iOS scenes and is stale when Android makes a
 * new activity in a living process. So an action that opens the app comes from the local module.
 */
export function offerQuickAction(
  foreground: Observable<boolean>,
  onChosen: () => void,
  onError: (error: unknown) => void,
): void {
  let offered = false;

  function hear(id: string | null): void {
    if (id === START_RECORDING.id) onChosen();
  }

  addListener(({ id }) => {
    // The local module has the same action, and must not give it out later.
    PhoneState.takeShortcut().catch(onError);
    hear(id);
  });

  // Android can do neither without an activity.
  watch(foreground, (inFront) => {
    if (!inFront) return;
    PhoneState.takeShortcut().then(hear).catch(onError);
    if (!offered) setItems([START_RECORDING]).catch(onError);
    offered = true;
  });
}
