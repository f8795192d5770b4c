import { getMatchTitle, type TeamMember } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { MatchCard } from '@/matchCards';
import { useUpcomingTeamMatches } from '@/teams';

const COLLAPSED_MATCH_COUNT = 2;

type Props = {
  teamId: string;
  /** Undefined for a user outside the team. */
  userRole: TeamMember['role'] | undefined;
};

export function UpcomingMatchesSection({ teamId, userRole }: Props): ReactNode {
  const navigation = useNavigation();
  const matchesQuery = useUpcomingTeamMatches(teamId);
  const [isExpanded, setIsExpanded] = useState(false);

  const isLeader = userRole === 'leader';
  const matches = matchesQuery.data ?? [];
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const hasMoreMatches = visibleMatches.length < matches.length || matchesQuery.hasNextPage;

  function showMoreMatches(): void {
    if (isExpanded) void matchesQuery.fetchNextPage();
    setIsExpanded(true);
  }

  return (
    <Section title="Upcoming matches">
      {matchesQuery.data === undefined && <QueryFallback query={matchesQuery} />}
      {matchesQuery.data?.length === 0 && (
        <RowGroup>
          <Row
            icon="calendar-outline"
            tone="neutral"
            title="Nothing scheduled"
            subtitle={
              isLeader ? 'Post a match to find an opponent.' : 'The team’s next match will appear here.'
            }
            onPress={isLeader ? () => navigation.navigate('CreateMatch', { homeTeamId: teamId }) : undefined}
          />
        </RowGroup>
      )}
      {visibleMatches.map((match) => (
        <View key={match.id} className="overflow-hidden rounded-card bg-primary-tint">
          <MatchCard match={match} showsDate />
          {userRole && (
            <Button
              label="Formation"
              accessibilityLabel={`Formation for ${getMatchTitle(match)}`}
              icon="grid-outline"
              variant="tinted"
              size="small"
              onPress={() => navigation.navigate('Formation', { matchId: match.id })}
            />
          )}
        </View>
      ))}
      {hasMoreMatches && <TextButton label="Show more matches" onPress={showMoreMatches} />}
    </Section>
  );
}
