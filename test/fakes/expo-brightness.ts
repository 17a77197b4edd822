import { Platform } from 'react-native';

import { failIfTold, fakePhone } from '#test/fake-phone';

export const getBrightnessAsync = async () => fakePhone.brightness;

export async function setBrightnessAsync(level) {
  failIfTold('setBrightnessAsync');
  fakePhone[Platform.OS === 'ios' ? 'systemBrightness' : 'windowBrightness'] = level;
}

/** Does nothing on iOS, which has no override to lift. */
export async function restoreSystemBrightnessAsync() {
  failIfTold('restoreSystemBrightnessAsync');
  fakePhone.windowBrightness = null;
}
