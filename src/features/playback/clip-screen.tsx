import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Stack, useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { ThemedText } from '@/components/themed-text';
import { OVERLAY_FONT_SCALE } from '@/constants/theme';
import { readClipDetail } from '@/db/clip-detail';
import type { Clip } from '@/db/schema';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';
import { placeInTrip, type TripPlace } from '@/features/timeline/trip';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';
import { messageOf } from '@/utils/errors';

import { ActionRow } from './action-row';
import { ClipPlayer, type Viewing } from './clip-player';
import { type ClipActions, useClipActions } from './use-clip-actions';

/** From iOS 26 a swipe anywhere goes back, which would take the scrubber's drag. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ClipScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const navigation = useNavigation();
  const { database, notices } = useCore();
  const [viewing, setViewing] = useState<Viewing>({ rate: 1, enlarged: false });
  const [autoplayId, setAutoplayId] = useState<string | null>(null);
  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    ...STORED_QUERY,
    queryKey: ['clips', 'detail', id],
    queryFn: () => readClipDetail(database, id),
    placeholderData: keepPreviousData,
  });

  const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/history'));
  // The driver may have left already while the files were being removed.
  const [actions, question] = useClipActions(() => {
    if (navigation.isFocused()) leave();
  });
  const place = detail?.clip.state === 'saved' ? placeInTrip(detail.trip, detail.clip.id) : null;

  function show(clipId: string, autoplay = false): void {
    setAutoplayId(autoplay ? clipId : null);
    router.setParams({ id: clipId });
  }

  function playOn(): void {
    const next = place?.next;
    if (next?.clip.state !== 'saved') return;
    if (next.isBreak) notices.flash(next.text, 'warning');
    show(next.clip.id, true);
  }

  function body(): ReactElement {
    if (error) {
      return (
        <EmptyState icon="error" title="The clip was not loaded" hint={messageOf(error)}>
          <Button label="Try again" onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (detail === undefined) return <ActivityIndicator aria-label="Loading" style={styles.fill} />;
    if (detail === null) {
      return (
        <EmptyState icon="film" title="This clip is gone" hint="It was deleted or recycled.">
          <Button label="Back to History" onPress={() => router.dismissTo('/history')} />
        </EmptyState>
      );
    }
    if (!place) return <Unplayable clip={detail.clip} actions={actions} onShow={show} />;
    return (
      <ClipPlayer
        key={detail.clip.id}
        detail={detail}
        place={place}
        actions={actions}
        autoplay={autoplayId === detail.clip.id}
        viewing={viewing}
        onViewing={setViewing}
        onFinished={playOn}
      />
    );
  }

  return (
    <Page
      wide
      title={detail ? clockAt(detail.clip).format(DAY_FORMAT) : 'Clip'}
      onBack={leave}
      accessory={place && place.count > 1 && <TripStepper place={place} onShow={show} />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {body()}
      {question}
    </Page>
  );
}

type OnShow = (clipId: string) => void;

function TripStepper({ place, onShow }: { place: TripPlace; onShow: OnShow }): ReactElement {
  const { number, count, previous, next } = place;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="previous"
        label="Previous clip"
        size={18}
        disabled={!previous}
        onPress={() => previous && onShow(previous.clip.id)}
      />
      <ThemedText
        type="footnote"
        themeColor="textSecondary"
        tabular
        maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
        {`${number} of ${count}`}
      </ThemedText>
      <IconButton
        icon="next"
        label="Next clip"
        size={18}
        disabled={!next}
        onPress={() => next && onShow(next.clip.id)}
      />
    </View>
  );
}

type UnplayableProps = { clip: Clip; actions: ClipActions; onShow: OnShow };

function Unplayable({ clip, actions, onShow }: UnplayableProps): ReactElement {
  const { recoveredAs } = clip;
  if (clip.state !== 'corrupt') {
    return (
      <EmptyState
        icon="record"
        title={`This clip is being ${clip.state === 'recording' ? 'recorded' : 'saved'}`}
        hint="It plays once it is saved.">
        <ActionRow clip={clip} actions={actions} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="warning"
      title="This clip is corrupt"
      hint={
        recoveredAs
          ? 'Its recording was cut short. The footage was moved to a recovered clip, so this entry can be deleted.'
          : 'Its recording was cut short and the video does not play. It can only be deleted.'
      }>
      {recoveredAs && (
        <Button label="Open the recovered clip" onPress={() => onShow(recoveredAs)} />
      )}
      <ActionRow clip={clip} actions={actions} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
