export type DateTimePickerProps = {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock reading without a time zone: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
  /** `YYYY-MM-DD` bounds, in date mode. */
  minDate?: string;
  maxDate?: string;
  error?: string;
};
