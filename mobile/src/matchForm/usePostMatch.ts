import type { Match } from '@nearpost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { playSuccessHaptic } from '@/lib/haptics';
import { showSuccessToast, showToast } from '@/lib/toasts';

import type { MatchForm, MatchFormValues } from './formSchema';
import { convertToFormValues } from './formValues';
import { type MatchDraft, useCreateMatch, useEditDraft, useLedTeam } from './hooks';
import { buildMatchUpdate, buildNewMatch } from './requests';

type MatchPosting = { isPosting: boolean; postMatch(values: MatchFormValues): void };

/** Creates the match, then replaces the current screen with it. */
export function usePostMatch(form: MatchForm, draft: MatchDraft): MatchPosting {
  const navigation = useNavigation();
  const [matchId, sport] = useWatch({ control: form.control, name: ['id', 'sport'] });
  const homeTeam = useLedTeam(sport);
  const editDraft = useEditDraft(matchId);
  const createMatch = useCreateMatch(draft);

  /** An earlier attempt succeeded without a response, and the user has changed the form since. */
  function offerChangesAsEdit(values: MatchFormValues, match: Match): void {
    const { type, capacity, slots } = values.type === match.type ? values : convertToFormValues(match);
    editDraft.saveValue({ ...values, type, capacity, slots, sport: match.sport });
    navigation.navigate('EditMatch', { matchId });
    showToast({
      type: 'notification',
      title: 'This match was already posted',
      body: 'Save to apply your changes.',
    });
  }

  function openMatch(values: MatchFormValues, match: Match): void {
    navigation.dispatch(StackActions.replace('MatchDetail', { matchId }));
    if (Object.keys(buildMatchUpdate(values, match)).length > 0) return offerChangesAsEdit(values, match);
    playSuccessHaptic();
    showSuccessToast('Match posted');
  }

  return {
    isPosting: createMatch.isPending,
    postMatch: (values) =>
      createMatch.mutate(buildNewMatch(values, homeTeam?.id), {
        onSuccess: (match) => openMatch(values, match),
      }),
  };
}
