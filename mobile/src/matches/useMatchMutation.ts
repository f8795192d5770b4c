import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { matchKeys } from './queryKeys';

export type MatchMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Stays pending until the screen has the new state, so that its button cannot be pressed a second time. */
export function useMatchMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  onSuccess?: (variables: Variables) => void,
): MatchMutation<Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn,
    onSuccess(_result, variables) {
      onSuccess?.(variables);
      return queryClient.refetchQueries(
        { queryKey: matchKeys.all, type: 'active' },
        { cancelRefetch: false },
      );
    },
  });

  return {
    ...mutation,
    mutate(...args) {
      // The second press of a double tap can arrive before the render that disables the button.
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...args);
    },
  };
}
