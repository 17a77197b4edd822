import { router } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, Radius, RAISED_SHADOW, Spacing } from '@/constants/theme';
import { useLandscape } from '@/hooks/use-landscape';
import { useNotices } from '@/hooks/use-notices';
import { useObservable } from '@/hooks/use-observable';
import { createHolds } from '@/utils/holds';
import { type Action, isUrgent, type Notice } from '@/utils/notices';

import { Button } from './button';
import { DetailsDialog, hasDetails } from './error-details';
import { MessageCard } from './message-card';
import { closeModals, useIsOnTop } from './modal-layer';
import { floatingNotice } from './notice-room';

/** Held while the topmost screen or modal has a place of its own for notices. */
const placed = createHolds();

/** True for the slots under a sheet: notices then float above it. */
export const NoticeSlotsCovered = createContext(false);

const showsEverywhere = (notice: Notice): boolean => isUrgent(notice) && !notice.followed;

type SlotProps = {
  urgentOnly?: boolean;
  /** Has the place while there is nothing to say. */
  otherwise?: ReactNode;
};

/** A screen's own place for notices. It shrinks rather than push a control off the screen. */
export function NoticeSlot(props: SlotProps): ReactElement | null {
  const covered = use(NoticeSlotsCovered);
  const isPlace = useIsOnTop() && !covered;
  useLayoutEffect(() => (isPlace ? placed.take() : undefined), [isPlace]);
  return covered ? null : <CurrentNotice {...props} />;
}

/** Flashes and urgent notices, above any screen or modal that has no slot. */
export function FloatingNotice(): ReactElement | null {
  const { top, left, right } = useSafeAreaInsets();
  const landscape = useLandscape();
  const floats = !useObservable(placed.held);
  const stands = useObservable(useNotices().standing).some(showsEverywhere) && floats;
  useLayoutEffect(() => (stands ? floatingNotice.standing.take() : undefined), [stands]);
  if (!floats) return null;
  return (
    <View style={[styles.layer, { top, left, right }]}>
      <View style={styles.raised}>
        <CurrentNotice
          urgentOnly
          low={landscape}
          onNoticeLayout={({ nativeEvent }) =>
            floatingNotice.heightPx.set(Spacing.two + nativeEvent.layout.height)
          }
        />
      </View>
    </View>
  );
}

type CurrentProps = SlotProps & { low?: boolean; onNoticeLayout?(event: LayoutChangeEvent): void };

/** One thing at a time: a flash, or else the first notice, from which the driver can page on. */
function CurrentNotice({ urgentOnly, otherwise, low, onNoticeLayout }: CurrentProps): ReactElement {
  const notices = useNotices();
  const onTop = useIsOnTop();
  const flashed = useObservable(notices.flashed);
  const waiting = useObservable(notices.standing).filter(
    (each) => !urgentOnly || showsEverywhere(each),
  );
  /** A new first notice ends the paging. */
  const [paged, setPaged] = useState<{ fromId: string; toId: string } | null>(null);
  /** Kept here, so that it outlasts the message that it came from. */
  const [details, setDetails] = useState<unknown>(null);

  if (paged && paged.fromId !== waiting[0]?.id) setPaged(null);
  const index = Math.max(
    0,
    waiting.findIndex(({ id }) => id === paged?.toId),
  );
  const notice: Notice | undefined = flashed ? undefined : waiting[index];
  const message = flashed ?? notice;
  const buttons = [
    notice && waiting.length > 1 && (
      <Button
        key="more"
        compact
        look="plain"
        label={`${waiting.length - 1} more`}
        onPress={() =>
          setPaged({ fromId: waiting[0].id, toId: waiting[(index + 1) % waiting.length].id })
        }
      />
    ),
    hasDetails(message?.cause) && (
      <Button
        key="details"
        compact
        look="plain"
        label="Details"
        onPress={() => setDetails(message?.cause)}
      />
    ),
    notice?.decline && <ActionButton key="decline" id={notice.id} action={notice.decline} />,
    notice?.action && (
      <ActionButton
        key="action"
        id={notice.id}
        action={notice.action}
        leading={Boolean(notice.decline)}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {!message && otherwise}
      {message && onTop && (
        <View
          // A notice is measured even if it is as high as the flash before it.
          key={notice ? 'notice' : 'flash'}
          onLayout={notice && onNoticeLayout}
          pointerEvents={notice || buttons.length > 0 ? 'auto' : 'none'}
          style={styles.slot}>
          <MessageCard
            text={message.text}
            tone={message.tone}
            low={low}
            loud={notice && isUrgent(notice)}
            onClose={notice && !notice.decline ? () => notices.withdraw(notice.id) : undefined}>
            {buttons.length > 0 && buttons}
          </MessageCard>
        </View>
      )}
      {details !== null && <DetailsDialog cause={details} onClose={() => setDetails(null)} />}
    </>
  );
}

type ActionProps = { id: string; action: Action; leading?: boolean };

function ActionButton({ id, action, leading }: ActionProps): ReactElement {
  const notices = useNotices();
  function act(): void {
    if ('run' in action) return action.run();
    notices.noteFollowed(id);
    closeModals();
    router.navigate(action.href);
  }
  return (
    <Button
      compact
      look={leading ? 'primary' : 'secondary'}
      label={action.label}
      onPress={act}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  slot: { flexShrink: 1, borderRadius: Radius.button, boxShadow: RAISED_SHADOW },
  // Padded by its share of the spare width, so that a narrow card keeps its buttons in one row.
  action: { flexGrow: 1, paddingHorizontal: Spacing.two },
  layer: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: Spacing.two,
    paddingHorizontal: Spacing.three,
    pointerEvents: 'box-none',
  },
  raised: { width: '100%', maxWidth: CONTENT_WIDTH - 2 * Spacing.three, pointerEvents: 'box-none' },
});
