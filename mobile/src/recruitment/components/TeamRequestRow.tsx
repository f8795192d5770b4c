import type { TeamRequest } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Crest } from '@/components/ui/Crest';
import { formatDate } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

import { REQUEST_STATUS_CHIPS } from '../labels';
import { OfferRow } from './OfferRow';
import { RequestCard } from './RequestCard';

type Props = { request: TeamRequest };

/** One of the user's own offers or team applications. */
export function TeamRequestRow({ request }: Props): ReactNode {
  const navigation = useNavigation();
  if (request.kind === 'offer') return <OfferRow offer={request} />;

  return (
    <RequestCard
      leading={<Crest team={request.team} />}
      title={request.team.name}
      subtitle={joinDetails('Asked to join', formatDate(request.createdAt, 'short'))}
      chip={REQUEST_STATUS_CHIPS[request.status]}
      onPress={() => navigation.navigate('TeamDetail', { teamId: request.teamId })}
    />
  );
}
