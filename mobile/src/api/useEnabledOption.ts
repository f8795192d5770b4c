import type { QueryStatus } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { useIsScreenHidden } from '@/lib/useIsScreenHidden';

type EnabledOption = (query: { state: { status: QueryStatus } }) => boolean;

/**
 * Returns the `enabled` option with which a hidden screen does not refetch until it is focused again. A first
 * load still runs, so that a key that changes meanwhile, such as the selected date, shows no skeleton on return.
 *
 * `subscribed: false` would also skip that load, and would discard the data of a query with `gcTime: 0`.
 */
export function useEnabledOption(isEnabled = true): EnabledOption {
  // Deferred, so that rendering the screen that was left does not delay the one that opens.
  const isHidden = useDeferredValue(useIsScreenHidden());
  return (query) => isEnabled && (!isHidden || query.state.status === 'pending');
}
