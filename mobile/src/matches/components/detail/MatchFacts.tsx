import { computeDistanceMeters, type Match } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';
import { useDistanceOrigin } from '@/stadiums';

import { openDirections } from '../../externalLinks';

type Props = { match: Match };

export function MatchFacts({ match: { stadium, feeNote } }: Props): ReactNode {
  const origin = useDistanceOrigin();

  return (
    <RowGroup>
      <Row
        icon="location-outline"
        title={joinDetails(stadium.name, origin && formatDistance(computeDistanceMeters(origin, stadium)))}
        subtitle={stadium.address}
        action={<TextButton label="Directions" onPress={() => openDirections(stadium)} />}
      />
      {feeNote !== '' && <Row icon="cash-outline" title={feeNote} subtitle="Fee set by the host" />}
    </RowGroup>
  );
}
