import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DetailsButton } from '@/components/error-details';
import { Spacing } from '@/constants/theme';
import { RANGES, type Settings } from '@/features/preferences/settings';
import { useChangeSettings, useSettings } from '@/features/preferences/use-settings';
import { useRecordingService } from '@/features/recording/use-recording-service';
import {
  capDurationText,
  costsMore,
  outlookText,
  preview,
  unchosenText,
} from '@/features/storage/recycling-preview';
import { useCore } from '@/features/use-core';
import { useStored } from '@/features/use-stored';
import { useObservable } from '@/hooks/use-observable';
import { failureText } from '@/utils/errors';

import { SettingsGroup } from './settings-group';
import { NoteRow, SwitchRow, WarningRow } from './settings-row';
import { StepperRow } from './stepper-row';
import { smallCapWarning } from './storage-forecast';
import { StorageMeter } from './storage-meter';

const UNKNOWN_COST = 'It is not known yet which clips this would delete.';

/** A change that would cost clips, or the room to record, waits as a draft until it is applied. */
export function StorageSettings(): ReactElement {
  const applied = useSettings();
  const change = useChangeSettings();
  const { library } = useCore();
  const { data: summary, error, refetch } = useStored(['clips', 'summary'], library.summary);
  const midTrip = useObservable(useRecordingService().busy);
  const [draft, setDraft] = useState<Partial<Settings> | null>(null);
  const shown = { ...applied, ...draft };
  const current = summary && preview(summary, applied, midTrip);

  useFocusEffect(
    useCallback(() => {
      // Other apps change the free space too.
      void refetch({ cancelRefetch: false });
      return () => setDraft(null);
    }, [refetch]),
  );

  function costOf(next: Settings): string | null {
    if (!summary || !current) return next.recycle ? UNKNOWN_COST : null;
    const changed = preview(summary, next, midTrip);
    return costsMore(changed.plan, current.plan) ? outlookText(changed, next) : null;
  }

  function apply(edits: Partial<Settings>): void {
    change(edits);
    setDraft(null);
  }

  /** Both limits are in view, so whatever is changed here chooses them. */
  function edit(one: Partial<Settings>): void {
    const edits = { ...draft, ...one, unchosenLimits: [] };
    if (costOf({ ...applied, ...edits })) setDraft(edits);
    else apply(edits);
  }

  /** The buttons may be scrolled out of sight, so the changed row says so itself. */
  const detailOf = (name: keyof Settings, usual?: string): string | undefined =>
    shown[name] === applied[name] ? usual : 'Waits for Apply, below';

  const smallCap = smallCapWarning(shown);
  const standing = current && outlookText(current, applied);
  const hasUnchosen = applied.recycle && applied.unchosenLimits.length > 0;

  return (
    <SettingsGroup
      title="Storage"
      footer={
        shown.recycle
          ? 'Past either limit, the oldest unprotected clips are deleted. Protected clips are never recycled.'
          : 'Both limits apply only with auto-recycle on. Without it no clip is deleted, and recording stops when the phone is full.'
      }>
      {error ? (
        <WarningRow text={failureText('Storage could not be measured', error)}>
          <Button compact look="secondary" label="Try again" onPress={() => void refetch()} />
          <DetailsButton cause={error} />
        </WarningRow>
      ) : summary ? (
        <StorageMeter {...summary} />
      ) : (
        <NoteRow icon="storage" text="Measuring…" />
      )}
      <SwitchRow
        label="Auto-recycle"
        detail={detailOf('recycle', 'Deletes old clips to make room')}
        value={shown.recycle}
        onChange={(recycle) => edit({ recycle, recycleAnswered: true })}
      />
      <StepperRow
        label="Storage cap"
        detail={detailOf('capGB', `About ${capDurationText(shown)} of video`)}
        value={shown.capGB}
        unit="GB"
        range={RANGES.capGB}
        onChange={(capGB) => edit({ capGB })}
      />
      <StepperRow
        label="Minimum free space"
        detail={detailOf('minFreeGB')}
        value={shown.minFreeGB}
        unit="GB"
        range={RANGES.minFreeGB}
        onChange={(minFreeGB) => edit({ minFreeGB })}
      />
      {draft ? (
        <WarningRow text={`Not applied yet. ${costOf(shown) ?? 'It costs no more clips.'}`}>
          <View style={styles.answers}>
            <Button
              compact
              look="secondary"
              label="Cancel"
              onPress={() => setDraft(null)}
              style={styles.answer}
            />
            <Button compact label="Apply" onPress={() => apply(draft)} style={styles.answer} />
          </View>
        </WarningRow>
      ) : hasUnchosen ? (
        <WarningRow text={unchosenText(applied.unchosenLimits)}>
          <Button compact look="secondary" label="Use these limits" onPress={() => edit({})} />
        </WarningRow>
      ) : (
        standing && <WarningRow text={standing} />
      )}
      {smallCap && <WarningRow text={smallCap} />}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.two },
  answer: { flexGrow: 1 },
});
