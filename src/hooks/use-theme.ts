import { createContext, use } from 'react';
import { Appearance } from 'react-native';

import { Colors, type Theme } from '@/constants/theme';
import { createObservable } from '@/utils/observable';

import { useObservable } from './use-observable';

// One listener for all views: with one each, those that mount during a change can disagree.
const systemScheme = createObservable(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => systemScheme.set(colorScheme));

/** Record sets this to `dark`; everywhere else the system decides. */
export const FixedScheme = createContext<'dark' | null>(null);

export function useScheme(): 'light' | 'dark' {
  const system = useObservable(systemScheme);
  return use(FixedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export function useTheme(): Theme {
  return Colors[useScheme()];
}
