import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/button';
import { MessageCard } from '@/components/message-card';
import { ThemedText } from '@/components/themed-text';
import { Radius, Spacing, Target, TextStyles } from '@/constants/theme';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { testConnection } from '@/features/routing/connection-test';
import { createHttpRouting } from '@/features/routing/http-routing';
import { readServerAddress } from '@/features/routing/server-address';
import { type Servers, serversOf } from '@/features/routing/servers';
import { useCore } from '@/features/use-core';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

type Address = {
  text: string;
  problem: string | null;
  type(text: string): void;
  /** Stores the address in its clean form, or shows what is wrong with it. */
  commit(): boolean;
};

function useAddress(name: keyof Servers, onEdit: () => void): Address {
  const stored = useSettings()[name];
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const [shownProblem, setProblem] = useState<string | null>(null);
  return {
    text: typed ?? stored,
    problem: shownProblem,
    type(text) {
      setTyped(text);
      setProblem(null);
      onEdit();
    },
    commit() {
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

type FieldProps = { label: string; placeholder: string; address: Address };

function AddressField({ label, placeholder, address }: FieldProps): ReactElement {
  const theme = useTheme();
  useAnnouncement(address.problem);
  return (
    <View style={styles.group}>
      <ThemedText type="subheadline">{label}</ThemedText>
      <TextInput
        disableFullscreenUI
        aria-label={label}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        placeholder={placeholder}
        placeholderTextColor={theme.textSecondary}
        value={address.text}
        onChangeText={address.type}
        onBlur={address.commit}
        style={[
          styles.field,
          {
            color: theme.text,
            backgroundColor: theme.background,
            borderColor: address.problem ? theme.accent : theme.border,
          },
        ]}
      />
      {address.problem && (
        <ThemedText role="alert" type="footnote" themeColor="accentText">
          {address.problem}
        </ThemedText>
      )}
    </View>
  );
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
        Directions come from a server that you run. Your position goes to it alone, and only when
        you search or need a route.
      </ThemedText>
      <AddressField
        label="Routing server"
        placeholder={builtIn || 'Such as 192.168.1.20:8002'}
        address={routing}
      />
      <AddressField
        label="Search server (optional)"
        placeholder="Same as routing"
        address={search}
      />
      <Button
        compact
        look="secondary"
        label={test.isPending ? 'Testing…' : 'Test connection'}
        disabled={test.isPending}
        onPress={() => [routing.commit(), search.commit()].every(Boolean) && test.mutate()}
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
  field: {
    minHeight: Target.min,
    paddingHorizontal: Spacing.three,
    borderRadius: Radius.control,
    borderWidth: 1,
    fontSize: TextStyles.body.fontSize,
  },
});
