import { DAY_MS, getMatchTitle, isActivityParticipant } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatStartDateTime, useActivity } from '@/matches';
import { useSchedule } from '@/schedule';

type Props = { recordStartedAt: string; onSelect(matchId: string): void; onClose(): void };

export function LinkMatchSheet({ recordStartedAt, onSelect, onClose }: Props): ReactNode {
  const { data: schedule = [] } = useSchedule();
  const pastQuery = useActivity('past');

  // A recording often ends before its match is over by the clock.
  const unfinishedMatches = schedule.filter(
    ({ startAt }) => Date.parse(startAt) - Date.parse(recordStartedAt) <= DAY_MS,
  );
  const pastMatches = pastQuery.data
    ?.filter(isActivityParticipant)
    .map(({ match }) => match)
    .filter(
      ({ id, status }) => status !== 'cancelled' && unfinishedMatches.every((match) => match.id !== id),
    );

  return (
    <Sheet title="Which match was it?" isFullHeight onClose={onClose}>
      <PagedList
        query={pastQuery}
        items={pastMatches && [...unfinishedMatches, ...pastMatches]}
        renderItem={(match) => (
          <RowGroup>
            <Row
              icon="football-outline"
              title={getMatchTitle(match)}
              subtitle={formatStartDateTime(match)}
              onPress={() => onSelect(match.id)}
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="football-outline"
            title="No matches to link"
            message="Matches that you host or play in on Nearpost appear here."
          />
        }
      />
    </Sheet>
  );
}
