import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back button does `stepBack`, while there is one, before it leaves the tab. */
export function useBackButton(stepBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!stepBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [stepBack]);
}
