import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderTabs } from '@/components/ui/HeaderTabs';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/session';
import { SPORT_OPTIONS, useMyTeams, useTeamListings } from '@/teams';

import { RegionHeader } from '../components/RegionHeader';
import { TeamListingCard } from '../components/TeamListingCard';

export function FindTeamScreen({ navigation, route }: ScreenProps<'FindTeam'>): ReactNode {
  const { homeRegion } = useCurrentUser();
  const [region, setRegion] = useState(homeRegion ?? undefined);
  const [sport, setSport] = useState(route.params?.sport ?? 'soccer');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const teamsQuery = useTeamListings({ region, sport, query });
  const ownTeam = useMyTeams().data?.find((team) => team.sport === sport);

  return (
    <Screen
      header={
        <RegionHeader title="Find a team" regionId={region} onRegionChange={setRegion}>
          <SearchInput label="Search teams" value={searchText} onChange={setSearchText} />
          <HeaderTabs label="Sport" options={SPORT_OPTIONS} value={sport} onChange={setSport} />
        </RegionHeader>
      }
    >
      <PagedList
        query={teamsQuery}
        items={teamsQuery.data}
        header={
          ownTeam && (
            <Banner
              icon="information-circle-outline"
              message={`To apply to another ${sport} team, leave ${ownTeam.name} first.`}
            />
          )
        }
        renderItem={(team) => <TeamListingCard team={team} ownTeam={ownTeam} />}
        emptyState={
          <EmptyState
            icon="shield-outline"
            title={query ? 'No team found' : `No open ${sport} teams here`}
            message={query ? 'Check the spelling, or try another region.' : 'Try another region nearby.'}
          >
            {!ownTeam && (
              <Button label="Create a team" onPress={() => navigation.replace('CreateTeam', { sport })} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
