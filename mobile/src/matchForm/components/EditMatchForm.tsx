import type { Match } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { showErrorToast, showSuccessToast } from '@/lib/toasts';

import { convertToFormValues } from '../formValues';
import { type MatchDraft, useEditMatch } from '../hooks';
import { buildMatchUpdate } from '../requests';
import { useMatchForm } from '../useMatchForm';
import { DraftBanner } from './DraftBanner';
import { PlayerFields } from './PlayerFields';
import { VenueFields } from './VenueFields';

type Props = { match: Match; draft: MatchDraft };

export function EditMatchForm({ match, draft }: Props): ReactNode {
  const navigation = useNavigation();
  const { form, isDraftRestored, discardDraft } = useMatchForm(draft, convertToFormValues(match));
  const editMatch = useEditMatch(match.id, draft);

  const submitForm = form.handleSubmit(
    (values) =>
      editMatch.mutate(buildMatchUpdate(values, match), {
        onSuccess() {
          showSuccessToast('Match updated');
          navigation.goBack();
        },
      }),
    // The form focuses a text field with an error, but the time can be scrolled out of view.
    ({ time }) => time?.message && showErrorToast(time.message),
  );

  return (
    <>
      <ScrollBody>
        {isDraftRestored && <DraftBanner onDiscard={discardDraft} />}
        <Text color="muted">Players are told when the time, stadium or fee changes.</Text>
        <VenueFields form={form} />
        <PlayerFields form={form} match={match} />
      </ScrollBody>
      <BottomBar>
        <Button label="Save changes" isLoading={editMatch.isPending} onPress={submitForm} />
      </BottomBar>
    </>
  );
}
