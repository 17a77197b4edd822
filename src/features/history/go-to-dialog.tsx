import type { Dayjs } from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DateTimeField } from '@/components/date-time-field';
import { Dialog } from '@/components/dialog';
import { Failure } from '@/components/failure';
import { MessageCard } from '@/components/message-card';
import { Spacing } from '@/constants/theme';
import { DAY_FORMAT } from '@/features/timeline/clip-time';
import { useCore } from '@/features/use-core';

import { findRecording, type Found } from './go-to';

type Within = 'minute' | 'day';
type Miss = { within: Within; nearest: Found | null };

type Props = {
  wall: Dayjs;
  onChange(wall: Dayjs): void;
  /** Shows the clip in the list, and plays it if a minute was asked for. */
  onFound(found: Found, within: Within): void;
  onClose(): void;
};

export function GoToDialog({ wall, onChange, onFound, onClose }: Props): ReactElement {
  const { database } = useCore();
  const [miss, setMiss] = useState<Miss | null>(null);
  const [error, setError] = useState<unknown>(null);

  function change(next: Dayjs): void {
    setMiss(null);
    onChange(next);
  }

  function find(within: Within): void {
    setError(null);
    findRecording(database, wall, within).then(
      (found) => (found?.isExact ? onFound(found, within) : setMiss({ within, nearest: found })),
      setError,
    );
  }

  const nearest = miss?.nearest;
  return (
    <Dialog title="Go to date and time" onClose={onClose}>
      <View style={styles.row}>
        <DateTimeField label="Date" part="date" value={wall} onChange={change} onError={setError} />
        <DateTimeField label="Time" part="time" value={wall} onChange={change} onError={setError} />
      </View>
      {error !== null && <Failure what="The time was not looked up" error={error} />}
      {miss && <MessageCard tone="info" text={missText(wall, miss)} />}
      <View style={styles.row}>
        {nearest ? (
          <Button
            compact
            label={miss.within === 'day' ? 'Show the nearest' : 'Open the nearest'}
            onPress={() => onFound(nearest, miss.within)}
            style={styles.wide}
          />
        ) : (
          <Button
            compact
            label="Open this moment"
            onPress={() => find('minute')}
            style={styles.wide}
          />
        )}
        <Button compact look="secondary" label="Cancel" onPress={onClose} style={styles.answer} />
        <Button
          compact
          look="secondary"
          label="Show the day"
          onPress={() => find('day')}
          style={styles.answer}
        />
      </View>
    </Dialog>
  );
}

function missText(wall: Dayjs, { within, nearest }: Miss): string {
  const asked = wall.format(within === 'day' ? '[on that day]' : '[at] HH:mm [that day]');
  if (!nearest) return `Nothing was recorded ${asked}, and there is no other video.`;
  const offered = nearest.at.format(`${DAY_FORMAT}, HH:mm`);
  return `Nothing was recorded ${asked}, or it has been deleted. The nearest video is from ${offered}.`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.two },
  wide: { width: '100%' },
  answer: { flexGrow: 1, paddingHorizontal: Spacing.two },
});
