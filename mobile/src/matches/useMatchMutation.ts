import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';

import { matchKeys } from './queryKeys';

export type MatchMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Stays pending until the screen has the new state, so that its button cannot be pressed a second time. */
export function useMatchMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  onSuccess?: (variables: Variables) => void,
): MatchMutation<Variables> {
  const queryClient = useQueryClient();
  return useSingleFlightMutation({
    mutationFn,
    onSuccess(_result, variables) {
      onSuccess?.(variables);
      return queryClient.refetchQueries(
        { queryKey: matchKeys.all, type: 'active' },
        { cancelRefetch: false },
      );
    },
  });
}
