import { type ReactNode, useState } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ReportSheet } from '@/moderation';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/session';
import { useTeam } from '@/teams';

import { TeamPage } from '../components/TeamPage';

export function TeamDetailScreen({ route }: ScreenProps<'TeamDetail'>): ReactNode {
  const { teamId } = route.params;
  const user = useCurrentUser();
  const { data: team } = useTeam(teamId);
  const [isReporting, setIsReporting] = useState(false);

  const reportButton = team && team.leaderId !== user.id && (
    <IconButton icon="flag-outline" label="Report team" onPress={() => setIsReporting(true)} />
  );

  return (
    <Screen header={<DetailHeader title="Team" action={reportButton} />}>
      <TeamPage teamId={teamId} />
      {isReporting && (
        <ReportSheet targetType="team" targetId={teamId} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
}
