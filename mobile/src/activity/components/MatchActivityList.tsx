import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/lib/useNow';
import { TeamRequestRow } from '@/recruitment';

import type { ActivityRow } from '../activityRows';
import { useActivityList } from '../useActivityList';
import { ActivityCard } from './ActivityCard';

export function MatchActivityList(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { rows, query } = useActivityList(now);

  function renderRow(row: ActivityRow): ReactElement {
    if (row.type === 'match') return <ActivityCard item={row.item} section={row.section} now={now} />;
    if (row.type === 'teamRequest') return <TeamRequestRow request={row.request} />;
    return (
      <Section title={row.title}>
        {row.emptyMessage !== undefined && <Text color="muted">{row.emptyMessage}</Text>}
      </Section>
    );
  }

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="No matches yet"
          message="Matches that you apply to, play in or host appear here."
        >
          <Button label="Find a match" onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })} />
          <Button
            label="Create a match"
            variant="secondary"
            onPress={() => navigation.navigate('CreateMatch')}
          />
        </EmptyState>
      }
    />
  );
}
