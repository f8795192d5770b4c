import type { Team, TeamDetail, TeamFields } from '@nearpost/domain';
import { type UseMutationResult } from '@tanstack/react-query';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useClientId } from '@/lib/useClientId';
import { useApi, useSession } from '@/session';

import {
  createTeam,
  disbandTeam,
  type LogoChange,
  removeTeamMember,
  saveTeamLogo,
  transferLeadership,
  updateTeam,
} from './api';

type TeamSubmission = { fields: TeamFields; logoChange: LogoChange };

/** Updates `team`, or creates one without it. `onSuccess` also runs after the user has left the screen. */
export function useSaveTeam(
  team: Team | undefined,
  onSuccess: () => void,
): UseMutationResult<void, Error, TeamSubmission> {
  const api = useApi();
  const { id: newTeamId } = useClientId();
  return useSingleFlightMutation({
    async mutationFn({ fields, logoChange }) {
      const { id } = team
        ? await updateTeam(api, team.id, fields)
        : await createTeam(api, { ...fields, id: newTeamId });
      await saveTeamLogo(api, id, logoChange);
    },
    onSuccess,
  });
}

/** The variable is the member's user id. */
export function useRemoveTeamMember(teamId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: (userId) => removeTeamMember(api, teamId, userId) });
}

/** The variable is the new leader's user id. */
export function useTransferLeadership(teamId: string): UseMutationResult<TeamDetail, Error, string> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: (userId) => transferLeadership(api, teamId, userId) });
}

export function useDisbandTeam(teamId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: () => disbandTeam(api, teamId) });
}

/** Each section of a team's page has its own query, so pull to refresh reloads all that are in use. */
export function useRefreshActiveQueries(): () => Promise<void> {
  const { queryClient } = useSession();
  return () => queryClient.refetchQueries({ type: 'active' });
}
