import type { Team } from '@nearpost/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { useApplyToTeam } from '../hooks';

type Props = { team: Team; size: 'small' | 'large'; isDisabled?: boolean };

export function ApplyButton({ team, size, isDisabled }: Props): ReactNode {
  const [id, setId] = useState(() => randomUUID());
  const mutation = useApplyToTeam();

  return (
    <Button
      label={size === 'large' ? 'Apply to join' : 'Apply'}
      accessibilityLabel={`Apply to join ${team.name}`}
      size={size}
      isDisabled={isDisabled}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ id, teamId: team.id }, { onSuccess: () => setId(randomUUID()) })}
    />
  );
}
