import { getOfferStatus, type Offer, POSITION_LABELS } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import type { ChipContent } from '@/components/ui/Chip';
import { Crest } from '@/components/ui/Crest';
import { formatDate } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { useNow } from '@/lib/useNow';
import { useCurrentUser } from '@/session';

import { formatTimeLeft, REQUEST_STATUS_CHIPS } from '../labels';
import { RequestCard } from './RequestCard';

const REPLY_CHIP: ChipContent = { label: 'Reply', tone: 'accent' };

type Props = { offer: Offer };

/** Shows the team to the player, and the player to the leader. */
export function OfferRow({ offer }: Props): ReactNode {
  const navigation = useNavigation();
  const isRecipient = useCurrentUser().id === offer.userId;
  const now = useNow();
  const status = getOfferStatus(offer, now);
  const timing =
    status === 'sent' ? formatTimeLeft(offer.expiresAt, now) : formatDate(offer.createdAt, 'short');

  return (
    <RequestCard
      leading={isRecipient ? <Crest team={offer.team} /> : <Avatar user={offer.user} />}
      title={isRecipient ? offer.team.name : offer.user.nickname}
      subtitle={joinDetails(
        isRecipient ? 'Offer to join' : POSITION_LABELS[offer.sport][offer.position],
        timing,
      )}
      chip={isRecipient && status === 'sent' ? REPLY_CHIP : REQUEST_STATUS_CHIPS[status]}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
    />
  );
}
