import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon-set';
import { ThemedText } from '@/components/themed-text';
import { Opacity, OVERLAY_FONT_SCALE, Spacing, Target, type ThemeColor } from '@/constants/theme';
import type { RecordingStatus } from '@/features/recording/recording.types';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';
import { FixedScheme, useTheme } from '@/hooks/use-theme';

const RECORD_ROUTE = 'index';

const TABS: Record<string, { label: string; icon: IconName }> = {
  [RECORD_ROUTE]: { label: 'Record', icon: 'record' },
  history: { label: 'History', icon: 'history' },
  settings: { label: 'Settings', icon: 'settings' },
};

const STATUS_DOTS: Partial<Record<RecordingStatus['kind'], { color: ThemeColor; hint: string }>> = {
  recording: { color: 'accent', hint: 'Recording now' },
  interrupted: { color: 'warning', hint: 'Recording is interrupted' },
};

/** Dark under the camera. A screen hides it with `tabBarStyle: { display: 'none' }`. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state;
  return (
    <FixedScheme value={routes[index].name === RECORD_ROUTE ? 'dark' : null}>
      <Bar {...props} />
    </FixedScheme>
  );
}

function Bar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const landscape = useLandscape();
  const { kind } = useObservable(useRecordingService().status);
  const asked = descriptors[state.routes[state.index].key].options.tabBarStyle as
    object | undefined;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: theme.background, borderColor: theme.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        asked,
      ]}>
      {state.routes.map(({ key, name }, index) => {
        const { label, icon } = TABS[name];
        const chosen = index === state.index;
        const color = chosen ? 'accentText' : 'textSecondary';
        const dot = name === RECORD_ROUTE ? STATUS_DOTS[kind] : undefined;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={chosen}
            accessibilityHint={dot?.hint}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [
              styles.tab,
              landscape && styles.low,
              pressed && { opacity: Opacity.pressedCard },
            ]}>
            <View>
              <Icon name={icon} size={landscape ? 20 : 24} themeColor={color} />
              {dot && (
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: theme[dot.color], borderColor: theme.background },
                  ]}
                />
              )}
            </View>
            <ThemedText
              type="caption1"
              themeColor={color}
              maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
              {label}
            </ThemedText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: Target.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.half,
  },
  low: { flexDirection: 'row', minHeight: Target.min, gap: Spacing.two },
  dot: {
    position: 'absolute',
    top: -2,
    right: -6,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});
