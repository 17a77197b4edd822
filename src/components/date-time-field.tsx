import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Spacing, Target } from '@/constants/theme';
import { useScheme } from '@/hooks/use-theme';
import { wallTime } from '@/utils/format';

import { Button } from './button';
import type { DateTimeFieldProps } from './date-time-field.types';
import { ThemedText } from './themed-text';

const FORMATS = { date: 'D MMM YYYY', time: 'HH:mm' };

/** The phone's own picker: in place on iOS, and behind a button on Android. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, part, value, onChange, onError } = props;
  const scheme = useScheme();
  const picker = {
    mode: part,
    value: value.toDate(),
    // In the phone's own zone, an hour that summer time skips could not be chosen.
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(wallTime(date.getTime(), 0)),
  };
  return (
    <View style={styles.field}>
      <ThemedText type="footnote" themeColor="textSecondary">
        {label}
      </ThemedText>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={scheme}
          accessibilityLabel={label}
          style={styles.picker}
        />
      ) : (
        <Button
          compact
          look="secondary"
          label={value.format(FORMATS[part])}
          hint={`Changes the ${part}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true, onError })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: Spacing.one },
  picker: { alignSelf: 'flex-start', minHeight: Target.min },
});
