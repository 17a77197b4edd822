import { useImperativeHandle } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

// The real sheet needs layout measurements. The package's own mock never calls `onClose`.
export default function BottomSheet({ ref, children, onClose }) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return <View>{children}</View>;
}

export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
