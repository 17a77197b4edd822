import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Decoration: the row around it carries the state. */
export function CheckMark({ checked }: { checked: boolean | 'mixed' }): ReactElement {
  const { accentFill, textSecondary } = useTheme();
  const look = checked
    ? { backgroundColor: accentFill, borderColor: accentFill }
    : { borderColor: textSecondary };
  return (
    <View style={[styles.ring, look]}>
      {checked && (
        <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={14} themeColor="onFill" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
  },
});
