import type {
  ApplicationUpdate,
  InvitationUpdate,
  MatchUpdate,
  NewApplication,
  NewInvitation,
  NewSlot,
} from '@nearpost/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toasts';
import { useApi } from '@/session';

import {
  addSlot,
  createApplication,
  createInvitation,
  removeSlot,
  updateApplication,
  updateInvitation,
  updateMatch,
} from './api';
import { matchKeys } from './queryKeys';

type MatchMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Stays pending until the screen has the new state, so that its button cannot be pressed a second time. */
function useMatchMutation<Variables>(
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

export function useCreateApplication(): MatchMutation<NewApplication> {
  const api = useApi();
  return useMatchMutation(
    (application) => createApplication(api, application),
    () => {
      playSuccessHaptic();
      showSuccessToast('Application sent');
    },
  );
}

export function useUpdateApplication(applicationId: string): MatchMutation<ApplicationUpdate['status']> {
  const api = useApi();
  return useMatchMutation(
    (status) => updateApplication(api, applicationId, { status }),
    (status) => {
      if (status === 'approved') playSuccessHaptic();
    },
  );
}

export function useUpdateMatch(matchId: string): MatchMutation<MatchUpdate> {
  const api = useApi();
  return useMatchMutation((update) => updateMatch(api, matchId, update));
}

export function useAddSlot(matchId: string): MatchMutation<NewSlot> {
  const api = useApi();
  return useMatchMutation((slot) => addSlot(api, matchId, slot));
}

export function useRemoveSlot(matchId: string): MatchMutation<string> {
  const api = useApi();
  return useMatchMutation((slotId) => removeSlot(api, matchId, slotId));
}

export function useCreateInvitation(): MatchMutation<NewInvitation> {
  const api = useApi();
  return useMatchMutation(
    (invitation) => createInvitation(api, invitation),
    () => showSuccessToast('Invitation sent'),
  );
}

export function useUpdateInvitation(invitationId: string): MatchMutation<InvitationUpdate['status']> {
  const api = useApi();
  return useMatchMutation(
    (status) => updateInvitation(api, invitationId, { status }),
    (status) => {
      if (status === 'accepted') playSuccessHaptic();
    },
  );
}
