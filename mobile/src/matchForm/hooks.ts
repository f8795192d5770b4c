import { zodResolver } from '@hookform/resolvers/zod';
import type { MatchDetail, MatchUpdate, NewMatch, Sport, Team } from '@nearpost/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { type StoredValue, useApi, useCurrentUser, useDraftAutosave, useStoredValue } from '@/session';
import { useMyTeams } from '@/teams';

import { createMatch, editMatch } from './api';
import { type MatchForm, matchFormSchema, type MatchFormValues } from './formSchema';

export type MatchDraft = StoredValue<MatchFormValues>;

/** Each template match or team in `sourceId` has its own draft, so that none overwrites another. */
export function useCreateDraft(sourceId = 'blank'): MatchDraft {
  return useStoredValue(`createMatchDraft:${sourceId}`);
}

export function useEditDraft(matchId: string): MatchDraft {
  return useStoredValue(`editMatchDraft:${matchId}`);
}

type DraftForm = { form: MatchForm; isDraftRestored: boolean; discardDraft(): void };

/** A form that starts from `draft` if there is one, and saves every change to it. */
export function useMatchForm(draft: MatchDraft, initialValues: MatchFormValues): DraftForm {
  const [isDraftRestored, setIsDraftRestored] = useState(draft.value !== null);
  const form = useForm({
    resolver: zodResolver(matchFormSchema),
    mode: 'onChange',
    defaultValues: draft.value ?? initialValues,
  });
  useDraftAutosave(form, draft);

  function discardDraft(): void {
    form.reset(initialValues);
    draft.saveValue(null);
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, discardDraft };
}

/** The team that the user leads in `sport`. */
export function useLedTeam(sport: Sport): Team | undefined {
  const user = useCurrentUser();
  return useMyTeams().data?.find((team) => team.sport === sport && team.leaderId === user.id);
}

/** Deletes `draft` on success, even if the user has left the screen by then. */
export function useCreateMatch(draft: MatchDraft): UseMutationResult<MatchDetail, Error, NewMatch> {
  const api = useApi();
  return useMutation({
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
  return useMutation({
    mutationFn: (update) => editMatch(api, matchId, update),
    onSuccess: () => draft.saveValue(null),
  });
}
