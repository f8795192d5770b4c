import type { TeamApplication } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dateFormats';

import { useUpdateTeamApplication } from '../hooks';
import { PlayerRow } from './PlayerRow';

const DECISIONS = [
  { status: 'rejected', label: 'Reject', variant: 'secondary' },
  { status: 'approved', label: 'Approve', variant: 'primary' },
] as const;

type Props = { application: TeamApplication };

export function ApplicantCard({ application: { id, user, sport, createdAt } }: Props): ReactNode {
  const mutation = useUpdateTeamApplication(id);

  return (
    <RowGroup>
      <PlayerRow
        player={user}
        sport={sport}
        trailing={
          <Text variant="caption" color="muted">
            {formatDate(createdAt, 'short')}
          </Text>
        }
      />
      <View className="flex-row gap-2 py-3">
        {DECISIONS.map(({ status, label, variant }) => (
          <Button
            key={status}
            label={label}
            accessibilityLabel={`${label} ${user.nickname}`}
            variant={variant}
            size="small"
            className="flex-1"
            isLoading={mutation.isPending && mutation.variables === status}
            isDisabled={mutation.isPending || mutation.isSuccess}
            onPress={() => mutation.mutate(status)}
          />
        ))}
      </View>
    </RowGroup>
  );
}
