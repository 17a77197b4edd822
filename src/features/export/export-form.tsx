import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceBar } from '@/components/choice-bar';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Spacing } from '@/constants/theme';
import type { Clip } from '@/db/schema';
import { useRecordingService } from '@/features/recording/use-recording-service';
import { clipName } from '@/features/timeline/clip-time';
import { positionAt, type Span, spanOf, type Trip } from '@/features/timeline/trip';
import { useLandscape } from '@/hooks/use-landscape';
import { useObservable } from '@/hooks/use-observable';
import { bytesText } from '@/utils/format';

import { ExportChoice } from './export-choice';
import {
  clipsIn,
  cutShortText,
  filmedPartOf,
  type Focus,
  gapsIn,
  lengthOf,
  spanAround,
  timeText,
} from './export-span';
import { SpanPicker } from './span-picker';
import { useQueuedExports } from './use-queued-exports';
import { smallBytes } from './video-size';

const SCOPES = [
  { value: 'incident', label: 'Incident' },
  { value: 'clip', label: 'This clip' },
] as const;

const AROUND = {
  impact: 'Around the impact at',
  protect: 'Around your press of Protect at',
  playhead: 'Around',
};

/** What was on screen when Export was pressed. The playhead is on the trip's timeline. */
export type ExportOrigin = { trip: Trip; clip: Clip; playheadSec: number; focus: Focus };

export type ExportChoices = { scope: 'incident' | 'clip'; span: Span };

/** They outlive the form, so that a second try begins where the first did. */
export function useExportChoices({
  focus,
}: ExportOrigin): [ExportChoices, (change: Partial<ExportChoices>) => void] {
  const [choices, setChoices] = useState<ExportChoices>({
    scope: focus.kind === 'playhead' ? 'clip' : 'incident',
    span: spanAround(focus.tripSec),
  });
  return [choices, (change) => setChoices((old) => ({ ...old, ...change }))];
}

type Props = ExportOrigin & {
  choices: ExportChoices;
  onChange(change: Partial<ExportChoices>): void;
  onSaveFrame(): void;
};

function Note({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="warning" size={16} themeColor="warningText" />
      <ThemedText type="footnote" style={styles.fill}>
        {text}
      </ThemedText>
    </View>
  );
}

/** Which stretch to export, and as what. */
export function ExportForm({
  trip,
  clip,
  playheadSec,
  focus,
  choices,
  onChange,
  onSaveFrame,
}: Props): ReactElement {
  const queue = useQueuedExports();
  const isRecording = useObservable(useRecordingService().busy);
  // A mounted phone lies sideways, and Share incident must be in sight there too.
  const landscape = useLandscape();
  const column = [styles.stack, landscape && styles.fill];
  const { scope } = choices;
  const span = scope === 'incident' ? choices.span : null;
  const covered = span ?? spanOf(clip);
  const filmed = filmedPartOf(trip, covered);
  const order = { trip, clip, span, quality: 'full' } as const;
  const notes = span
    ? gapsIn(trip, span)
    : [cutShortText(trip, clip, focus)].filter((note) => note !== null);
  // A package of one clip is about a moment of that clip.
  const isOutside = focus.tripSec < covered.fromSec || focus.tripSec > covered.toSec;
  const about: Focus = isOutside
    ? { kind: 'playhead', tripSec: Math.min(playheadSec, covered.toSec) }
    : focus;

  return (
    <View style={[styles.stack, landscape && styles.columns]}>
      <View style={column}>
        <ChoiceBar
          label="What to export"
          choices={SCOPES}
          value={scope}
          onChange={(value) => onChange({ scope: value })}
        />
        <ThemedText type="subheadline" themeColor="textSecondary">
          {span ? `${AROUND[focus.kind]} ${timeText(trip, focus.tripSec)}` : clipName(clip)}
        </ThemedText>
        {span && (
          <SpanPicker
            trip={trip}
            momentSec={focus.tripSec}
            span={span}
            onChange={(next) => onChange({ span: next })}
          />
        )}
        {notes.map((note) => (
          <Note key={note} text={note} />
        ))}
      </View>
      <View style={column}>
        <Button
          label={span ? 'Share incident' : 'Share with a report'}
          icon="export"
          disabled={!filmed}
          onPress={() => void queue.start({ ...order, kind: 'package', focus: about })}
        />
        <ThemedText type="footnote" themeColor="textSecondary" style={styles.privacy}>
          {filmed
            ? `One file with the videos, a report, the GPS track and any sound. It holds nothing from outside this stretch, except that the originals are whole: ${originalsText(trip, covered, isRecording)}.`
            : 'Nothing was filmed in this stretch.'}
        </ThemedText>
        <ExportChoice
          icon="film"
          title="Plain"
          text={span ? 'One video, nothing added' : 'The file as it was recorded'}
          disabled={!filmed}
          onPress={() => void queue.start({ ...order, kind: 'plain' })}
        />
        <ExportChoice
          icon="speeding"
          title="With overlay"
          text="Adds time, speed and place"
          disabled={!filmed}
          onPress={() => void queue.start({ ...order, kind: 'overlay' })}
        />
        <ExportChoice
          icon="post"
          title="Small enough to send"
          text={`With overlay, up to ${bytesText(smallBytes(filmed ? lengthOf(filmed) : 0))}`}
          disabled={!filmed}
          onPress={() => void queue.start({ ...order, kind: 'overlay', quality: 'small' })}
        />
        <ExportChoice
          icon="snapshot"
          title="Save this frame"
          text={`The picture at ${timeText(trip, playheadSec)}`}
          disabled={positionAt(trip, playheadSec).unfilmed !== null}
          onPress={onSaveFrame}
        />
      </View>
    </View>
  );
}

/** A package is made once the recording has stopped, of the clips that there are by then. */
function originalsText(trip: Trip, span: Span, isRecording: boolean): string {
  const clips = clipsIn(trip, span);
  const last = clips[clips.length - 1];
  const { toSec } = spanOf(last);
  const mayGrow = isRecording && last === trip.clips.at(-1) && span.toSec > toSec;
  const more = mayGrow ? ', and any clip of the stretch that is not saved yet' : '';
  return `${timeText(trip, clips[0].tripSec)} to ${timeText(trip, toSec)}${more}`;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: Spacing.two },
  columns: { flexDirection: 'row', gap: Spacing.three },
  note: { flexDirection: 'row', gap: Spacing.two },
  privacy: { paddingBottom: Spacing.two },
});
