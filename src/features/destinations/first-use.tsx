import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useRegions } from '@/features/regions/use-regions';
import { OFFLINE_MESSAGE } from '@/features/routing/routing-error';

import { Hint } from './hint';
import { NAVIGATION_SETTINGS } from './routing-trouble';

/** With neither a region nor a server, there is nothing to search yet. */
export function FirstUse({ onLeave }: { onLeave(): void }): ReactElement {
  const canAddRegion = useRegions().engine !== null;
  const open = (href: Href) => (): void => {
    onLeave();
    router.navigate(href);
  };
  return (
    <Hint
      icon="map"
      title="Set up navigation first"
      text={
        canAddRegion
          ? 'Add a region to find places and routes with no signal, or name your own server in Settings.'
          : 'Places and routes come from your own server. Name it in Settings.'
      }>
      <View style={styles.buttons}>
        {canAddRegion && <Button compact label="Add a region" onPress={open('/regions')} />}
        <Button
          compact
          look={canAddRegion ? 'secondary' : 'primary'}
          label="Open Settings"
          onPress={open(NAVIGATION_SETTINGS)}
        />
      </View>
      <ThemedText type="footnote" themeColor="textSecondary" style={styles.note}>
        {OFFLINE_MESSAGE}
      </ThemedText>
    </Hint>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: Spacing.two,
    paddingVertical: Spacing.two,
  },
  note: { textAlign: 'center' },
});
