import type { Application } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useUpdateApplication } from '../hooks';

type Props = { application: Application; onClose(): void };

function describeConsequence({ kind, status }: Application): string {
  if (status === 'pending') return 'You can apply again while applications are open.';
  return kind === 'team'
    ? 'Your team leaves the match and its chat. The host and all players are told.'
    : 'Your spot opens to other players, and you leave the match chat.';
}

export function WithdrawSheet({ application, onClose }: Props): ReactNode {
  const { mutate: setStatus, isPending } = useUpdateApplication(application.id);

  return (
    <ConfirmSheet
      title={application.status === 'pending' ? 'Withdraw your application?' : 'Withdraw from this match?'}
      message={describeConsequence(application)}
      confirmLabel="Withdraw"
      isLoading={isPending}
      onConfirm={() => setStatus('withdrawn', { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
