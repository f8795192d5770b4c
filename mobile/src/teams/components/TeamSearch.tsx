import type { Sport, Team } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useCurrentUser } from '@/session';

import { useMyTeams, useTeamListings } from '../hooks';
import { TeamRow } from './TeamRow';

type Props = { sport: Sport; onSelect(team: Team): void };

/** Lists the other teams in the region of the user's own team. A name search covers every region. */
export function TeamSearch({ sport, onSelect }: Props): ReactNode {
  const { homeRegion } = useCurrentUser();
  const ownTeam = useMyTeams().data?.find((team) => team.sport === sport);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const region = ownTeam?.region ?? homeRegion ?? undefined;
  const teamsQuery = useTeamListings({ sport, includeClosed: true, ...(query ? { query } : { region }) });

  return (
    <>
      <View className="px-gutter">
        <SearchInput label="Search teams" value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={teamsQuery}
        items={teamsQuery.data?.filter((team) => team.id !== ownTeam?.id)}
        renderItem={(team) => (
          <RowGroup>
            <TeamRow team={team} onPress={() => onSelect(team)} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="shield-outline"
            title="No team found"
            message={
              query
                ? 'Check the spelling, or try part of the name.'
                : 'Search by name to find a team in another region.'
            }
          />
        }
      />
    </>
  );
}
