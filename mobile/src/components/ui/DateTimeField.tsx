import type { ReactNode } from 'react';

import { formatLocalDate, formatTime } from '@/lib/dateFormats';
import type { DateTimePickerProps } from '@/services';

import { SelectField } from './SelectField';

type Props = Pick<DateTimePickerProps, 'label' | 'mode' | 'value' | 'error'> & { onPress(): void };

/** The closed state of a date or time picker. */
export function DateTimeField({ label, mode, value, error, onPress }: Props): ReactNode {
  const isDate = mode === 'date';
  return (
    <SelectField
      label={label}
      error={error}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      value={isDate ? formatLocalDate(value, 'long') : formatTime(`2000-01-01T${value}:00Z`, 'UTC')}
      onPress={onPress}
    />
  );
}
