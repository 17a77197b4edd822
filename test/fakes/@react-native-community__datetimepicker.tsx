import { Platform, View } from 'react-native';

import { beforeEachTest } from '#test/reset';

export const fakePicker = {
  /** The options of the Android dialog that is open. */
  dialog: null,
  /**
   * Answers as a picker does: with the instant at which its zone shows that wall time. Its zone is
   * the phone's, here five hours west, unless it was given one.
   */
  choose({ onValueChange, timeZoneName }, wall) {
    const date = new Date(`${wall}${timeZoneName === 'UTC' ? 'Z' : '-05:00'}`);
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  },
};

beforeEachTest(() => void (fakePicker.dialog = null));

export const DateTimePickerAndroid = {
  open(options) {
    if (Platform.OS !== 'android') throw new Error('DateTimePickerAndroid is not supported');
    fakePicker.dialog = options;
  },
};

export default function DateTimePicker(props) {
  if (Platform.OS !== 'ios') throw new Error('On Android this opens its dialog at each render');
  return <View {...props} />;
}
