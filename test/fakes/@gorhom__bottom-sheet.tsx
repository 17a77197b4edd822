import { ScrollView, TextInput, View } from 'react-native';

// The real sheet shows nothing until it has been measured. This one is simply open.
export default function BottomSheet({ children }) {
  return <View>{children}</View>;
}

export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
