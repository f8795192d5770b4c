import type { TeamFields } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useStoredValue } from '@/session';
import { useTeam } from '@/teams';

import { TeamForm } from '../components/TeamForm';

export function EditTeamScreen({ route }: ScreenProps<'EditTeam'>): ReactNode {
  const { teamId } = route.params;
  const teamQuery = useTeam(teamId);
  const draft = useStoredValue<TeamFields>(`draft:team:${teamId}`);

  return (
    <Screen header={<DetailHeader title="Edit team" />}>
      <QueryView query={teamQuery}>
        {(team) => draft.isLoaded && <TeamForm team={team} initialValues={team} draft={draft} />}
      </QueryView>
    </Screen>
  );
}
