import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target } from '@/constants/theme';
import type { Place } from '@/features/routing/routing.types';
import { useTheme } from '@/hooks/use-theme';

import { iconOf } from './place-icons';

type Props = {
  place: Place;
  /** As the crow flies, where the position is known. */
  distance: string | null;
  routing: boolean;
  onPress(): void;
  /** Given for a recent destination. */
  onForget?(): void;
};

export function PlaceRow({ place, distance, routing, onPress, onForget }: Props): ReactElement {
  const theme = useTheme();
  const facts = [distance, place.address].filter(Boolean).join(' · ');
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: theme.backgroundElement,
          borderColor: routing ? theme.accent : theme.backgroundElement,
        },
      ]}>
      <Pressable
        role="button"
        aria-label={[place.name, place.address, distance].filter(Boolean).join(', ')}
        aria-busy={routing}
        onPress={onPress}
        style={({ pressed }) => [
          styles.place,
          pressed && { backgroundColor: theme.backgroundSelected },
        ]}>
        <View style={styles.mark}>
          {routing ? (
            <ActivityIndicator aria-label="Finding a route" color={theme.accent} />
          ) : (
            <Icon
              name={onForget ? 'recent' : iconOf(place)}
              size={22}
              themeColor={onForget ? 'textSecondary' : 'accent'}
            />
          )}
        </View>
        <View style={styles.words}>
          <ThemedText type="headline" numberOfLines={2}>
            {place.name}
          </ThemedText>
          {facts !== '' && (
            <ThemedText type="subheadline" themeColor="textSecondary" numberOfLines={2}>
              {facts}
            </ThemedText>
          )}
        </View>
      </Pressable>
      {onForget && (
        <IconButton
          icon="close"
          label={`Remove ${place.name} from recent destinations`}
          size={18}
          themeColor="textSecondary"
          onPress={onForget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: Radius.button,
    borderWidth: 2,
    overflow: 'hidden',
  },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Target.driving,
    paddingVertical: Spacing.two,
    paddingRight: Spacing.two,
  },
  mark: { width: Target.min + Spacing.one, alignItems: 'center' },
  words: { flex: 1 },
});
