import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { MessageCard } from '@/components/message-card';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { hasFault, RoutingError } from '@/features/routing/routing-error';
import { PlainError, reasonOf } from '@/utils/errors';

export const NAVIGATION_SETTINGS = '/settings?show=navigation';

type Props = {
  error: Error;
  /** After `endsShort`, this accepts the route. */
  onRetry?(): void;
  onLeave(): void;
};

/** Why a search or a route failed, and what to do about it. */
export function RoutingTrouble({ error, onRetry, onLeave }: Props): ReactElement {
  const detail = error instanceof RoutingError ? error.detail : undefined;
  const canRetry = onRetry && !hasFault(error, 'noServer', 'noRoad', 'tooLarge');
  const blamesServer = hasFault(error, 'noServer', 'unreachable', 'badAnswer');
  const openSettings = (): void => {
    onLeave();
    router.navigate(NAVIGATION_SETTINGS);
  };
  return (
    <MessageCard
      tone="warning"
      text={reasonOf(error) ?? 'That did not work.'}
      cause={error instanceof PlainError ? error.cause : error}>
      {(canRetry || blamesServer || detail) && (
        <>
          {detail && (
            <View style={styles.detail}>
              <ThemedText type="footnote" themeColor="textSecondary">
                {detail}
              </ThemedText>
            </View>
          )}
          {blamesServer && (
            <Button
              compact
              look={canRetry ? 'secondary' : 'primary'}
              label="Open Settings"
              onPress={openSettings}
            />
          )}
          {canRetry && (
            <Button
              compact
              label={hasFault(error, 'endsShort') ? 'Go as far as possible' : 'Try again'}
              onPress={onRetry}
            />
          )}
        </>
      )}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  // In line with the card's own text.
  detail: { width: '100%', paddingLeft: Spacing.five + Spacing.half, paddingRight: Spacing.two },
});
