import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A `useMutation` whose `mutate` ignores calls while an earlier one is pending. The second press of a double
 * tap can arrive before the render that disables the button.
 */
export function useSingleFlightMutation<Data, Variables = void>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'mutationKey'>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });

  return {
    ...mutation,
    mutate(...args) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...args);
    },
  };
}
