import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** Props for a switch or a radio: react-native-web presses only buttons with the space bar. */
export function onSpaceKey(press: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
