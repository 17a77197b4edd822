import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ICON_SET, type IconName } from './icon-set';

type Props = { name: IconName; size?: number; themeColor?: ThemeColor };

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 20, themeColor = 'text' }: Props): ReactElement {
  const color = useTheme()[themeColor];
  const [symbol, Glyph] = ICON_SET[name];
  return (
    <View aria-hidden>
      {Platform.OS === 'ios' ? (
        <SymbolView name={symbol} size={size} tintColor={color} weight="medium" />
      ) : (
        <Glyph size={size} color={color} strokeWidth={2.25} />
      )}
    </View>
  );
}
