import type { ApplicationDetail, Sport } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';

import { useUpdateApplication } from '../../hooks';
import { getApplicantName } from '../../labels';
import { ApplicantRow } from '../ApplicantRow';

type Props = { application: ApplicationDetail; sport: Sport };

/** An approved player or team, whom the approver can remove. */
export function ParticipantRow({ application, sport }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: setStatus, isPending } = useUpdateApplication(application.id);
  const name = getApplicantName(application);
  const consequence = application.team
    ? 'The match needs an opponent again.'
    : 'Their spot opens to other players.';
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <ApplicantRow application={application} sport={sport}>
      <TextButton
        label="Remove"
        accessibilityLabel={`Remove ${name}`}
        color="danger"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message={`${consequence} They are told, leave the chat and can’t apply again.`}
          confirmLabel="Remove"
          isLoading={isPending}
          onConfirm={() => setStatus('rejected', { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </ApplicantRow>
  );
}
