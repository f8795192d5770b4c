import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { useTeam } from '@/teams';

import { TeamOverview } from './TeamOverview';

type Props = { teamId: string };

export function TeamPage({ teamId }: Props): ReactNode {
  const teamQuery = useTeam(teamId);
  return <QueryView query={teamQuery}>{(team) => <TeamOverview key={team.id} team={team} />}</QueryView>;
}
