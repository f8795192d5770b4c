import {
  areLineupsEqual,
  buildLineup,
  type Formation,
  type Lineup,
  listPlacements,
  restrictLineup,
} from '@nearpost/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toasts';
import { type StoredValue, useApi } from '@/session';

import { fetchFormation, saveFormation } from './api';
import { formationKeys } from './queryKeys';

export function useFormation(matchId: string): UseQueryResult<Formation> {
  const api = useApi();
  return useAppQuery({
    queryKey: formationKeys.detail(matchId),
    queryFn: () => fetchFormation(api, matchId),
  });
}

export type LineupDraft = {
  lineup: Lineup;
  hasChanges: boolean;
  isSaving: boolean;
  updateLineup(update: (lineup: Lineup) => Lineup): void;
  discardChanges(): void;
  saveLineup(): void;
};

/** The leader's unsaved lineup if there is one, else the saved formation. A refetch never overwrites an edit. */
export function useLineupDraft(formation: Formation, storedLineup: StoredValue<Lineup>): LineupDraft {
  const { matchId, players } = formation;
  const api = useApi();
  const queryClient = useQueryClient();
  const savedLineup = buildLineup(formation);
  const lineup = restrictLineup(storedLineup.value ?? savedLineup, players);

  /** Includes an edit that has not been rendered yet. */
  function getLatestLineup(): Lineup {
    return restrictLineup(storedLineup.getLatestValue() ?? savedLineup, players);
  }

  const { mutate, isPending } = useSingleFlightMutation({
    mutationFn: (sentLineup: Lineup) =>
      saveFormation(api, matchId, { preset: sentLineup.preset, placements: listPlacements(sentLineup) }),
    onSuccess(savedFormation, sentLineup) {
      queryClient.setQueryData(formationKeys.detail(matchId), savedFormation);
      // An edit made during the request stays in the draft.
      if (areLineupsEqual(getLatestLineup(), sentLineup)) storedLineup.saveValue(null);
      playSuccessHaptic();
      showSuccessToast('Formation shared with your team');
    },
  });

  return {
    lineup,
    hasChanges: !areLineupsEqual(lineup, savedLineup),
    isSaving: isPending,
    updateLineup: (update) => storedLineup.saveValue(update(getLatestLineup())),
    discardChanges: () => storedLineup.saveValue(null),
    saveLineup: () => mutate(getLatestLineup()),
  };
}
