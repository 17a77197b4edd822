import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { Stack, useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Failure } from '@/components/failure';
import { Page } from '@/components/page';
import type { Clip } from '@/db/schema';
import { readLinkedClip } from '@/db/timeline';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';
import { loadTrip } from '@/features/timeline/trip';
import { useCore } from '@/features/use-core';
import { STORED_QUERY } from '@/features/use-stored';

import { ActionRow } from './action-row';
import { ClipPlayer } from './clip-player';
import { type ClipActions, useClipActions } from './use-clip-actions';

/** From iOS 26 a swipe anywhere goes back, which would take the scrubber's drag. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** `/clip/ID` opens a clip, and `/clip/ID?t=SECONDS` that moment of it. */
export function ClipScreen(): ReactElement {
  const { id, t } = useLocalSearchParams<{ id: string; t?: string }>();
  const router = useRouter();
  const navigation = useNavigation();
  const { database } = useCore();
  const clipQuery = useQuery({
    ...STORED_QUERY,
    queryKey: ['clips', 'linked', id],
    queryFn: () => readLinkedClip(database, id),
    placeholderData: keepPreviousData,
  });
  const clip = clipQuery.data;
  const tripQuery = useQuery({
    ...STORED_QUERY,
    queryKey: ['clips', 'trip', clip?.tripId],
    queryFn: clip ? () => loadTrip(database, clip.tripId) : skipToken,
  });
  const trip = tripQuery.data;

  const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/history'));
  // The driver may have left already while the files were being removed.
  const [actions, question] = useClipActions(() => {
    if (navigation.isFocused()) leave();
  });

  function stateWithoutPlayer(): ReactElement {
    const failed = [clipQuery, tripQuery].find(({ error }) => error);
    if (failed) {
      return (
        <Failure fill what="The clip was not loaded" error={failed.error}>
          <Button label="Try again" onPress={() => void failed.refetch()} />
        </Failure>
      );
    }
    if (clip === null) {
      return (
        <EmptyState icon="film" title="This clip is gone" hint="It was deleted or recycled.">
          <Button label="Back to History" onPress={() => router.dismissTo('/history')} />
        </EmptyState>
      );
    }
    if (clip && clip.state !== 'saved') return <Unplayable clip={clip} actions={actions} />;
    return <ActivityIndicator aria-label="Loading" style={styles.fill} />;
  }

  const linkedSec = t && !clipQuery.isPlaceholderData ? Number(t) : NaN;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {clip && trip?.clips.some((own) => own.id === clip.id) ? (
        <ClipPlayer
          key={trip.id}
          trip={trip}
          clip={clip}
          linkedSec={Number.isFinite(linkedSec) ? Math.max(0, linkedSec) : undefined}
          actions={actions}
          onClip={(clipId) => router.setParams({ id: clipId, t: undefined })}
          onBack={leave}
        />
      ) : (
        <Page wide title={clip ? clockAt(clip).format(DAY_FORMAT) : 'Clip'} onBack={leave}>
          {stateWithoutPlayer()}
        </Page>
      )}
      {question}
    </>
  );
}

function Unplayable({ clip, actions }: { clip: Clip; actions: ClipActions }): ReactElement {
  const recording = useRecordingService();
  const words =
    clip.state === 'corrupt'
      ? ({
          icon: 'warning',
          title: 'This clip is corrupt',
          hint: 'Its recording was cut short and the video does not play. It can only be deleted.',
        } as const)
      : ({
          icon: 'record',
          title: `This clip is being ${clip.state === 'recording' ? 'recorded' : 'saved'}`,
          hint: 'It plays once it is saved.',
        } as const);
  return (
    <EmptyState {...words}>
      {clip.state === 'recording' && (
        <Button label="Stop recording and watch" onPress={() => void recording.stop()} />
      )}
      <ActionRow clip={clip} actions={actions} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
