import type { TeamDetail, TeamFields } from '@nearpost/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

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

export type TeamFormMutation = UseMutationResult<void, Error, { fields: TeamFields; logoChange: LogoChange }>;

export function useCreateTeam(): TeamFormMutation {
  const api = useApi();
  const [id] = useState(() => randomUUID());
  return useMutation({
    async mutationFn({ fields, logoChange }) {
      await createTeam(api, { ...fields, id });
      await saveTeamLogo(api, id, logoChange);
    },
  });
}

export function useUpdateTeam(teamId: string): TeamFormMutation {
  const api = useApi();
  return useMutation({
    async mutationFn({ fields, logoChange }) {
      await updateTeam(api, teamId, fields);
      await saveTeamLogo(api, teamId, logoChange);
    },
  });
}

/** The variable is the member's user id. */
export function useRemoveTeamMember(teamId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (userId) => removeTeamMember(api, teamId, userId) });
}

/** The variable is the new leader's user id. */
export function useTransferLeadership(teamId: string): UseMutationResult<TeamDetail, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (userId) => transferLeadership(api, teamId, userId) });
}

export function useDisbandTeam(teamId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => disbandTeam(api, teamId) });
}

/** Each section of a team's page has its own query, so pull to refresh reloads all that are in use. */
export function useRefreshActiveQueries(): () => Promise<void> {
  const { queryClient } = useSession();
  return () => queryClient.refetchQueries({ type: 'active' });
}
