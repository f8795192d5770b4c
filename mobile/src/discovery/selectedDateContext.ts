import { getLocalDate } from '@nearpost/domain';
import { createContext, use } from 'react';

import { useNow } from '@/lib/useNow';

/** The date is null until the user selects one. */
export const SelectedDateContext = createContext<[string | null, (date: string) => void] | null>(null);

export type DateSelection = { today: string; date: string; selectDate(date: string): void };

/** `today` follows midnight in `timeZone`, and `date` is never before it. */
export function useSelectedDate(timeZone: string): DateSelection {
  const today = getLocalDate(useNow(), timeZone);
  const state = use(SelectedDateContext);
  if (!state) throw new Error('useSelectedDate was called outside SelectedDateProvider');

  const [selectedDate, selectDate] = state;
  return { today, date: selectedDate && selectedDate > today ? selectedDate : today, selectDate };
}
