import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { Colors, type Theme } from '@/constants/theme';

/** Record sets this to `dark`; everywhere else the system decides. */
export const FixedScheme = createContext<'dark' | null>(null);

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme();
  return use(FixedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export function useTheme(): Theme {
  return Colors[useScheme()];
}
