import { computeDistanceMeters, type MatchFilter, type Region, sortMatches } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FLOATING_ACTION_CLEARANCE, FloatingAction } from '@/components/ui/FloatingAction';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { MatchCard } from '@/matchCards';
import { useDistanceOrigin } from '@/stadiums';
import { FLOATING_SHADOW } from '@/theme/shadows';

import { useAdjacentDayPrefetch, useMatchDays, useMatches } from '../hooks';
import { findNextMatchDate, getMatchCount } from '../matchDays';
import { useSelectedDate } from '../selectedDateContext';
import { DateStrip } from './DateStrip';
import { MatchesHeader } from './MatchesHeader';
import { MatchListHeader } from './MatchListHeader';
import { NoMatches } from './NoMatches';

type Props = { region: Region };

export function RegionMatches({ region }: Props): ReactNode {
  const navigation = useNavigation();
  const origin = useDistanceOrigin() ?? region;
  const dateSelection = useSelectedDate(region.timeZone);
  const { today, date, selectDate } = dateSelection;
  const [filter, setFilter] = useState<MatchFilter>({});

  const query = { ...filter, region: region.id, date };
  const matchesQuery = useMatches(query);
  const { data: days = [] } = useMatchDays({ ...filter, region: region.id });
  useAdjacentDayPrefetch(query, today);

  const matches = matchesQuery.data && sortMatches(matchesQuery.data, origin);
  const matchCount = matches && !matchesQuery.hasNextPage ? matches.length : getMatchCount(days, date);
  // On a small phone, the floating button would cover the empty, error and offline messages.
  const showsCards = matches ? matches.length > 0 : matchesQuery.isFetching;
  const openCreateMatch = (): void => navigation.navigate('CreateMatch', { date });

  return (
    <Screen
      header={
        <MatchesHeader>
          <DateStrip selection={dateSelection} days={days} />
        </MatchesHeader>
      }
    >
      <PagedList
        // Another date or region starts at the top.
        key={`${region.id}:${date}`}
        query={matchesQuery}
        items={matches}
        bottomPadding={FLOATING_ACTION_CLEARANCE}
        header={
          <MatchListHeader date={date} matchCount={matchCount} filter={filter} onFilterChange={setFilter} />
        }
        renderItem={(match) => (
          <MatchCard match={match} distanceMeters={computeDistanceMeters(origin, match.stadium)} />
        )}
        emptyState={
          <NoMatches
            nextMatchDate={findNextMatchDate(days, date)}
            isFiltered={Boolean(filter.type ?? filter.sport)}
            onCreate={openCreateMatch}
            onSelectDate={selectDate}
            onClearFilter={() => setFilter({})}
          />
        }
      />
      {showsCards && (
        <FloatingAction>
          <View className="rounded-row" style={FLOATING_SHADOW}>
            <IconButton variant="floating" icon="add" label="Create a match" onPress={openCreateMatch} />
          </View>
        </FloatingAction>
      )}
    </Screen>
  );
}
