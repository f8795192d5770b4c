import { buildLineup, type Formation, type Lineup, listPlacements, restrictLineup } from '@nearpost/domain';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toasts';
import { useApi, useStoredValue } from '@/session';

import { fetchFormation, saveFormation } from './api';
import { formationKeys } from './queryKeys';

export function useFormation(matchId: string): UseQueryResult<Formation> {
  const api = useApi();
  return useQuery({ queryKey: formationKeys.detail(matchId), queryFn: () => fetchFormation(api, matchId) });
}

export type LineupDraft = {
  lineup: Lineup;
  hasChanges: boolean;
  isSaving: boolean;
  setLineup(lineup: Lineup): void;
  discardChanges(): void;
  saveLineup(): void;
};

/** The leader's unsaved lineup if there is one, else the saved formation. A refetch never overwrites an edit. */
export function useLineupDraft(formation: Formation): LineupDraft {
  const { matchId, players } = formation;
  const api = useApi();
  const queryClient = useQueryClient();
  const draft = useStoredValue<Lineup>(`formationDraft:${matchId}`);
  const lineup = draft.value ? restrictLineup(draft.value, players) : buildLineup(formation);

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      saveFormation(api, matchId, { preset: lineup.preset, placements: listPlacements(lineup) }),
    onSuccess(savedFormation) {
      queryClient.setQueryData(formationKeys.detail(matchId), savedFormation);
      draft.saveValue(null);
      playSuccessHaptic();
      showSuccessToast('Formation shared with your team');
    },
  });

  return {
    lineup,
    hasChanges: draft.value !== null,
    isSaving: isPending,
    setLineup(nextLineup) {
      // A successful save clears the draft, which would drop an edit made meanwhile.
      if (!isPending) draft.saveValue(nextLineup);
    },
    discardChanges: () => draft.saveValue(null),
    saveLineup: mutate,
  };
}
