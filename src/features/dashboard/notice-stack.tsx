import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { MessageCard } from '@/components/message-card';
import { Spacing } from '@/constants/theme';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';

/** Most urgent first. It scrolls rather than push a control off the screen. */
export function NoticeStack(): ReactElement {
  const notices = useNotices();
  const standing = useObservable(notices.standing);

  return (
    <ScrollView style={styles.stack} contentContainerStyle={styles.content}>
      {standing.map(({ id, text, tone, action }) => (
        <MessageCard key={id} text={text} tone={tone} onClose={() => notices.withdraw(id)}>
          {action && (
            <Button
              compact
              look="secondary"
              label={action.label}
              onPress={'run' in action ? action.run : () => router.navigate(action.href)}
            />
          )}
        </MessageCard>
      ))}
      <RecycleQuestion />
    </ScrollView>
  );
}

function RecycleQuestion(): ReactElement | null {
  const { recycleAnswered, capGB } = useSettings();
  const change = useChangeSettings();
  if (recycleAnswered) return null;
  return (
    <MessageCard
      tone="info"
      text={`Recycle the oldest clips past ${capGB} GB? Protected clips always stay.`}>
      <Button
        compact
        look="secondary"
        label="Keep all"
        onPress={() => change({ recycleAnswered: true })}
      />
      <Button
        compact
        label="Recycle"
        onPress={() => change({ recycleAnswered: true, recycle: true })}
      />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0, flexShrink: 1 },
  content: { gap: Spacing.two },
});
