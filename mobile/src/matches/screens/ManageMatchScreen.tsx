import { isMatchUpcoming, type MatchDetail } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/lib/textFormats';
import type { ScreenProps } from '@/navigation/routes';

import { MatchOutcome } from '../components/manage/MatchOutcome';
import { MatchPreparation } from '../components/manage/MatchPreparation';
import { useMatch } from '../hooks';
import { formatStartDateTime } from '../labels';

export function ManageMatchScreen({ route, navigation }: ScreenProps<'ManageMatch'>): ReactNode {
  const query = useMatch(route.params.matchId);
  const subtitle = query.data && joinDetails(formatStartDateTime(query.data), query.data.stadium.name);

  function renderBody(match: MatchDetail): ReactNode {
    if (match.actions.manage.availability !== 'enabled') {
      return (
        <EmptyState
          icon="exit-outline"
          tone="neutral"
          title="You no longer manage this match"
          message="Its host looks after it from here."
        >
          <Button label="Back to the match" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    const Body = isMatchUpcoming(match) ? MatchPreparation : MatchOutcome;
    return <Body match={match} onRefresh={query.refetch} />;
  }

  return (
    <Screen header={<DetailHeader title="Manage match" subtitle={subtitle} />}>
      <QueryView query={query}>{renderBody}</QueryView>
    </Screen>
  );
}
