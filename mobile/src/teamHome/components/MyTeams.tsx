import type { Sport } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { HeaderTabs } from '@/components/ui/HeaderTabs';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { NotificationBell } from '@/notifications';
import { SPORT_OPTIONS, useMyTeams } from '@/teams';

import { NoTeamPage } from './NoTeamPage';
import { TeamPage } from './TeamPage';

/** The Team tab of a signed-in user. The sport switch appears once they have a team. */
export function MyTeams(): ReactNode {
  const teamsQuery = useMyTeams();
  const [selectedSport, setSelectedSport] = useState<Sport>();

  const firstTeam = teamsQuery.data?.[0];
  const sport = firstTeam && (selectedSport ?? firstTeam.sport);
  const team = teamsQuery.data?.find((candidate) => candidate.sport === sport);

  return (
    <Screen
      header={
        <TabHeader title="Team" action={<NotificationBell />}>
          {sport && (
            <HeaderTabs label="Sport" options={SPORT_OPTIONS} value={sport} onChange={setSelectedSport} />
          )}
        </TabHeader>
      }
    >
      <QueryView query={teamsQuery}>
        {() => (team ? <TeamPage teamId={team.id} /> : <NoTeamPage sport={sport} />)}
      </QueryView>
    </Screen>
  );
}
