import type { Lineup, MatchSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { useMatch } from '@/matches';
import type { ScreenProps } from '@/navigation/routes';
import { useStoredValue } from '@/session';

import { FormationEditor } from '../components/FormationEditor';
import { FormationView } from '../components/FormationView';
import { useFormation } from '../hooks';

function describeFixture({ homeTeam, awayTeam, startAt, stadium }: MatchSummary, teamId: string): string {
  const opponent = homeTeam?.id === teamId ? awayTeam : homeTeam;
  return joinDetails(opponent && `v ${opponent.name}`, formatDate(startAt, 'medium', stadium.timeZone));
}

export function FormationScreen({ route }: ScreenProps<'Formation'>): ReactNode {
  const { matchId } = route.params;
  const { data: match } = useMatch(matchId);
  const query = useFormation(matchId);
  const storedLineup = useStoredValue<Lineup>(`draft:formation:${matchId}`);
  const subtitle = match && query.data && describeFixture(match, query.data.teamId);

  return (
    <Screen header={<DetailHeader title="Formation" subtitle={subtitle} />}>
      <QueryView query={query}>
        {(formation) =>
          formation.canEdit ? (
            storedLineup.isLoaded && <FormationEditor formation={formation} storedLineup={storedLineup} />
          ) : (
            <FormationView formation={formation} />
          )
        }
      </QueryView>
    </Screen>
  );
}
