import type { Team } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useClientId } from '@/lib/useClientId';

import { useApplyToTeam } from '../hooks';

type Props = { team: Team; size: 'small' | 'large'; isDisabled?: boolean };

export function ApplyButton({ team, size, isDisabled }: Props): ReactNode {
  const { id, renewId } = useClientId();
  const mutation = useApplyToTeam();

  return (
    <Button
      label={size === 'large' ? 'Apply to join' : 'Apply'}
      accessibilityLabel={`Apply to join ${team.name}`}
      size={size}
      isDisabled={isDisabled}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ id, teamId: team.id }, { onSuccess: renewId })}
    />
  );
}
