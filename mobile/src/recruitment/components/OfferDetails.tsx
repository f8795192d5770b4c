import { getOfferStatus, type Offer, POSITION_LABELS, SPORT_LABELS } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateTime } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { useNow } from '@/lib/useNow';
import { useCurrentUser } from '@/session';

import { formatTimeLeft, REQUEST_STATUS_CHIPS } from '../labels';
import { OfferResponseBar } from './OfferResponseBar';
import { OfferWithdrawalBar } from './OfferWithdrawalBar';
import { PlayerRow } from './PlayerRow';

type Props = { offer: Offer; onRefresh(): Promise<unknown> };

export function OfferDetails({ offer, onRefresh }: Props): ReactNode {
  const navigation = useNavigation();
  const isRecipient = useCurrentUser().id === offer.userId;
  const now = useNow();
  const status = getOfferStatus(offer, now);
  const { teamId, sport, expiresAt } = offer;

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {offer.message !== '' && (
          <Section title="From the leader">
            <Card>
              <Text selectable>{offer.message}</Text>
            </Card>
          </Section>
        )}
        <RowGroup>
          {isRecipient ? (
            <Row
              icon="shield-outline"
              title="Meet the team"
              subtitle="Roster, matches and results"
              onPress={() => navigation.navigate('TeamDetail', { teamId }, { pop: true })}
            />
          ) : (
            <PlayerRow player={offer.user} sport={sport} />
          )}
          <Row
            icon="shirt-outline"
            title={POSITION_LABELS[sport][offer.position]}
            subtitle={joinDetails('Offered position', SPORT_LABELS[sport])}
          />
          {status === 'sent' ? (
            <Row
              icon="time-outline"
              tone="accent"
              title={formatTimeLeft(expiresAt, now)}
              subtitle={`Expires ${formatDateTime(expiresAt)}`}
            />
          ) : (
            <Row
              icon="paper-plane-outline"
              title={`Sent ${formatDate(offer.createdAt, 'short')}`}
              trailing={<Chip {...REQUEST_STATUS_CHIPS[status]} />}
            />
          )}
        </RowGroup>
      </ScrollBody>
      {status === 'sent' &&
        (isRecipient ? <OfferResponseBar offer={offer} /> : <OfferWithdrawalBar offer={offer} />)}
    </>
  );
}
