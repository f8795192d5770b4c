import type { Team } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Crest } from '@/components/ui/Crest';
import { Row } from '@/components/ui/Row';

import { useTeamDescription } from '../useTeamDescription';

type Props = { team: Team; action?: ReactNode; onPress(): void };

export function TeamRow({ team, action, onPress }: Props): ReactNode {
  const description = useTeamDescription(team);
  return (
    <Row
      leading={<Crest team={team} size={44} />}
      title={team.name}
      subtitle={description}
      action={action}
      onPress={onPress}
    />
  );
}
