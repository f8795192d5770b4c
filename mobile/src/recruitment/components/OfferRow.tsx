import { getOfferStatus, type Offer } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Crest } from '@/components/ui/Crest';
import { useNow } from '@/lib/useNow';
import { useCurrentUser } from '@/session';

import { describeOffer } from '../labels';
import { RequestCard } from './RequestCard';

type Props = { offer: Offer };

/** Shows the team to the player, and the player to the leader. */
export function OfferRow({ offer }: Props): ReactNode {
  const navigation = useNavigation();
  const isRecipient = useCurrentUser().id === offer.userId;
  const now = useNow();
  const status = getOfferStatus(offer, now);

  return (
    <RequestCard
      leading={isRecipient ? <Crest team={offer.team} /> : <Avatar user={offer.user} />}
      title={isRecipient ? `Offer from ${offer.team.name}` : offer.user.nickname}
      subtitle={describeOffer({ ...offer, status }, now)}
      status={status}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
    />
  );
}
