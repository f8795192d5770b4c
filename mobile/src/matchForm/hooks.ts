import type { MatchDetail, MatchUpdate, NewMatch, Sport, Team } from '@nearpost/domain';
import { type UseMutationResult } from '@tanstack/react-query';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { type StoredValue, useApi, useCurrentUser, useStoredValue } from '@/session';
import { useMyTeams } from '@/teams';

import { createMatch, editMatch } from './api';
import type { MatchFormValues } from './formSchema';

export type MatchDraft = StoredValue<MatchFormValues>;

/** Each template match or team in `sourceId` has its own draft, so that none overwrites another. */
export function useCreateDraft(sourceId = 'blank'): MatchDraft {
  return useStoredValue(`createMatchDraft:${sourceId}`);
}

export function useEditDraft(matchId: string): MatchDraft {
  return useStoredValue(`editMatchDraft:${matchId}`);
}

/** The team that the user leads in `sport`. */
export function useLedTeam(sport: Sport): Team | undefined {
  const user = useCurrentUser();
  return useMyTeams().data?.find((team) => team.sport === sport && team.leaderId === user.id);
}

/** Deletes `draft` on success, even if the user has left the screen by then. */
export function useCreateMatch(draft: MatchDraft): UseMutationResult<MatchDetail, Error, NewMatch> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (match) => createMatch(api, match),
    onSuccess: () => draft.saveValue(null),
  });
}

/** Deletes `draft` on success, even if the user has left the screen by then. */
export function useEditMatch(
  matchId: string,
  draft: MatchDraft,
): UseMutationResult<MatchDetail, Error, MatchUpdate> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (update) => editMatch(api, matchId, update),
    onSuccess: () => draft.saveValue(null),
  });
}
