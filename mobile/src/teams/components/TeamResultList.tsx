import type { TeamResult } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';

import { TeamResultRow } from './TeamResultRow';

type Props = { results: TeamResult[] };

export function TeamResultList({ results }: Props): ReactNode {
  return (
    <RowGroup>
      {results.map((result) => (
        <TeamResultRow key={result.matchId} result={result} />
      ))}
    </RowGroup>
  );
}
