import type { FreeAgent, SlotPosition } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/navigation/routes';
import { useTeam } from '@/teams';

import { FreeAgentCard } from '../components/FreeAgentCard';
import { OfferSheet } from '../components/OfferSheet';
import { RegionHeader } from '../components/RegionHeader';
import { useFreeAgents } from '../hooks';
import { buildPositionOptions } from '../labels';

export function ScoutScreen({ navigation, route }: ScreenProps<'Scout'>): ReactNode {
  const { teamId } = route.params;
  const teamQuery = useTeam(teamId);
  const [region, setRegion] = useState<string>();
  const [positionFilter, setPositionFilter] = useState<SlotPosition>('ANY');
  const [recipient, setRecipient] = useState<FreeAgent | null>(null);
  const position = positionFilter === 'ANY' ? undefined : positionFilter;
  const freeAgentsQuery = useFreeAgents(teamId, { region, position });

  return (
    <Screen
      header={
        <RegionHeader
          title="FA Scout"
          regionId={region ?? teamQuery.data?.region}
          onRegionChange={setRegion}
        />
      }
    >
      <QueryView query={teamQuery}>
        {(team) => (
          <>
            <PagedList
              query={freeAgentsQuery}
              items={freeAgentsQuery.data}
              header={
                <SegmentedControl
                  label="Filter by position"
                  options={buildPositionOptions(team.sport)}
                  value={positionFilter}
                  onChange={setPositionFilter}
                />
              }
              renderItem={(freeAgent) => (
                <FreeAgentCard
                  freeAgent={freeAgent}
                  sport={team.sport}
                  onSendOffer={() => setRecipient(freeAgent)}
                />
              )}
              emptyState={
                <EmptyState
                  icon="telescope-outline"
                  title="No free agents here"
                  message="Try another position or region, or let players come to you."
                >
                  <Button
                    label="Write a recruit post"
                    onPress={() => navigation.navigate('RecruitPost', { teamId })}
                  />
                </EmptyState>
              }
            />
            {recipient && (
              <OfferSheet
                team={team}
                freeAgent={recipient}
                defaultPosition={position ?? recipient.positions[0] ?? 'ANY'}
                onClose={() => setRecipient(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
