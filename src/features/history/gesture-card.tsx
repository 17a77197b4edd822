import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { onSpaceKey } from '@/components/space-key';
import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SWIPE_START_PX = 12;
const SWIPE_DELETE_PX = 72;

type Props = {
  id: string;
  label: string;
  /** Names the long press for a screen reader. */
  holdLabel: string;
  /** Makes it a check box, which takes no other gesture. */
  checked?: boolean;
  onPress(): void;
  onHold(): void;
  /** A swipe to the left asks for this; the card then slides back. */
  onDelete(): void;
  children: ReactNode;
};

export function GestureCard(props: Props): ReactElement {
  const { id, label, holdLabel, checked, onPress, onHold, onDelete, children } = props;
  const theme = useTheme();
  const offset = useSharedValue(0);
  // A browser also sends a click after a swipe or a long press.
  const gestured = useSharedValue(false);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const isCheckBox = checked !== undefined;

  const swipe = Gesture.Pan()
    .enabled(!isCheckBox)
    .runOnJS(true)
    .withTestId(`swipe ${id}`)
    .activeOffsetX(-SWIPE_START_PX)
    .failOffsetY([-SWIPE_START_PX, SWIPE_START_PX])
    .onBegin(() => gestured.set(false))
    .onStart(() => gestured.set(true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      offset.set(withTiming(0));
      if (completed && translationX <= -SWIPE_DELETE_PX) onDelete();
    });
  const hold = Gesture.LongPress()
    .enabled(!isCheckBox)
    .runOnJS(true)
    .withTestId(`hold ${id}`)
    .onStart(() => {
      gestured.set(true);
      onHold();
    });

  /** Else a touch browser clicks whatever lies under the finger by now, such as a dialog's button. */
  function onTouchEnd(event: GestureResponderEvent): void {
    if (Platform.OS !== 'web' || !gestured.get()) return;
    event.preventDefault();
    gestured.set(false);
  }

  const asButton = {
    role: 'button' as const,
    accessibilityActions: [
      { name: 'protection', label: holdLabel },
      { name: 'delete', label: 'Delete' },
    ],
  };
  const asCheckBox = { role: 'checkbox' as const, 'aria-checked': checked, ...onSpaceKey(onPress) };

  return (
    <GestureDetector gesture={Gesture.Race(swipe, hold)} touchAction="pan-y">
      <View collapsable={false} onTouchEnd={onTouchEnd} style={styles.slot}>
        <View style={[styles.under, { backgroundColor: theme.accentFill }]}>
          <Icon name="delete" themeColor="onFill" />
        </View>
        <Animated.View style={slid}>
          <Pressable
            {...(isCheckBox ? asCheckBox : asButton)}
            aria-label={label}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? onDelete() : onHold()
            }
            onPress={() =>
              Platform.OS === 'web' && !isCheckBox && gestured.get()
                ? gestured.set(false)
                : onPress()
            }
            style={({ pressed }) => [
              styles.card,
              {
                backgroundColor:
                  pressed || checked ? theme.backgroundSelected : theme.backgroundElement,
              },
            ]}>
            {children}
          </Pressable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { marginBottom: Spacing.two },
  under: {
    position: 'absolute',
    // Keeps its colour from fringing the card's corners.
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: Spacing.four,
    borderRadius: Radius.card,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.two + Spacing.one,
    padding: Spacing.two,
    borderRadius: Radius.card,
  },
});
