import { useNavigation } from 'expo-router';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Spacing } from '@/constants/theme';
import type { ClipActions } from '@/features/playback/use-clip-actions';
import { useTheme } from '@/hooks/use-theme';

type Props = { ids: string[]; actions: ClipActions };

/** What can be done with the selected clips. It takes the tab bar's place. */
export function SelectionBar({ ids, actions }: Props): ReactElement {
  const { border } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  const shared = { compact: true, disabled: !ids.length, style: styles.action };
  return (
    <View style={[styles.bar, { borderColor: border, marginBottom: bottom }]}>
      <Button
        {...shared}
        look="secondary"
        label="Protect"
        onPress={() => actions.protectAll(ids)}
      />
      <Button
        {...shared}
        look="secondary"
        label="Unprotect"
        onPress={() => actions.unprotectAll(ids)}
      />
      <Button
        {...shared}
        look="destructive"
        label="Delete"
        onPress={() => actions.removeAll(ids)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Spacing.two,
    paddingHorizontal: Spacing.three,
    paddingVertical: Spacing.one,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  action: { flexGrow: 1, paddingHorizontal: Spacing.two },
});
