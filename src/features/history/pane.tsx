import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Fills its parent. Once shown it stays laid out, so a list keeps its place and a map its zoom. */
export function Pane({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && HIDDEN]}>
      {wasShown && children}
    </View>
  );
}

/** `display: 'none'` would lose the layout. In a browser only `visibility` also ends focus. */
const HIDDEN =
  Platform.OS === 'web'
    ? ({ visibility: 'hidden' } as ViewStyle)
    : ({ opacity: 0, pointerEvents: 'none' } satisfies ViewStyle);
