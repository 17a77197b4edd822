import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, RAISED_SHADOW, Spacing } from '@/constants/theme';
import { useNotices } from '@/hooks/use-notices';
import type { Message } from '@/utils/notices';

import { MessageCard } from './message-card';

const SHOWN_MS = 3500;
const ERROR_SHOWN_MS = 7000;

/** Shows the latest flashed message above every screen. Touches pass through it. */
export function FlashHost({ lowered }: { lowered: boolean }): ReactElement | null {
  const { flashes } = useNotices();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => flashes.subscribe(setMessage), [flashes]);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      setMessage,
      message.tone === 'error' ? ERROR_SHOWN_MS : SHOWN_MS,
      null,
    );
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.layer, { top: lowered ? '50%' : top + Spacing.two }]}>
      <View style={styles.raised}>
        <MessageCard {...message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: Spacing.three,
    right: Spacing.three,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { width: '100%', maxWidth: 480, borderRadius: Radius.button, boxShadow: RAISED_SHADOW },
});
