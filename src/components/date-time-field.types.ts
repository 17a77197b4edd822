import type { Dayjs } from 'dayjs';

export type DateTimeFieldProps = {
  label: string;
  /** The part that it changes. The other stays as it is. */
  part: 'date' | 'time';
  /** A wall time, which belongs to no zone: see `wallTime`. */
  value: Dayjs;
  onChange(value: Dayjs): void;
  onError(error: unknown): void;
};
