import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { useNoticeRoom } from '@/components/notice-room';
import { ThemedText } from '@/components/themed-text';
import { CONTENT_WIDTH, Spacing, Target } from '@/constants/theme';
import { NextTurnStrip } from '@/features/guidance/next-turn-strip';
import { useGuidance } from '@/features/guidance/use-guidance';
import { useSettings } from '@/features/preferences/use-settings';
import { useHasRegion } from '@/features/regions/use-regions';
import { hasFault } from '@/features/routing/routing-error';
import type { Place } from '@/features/routing/routing.types';
import { serversOf } from '@/features/routing/servers';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';

import { DestinationList } from './destination-list';
import { FirstUse } from './first-use';
import { KindShortcuts } from './kind-shortcuts';
import { RoutingTrouble } from './routing-trouble';
import { SearchField } from './search-field';
import { SheetBackdrop, SheetGround, SheetHandle } from './sheet-parts';
import { useChoice } from './use-choice';
import { usePlaceSearch } from './use-place-search';
import { useRoughPosition } from './use-rough-position';

const SNAP_POINTS = ['100%'];

/** Open while it is mounted. It is dark, as Record is: a white sheet would dazzle at night. */
export function DestinationSheet({ onClose }: { onClose(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  // Upright, the recording timer stays in view above the sheet.
  const abovePx = Math.max(useNoticeRoom(), landscape ? 0 : Target.min);
  const hasServer = serversOf(useSettings()).routingUrl !== '';
  const isSetUp = useHasRegion() || hasServer;
  const list = useRef<BottomSheetScrollViewMethods>(null);
  const [text, setText] = useState('');
  const here = useRoughPosition();
  const search = usePlaceSearch(isSetUp ? text : '', here);
  const choice = useChoice(onClose);
  const guiding = useObservable(useGuidance().route) !== null;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  useEffect(() => {
    if (choice.error) list.current?.scrollTo({ y: 0 });
  }, [choice.error]);

  function choose(place: Place, acceptShort?: boolean): void {
    Keyboard.dismiss();
    choice.choose(place, acceptShort);
  }

  function trouble(): { error: Error; onRetry?(): void } | null {
    const { error, place } = choice;
    if (error && place)
      return { error, onRetry: () => choose(place, hasFault(error, 'endsShort')) };
    return search.phase === 'failed' ? { error: search.error, onRetry: search.retry } : null;
  }

  const shown = trouble();
  const close = <IconButton icon="close" label="Close" size={24} onPress={onClose} />;
  const nextTurn = guiding && (
    <View style={styles.fill}>
      <NextTurnStrip />
    </View>
  );
  const column = [
    styles.column,
    { paddingLeft: insets.left + Spacing.three, paddingRight: insets.right + Spacing.three },
  ];
  return (
    <BottomSheet
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={SNAP_POINTS}
      topInset={insets.top + Spacing.two + abovePx}
      keyboardBehavior="extend"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetGround}
      handleComponent={SheetHandle}
      // As one accessible element, the sheet would hide its content from screen readers.
      accessible={false}
      accessibilityRole="none"
      onClose={onClose}>
      <View
        role="dialog"
        aria-label="Destination"
        aria-modal
        onAccessibilityEscape={onClose}
        style={styles.fill}>
        <View style={[column, styles.header]}>
          {!landscape && (
            <View style={styles.row}>
              {nextTurn || (
                <ThemedText role="heading" type="title1" numberOfLines={1} style={styles.fill}>
                  Destination
                </ThemedText>
              )}
              {close}
            </View>
          )}
          <View style={styles.row}>
            <View style={styles.fill}>
              <SearchField
                text={text}
                busy={search.phase === 'searching'}
                autoFocus={isSetUp}
                onEscape={onClose}
                onChange={(typed) => {
                  choice.drop();
                  setText(typed);
                }}
              />
            </View>
            {landscape && nextTurn}
            {landscape && close}
          </View>
          <ThemedText type="caption2" themeColor="textSecondary" style={styles.credit}>
            Places and routes © OpenStreetMap contributors
          </ThemedText>
        </View>
        <BottomSheetScrollView
          ref={list}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}>
          <View style={[column, styles.list]}>
            {!isSetUp && <FirstUse onLeave={onClose} />}
            {shown && <RoutingTrouble {...shown} onLeave={onClose} />}
            {isSetUp && search.phase === 'blank' && (
              <KindShortcuts
                onPick={(kind) => {
                  Keyboard.dismiss();
                  setText(kind);
                }}
              />
            )}
            {isSetUp && (
              <DestinationList
                search={search}
                here={here}
                routingTo={choice.pending ? choice.place : undefined}
                onChoose={choose}
              />
            )}
          </View>
        </BottomSheetScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: Spacing.one, paddingBottom: Spacing.two },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.two },
  credit: { fontWeight: '400', paddingHorizontal: Spacing.one },
  list: { gap: Spacing.two, paddingBottom: Spacing.four },
});
