import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { MatchHero } from '../components/detail/MatchHero';
import { MatchOverview } from '../components/detail/MatchOverview';
import { useMatch } from '../hooks';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  const query = useMatch(route.params.matchId);

  return (
    <Screen header={query.data ? <MatchHero match={query.data} /> : <DetailHeader title="Match" />}>
      <QueryView query={query}>
        {(match) => <MatchOverview key={match.id} match={match} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
