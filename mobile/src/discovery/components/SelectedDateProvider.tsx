import { type ReactNode, useState } from 'react';

import { SelectedDateContext } from '../selectedDateContext';

type Props = { children: ReactNode };

/** Holds the date that Matches and Map share. */
export function SelectedDateProvider({ children }: Props): ReactNode {
  const state = useState<string | null>(null);
  return <SelectedDateContext value={state}>{children}</SelectedDateContext>;
}
