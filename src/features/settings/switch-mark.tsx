import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

type Props = { value: boolean; onChange(on: boolean): void };

export function SwitchMark({ value, onChange }: Props): ReactElement {
  const theme = useTheme();
  const android = Platform.OS === 'android';
  return (
    <Switch
      value={value}
      onValueChange={onChange}
      trackColor={{ true: theme.accent, false: android ? theme.border : undefined }}
      thumbColor={android ? theme.onFill : undefined}
    />
  );
}
