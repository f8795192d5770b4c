import type { TeamResult } from '@nearpost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Crest } from '@/components/ui/Crest';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/lib/dateFormats';

import { OUTCOME_CHIPS } from '../labels';

type Props = { result: TeamResult };

export function TeamResultRow({ result }: Props): ReactNode {
  const navigation = useNavigation();
  const { label, tone } = OUTCOME_CHIPS[result.outcome];

  return (
    <Row
      leading={<Crest team={result.opponent} size={36} />}
      title={result.opponent.name}
      subtitle={formatDate(result.startAt, 'medium', result.timeZone)}
      trailing={<Chip label={`${label} ${result.goalsFor}–${result.goalsAgainst}`} tone={tone} />}
      onPress={() => navigation.dispatch(StackActions.push('MatchDetail', { matchId: result.matchId }))}
    />
  );
}
