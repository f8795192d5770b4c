import type { ApplicationDetail, Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { useUpdateApplication } from '../hooks';
import { getApplicantName } from '../labels';
import { ApplicantRow } from './ApplicantRow';

type Props = { application: ApplicationDetail; sport: Sport };

/** A pending applicant with Reject and Approve, or a rejected one with Approve alone. */
export function ApplicantDecisionRow({ application, sport }: Props): ReactNode {
  const { mutate: setStatus, isPending, variables } = useUpdateApplication(application.id);
  const requestedStatus = isPending ? variables : null;
  const isUndecided = application.status === 'pending';
  const name = getApplicantName(application);

  return (
    <ApplicantRow application={application} sport={sport}>
      <View className="grow flex-row gap-2">
        {isUndecided && (
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${name}`}
            variant="secondary"
            size="small"
            isLoading={requestedStatus === 'rejected'}
            isDisabled={requestedStatus === 'approved'}
            onPress={() => setStatus('rejected')}
            className="grow"
          />
        )}
        <Button
          label="Approve"
          accessibilityLabel={`Approve ${name}`}
          variant={isUndecided ? 'primary' : 'tinted'}
          size="small"
          isLoading={requestedStatus === 'approved'}
          isDisabled={requestedStatus === 'rejected'}
          onPress={() => setStatus('approved')}
          className="grow"
        />
      </View>
    </ApplicantRow>
  );
}
