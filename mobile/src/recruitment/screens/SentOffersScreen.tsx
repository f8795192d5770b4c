import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useTeam } from '@/teams';

import { OfferRow } from '../components/OfferRow';
import { useSentOffers } from '../hooks';

export function SentOffersScreen({ navigation, route }: ScreenProps<'SentOffers'>): ReactNode {
  const { teamId } = route.params;
  const { data: team } = useTeam(teamId);
  const offersQuery = useSentOffers(teamId);

  return (
    <Screen header={<DetailHeader title="Sent offers" subtitle={team?.name} />}>
      <PagedList
        query={offersQuery}
        items={offersQuery.data}
        renderItem={(offer) => <OfferRow offer={offer} />}
        emptyState={
          <EmptyState
            icon="paper-plane-outline"
            title="No offers yet"
            message="Find a free agent and invite them to join."
          >
            <Button label="Open FA Scout" onPress={() => navigation.navigate('Scout', { teamId })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
