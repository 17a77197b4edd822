import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { MessageCard } from '@/components/message-card';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { testConnection } from '@/features/routing/connection-test';
import { createHttpRouting } from '@/features/routing/http-routing';
import { readServerAddress } from '@/features/routing/server-address';
import { type Servers, serversOf } from '@/features/routing/servers';
import { useCore } from '@/features/use-core';

import { AddressField } from './address-field';

/** The props of an `AddressField`. */
type Address = {
  value: string;
  problem: string | null;
  onChangeText(text: string): void;
  /** Stores the address in its clean form, or shows what is wrong with it. */
  onBlur(): boolean;
};

function useAddress(name: keyof Servers, onEdit: () => void): Address {
  const stored = useSettings()[name];
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const [shownProblem, setProblem] = useState<string | null>(null);
  return {
    value: typed ?? stored,
    problem: shownProblem,
    onChangeText(text) {
      setTyped(text);
      setProblem(null);
      onEdit();
    },
    onBlur() {
      if (typed === null) return true;
      const { url, problem } = readServerAddress(typed);
      setProblem(problem ?? null);
      if (url === undefined) return false;
      changeSettings({ [name]: url });
      setTyped(null);
      return true;
    },
  };
}

export function RoutingSettings(): ReactElement {
  const core = useCore();
  const test = useMutation({
    mutationFn: () => testConnection(createHttpRouting(core, () => serversOf(core.settings.get()))),
    networkMode: 'always',
    gcTime: 0,
  });
  const routing = useAddress('routingUrl', test.reset);
  const search = useAddress('searchUrl', test.reset);
  const builtIn = serversOf({ routingUrl: '', searchUrl: '' }).routingUrl;

  return (
    <View style={styles.form}>
      <ThemedText type="footnote" themeColor="textSecondary">
        Outside your regions, directions come from a server that you run. Your position goes to it
        alone, and only when you search or need a route.
      </ThemedText>
      <AddressField
        label="Routing server"
        placeholder={builtIn || 'Such as 192.168.1.20:8002'}
        {...routing}
      />
      <AddressField label="Search server (optional)" placeholder="Same as routing" {...search} />
      <Button
        compact
        look="secondary"
        label={test.isPending ? 'Testing…' : 'Test connection'}
        disabled={test.isPending}
        onPress={() => [routing.onBlur(), search.onBlur()].every(Boolean) && test.mutate()}
      />
      {test.data && (
        <View style={styles.group}>
          {test.data.map((verdict) => (
            <MessageCard key={verdict.text} {...verdict} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: Spacing.three },
  group: { gap: Spacing.one },
});
