import { computeDistanceMeters, type Match } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';
import { useDistanceOrigin } from '@/stadiums';

import { openDirections } from '../../externalLinks';

type Props = { match: Match };

export function MatchFacts({ match: { stadium, feeNote } }: Props): ReactNode {
  const origin = useDistanceOrigin();
  const distance = origin && formatDistance(computeDistanceMeters(origin, stadium));
  const isNarrowScreen = useIsNarrowScreen();
  const directionsProps = { label: 'Directions', onPress: () => openDirections(stadium) };

  return (
    <RowGroup>
      <Row
        icon="location-outline"
        title={joinDetails(stadium.name, !isNarrowScreen && distance)}
        subtitle={joinDetails(isNarrowScreen && distance, stadium.address)}
        action={
          isNarrowScreen ? (
            <IconButton variant="tinted" icon="navigate-outline" {...directionsProps} />
          ) : (
            <TextButton {...directionsProps} />
          )
        }
      />
      {feeNote !== '' && <Row icon="cash-outline" title={feeNote} subtitle="Fee set by the host" />}
    </RowGroup>
  );
}
