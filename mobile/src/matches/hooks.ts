import {
  type ActivityItem,
  type ApplicationUpdate,
  type InvitationUpdate,
  type MatchDetail,
  type MatchPeriod,
  type MatchUpdate,
  type NewApplication,
  type NewInvitation,
  type NewSlot,
} from '@nearpost/domain';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toasts';
import { useApi, useSession } from '@/session';

import {
  addSlot,
  createApplication,
  createInvitation,
  fetchActivity,
  fetchMatch,
  removeSlot,
  updateApplication,
  updateInvitation,
  updateMatch,
} from './api';
import { matchKeys } from './queryKeys';
import { getRefetchDelayMs } from './refetchDelay';
import { type MatchMutation, useMatchMutation } from './useMatchMutation';

export function useMatch(matchId: string | null | undefined): UseQueryResult<MatchDetail> {
  const api = useApi();
  return useAppQuery({
    queryKey: matchKeys.detail(matchId),
    queryFn: matchId ? () => fetchMatch(api, matchId) : skipToken,
    // The permitted actions change with the server's clock.
    refetchInterval: ({ state }) => getRefetchDelayMs(state, Date.now()),
  });
}

/** Upcoming matches come soonest first, past ones latest first. Does not fetch for a guest. */
export function useActivity(period: MatchPeriod): PagedQuery<ActivityItem> {
  const api = useApi();
  const { user } = useSession();
  return usePagedQuery({
    queryKey: matchKeys.activity(period),
    fetchPage: (cursor) => fetchActivity(api, { period, cursor }),
    enabled: user !== null,
  });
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
