import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Crest } from '@/components/ui/Crest';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FittedText } from '@/components/ui/FittedText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { OfferDetails } from '../components/OfferDetails';
import { useOffer } from '../hooks';

export function OfferScreen({ route }: ScreenProps<'Offer'>): ReactNode {
  const offerQuery = useOffer(route.params.offerId);
  const team = offerQuery.data?.team;

  return (
    <Screen
      header={
        <DetailHeader title="Offer to join" isHero={team !== undefined}>
          {team && (
            <View className="items-center gap-2.5 pb-1">
              <Crest team={team} size={72} />
              <FittedText
                variant="title"
                weight="extrabold"
                color="on-chrome"
                numberOfLines={2}
                className="text-center"
              >
                {team.name}
              </FittedText>
            </View>
          )}
        </DetailHeader>
      }
    >
      <QueryView query={offerQuery}>
        {(offer) => <OfferDetails offer={offer} onRefresh={offerQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
