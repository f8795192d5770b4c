import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

import { useUpdateTeamApplication } from '../hooks';

type Props = { applicationId: string };

export function WithdrawApplicationButton({ applicationId }: Props): ReactNode {
  const mutation = useUpdateTeamApplication(applicationId);
  return (
    <Button
      label="Withdraw application"
      variant="secondary"
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate('withdrawn')}
    />
  );
}
