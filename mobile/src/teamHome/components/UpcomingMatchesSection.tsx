import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { getMatchTitle, MatchCard } from '@/matchCards';
import { useUpcomingTeamMatches } from '@/teams';

const COLLAPSED_MATCH_COUNT = 2;

type Props = { teamId: string; isMember: boolean };

export function UpcomingMatchesSection({ teamId, isMember }: Props): ReactNode {
  const navigation = useNavigation();
  const matchesQuery = useUpcomingTeamMatches(teamId);
  const [isExpanded, setIsExpanded] = useState(false);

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
            subtitle="The leader can post a match or apply to one."
          />
        </RowGroup>
      )}
      {visibleMatches.map((match) => (
        <View key={match.id} className="overflow-hidden rounded-card bg-primary-tint">
          <MatchCard match={match} showsDate />
          {isMember && (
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
