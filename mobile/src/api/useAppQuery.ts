// eslint-disable-next-line no-restricted-imports -- This file is the wrapper.
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useEnabledOption } from './useEnabledOption';

type Options<Data> = Omit<UseQueryOptions<Data>, 'enabled'> & { enabled?: boolean };

/** A `useQuery` that does not refetch while its screen is hidden. Outside a screen, it always refetches. */
export function useAppQuery<Data>(options: Options<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, enabled: useEnabledOption(options.enabled) });
}
