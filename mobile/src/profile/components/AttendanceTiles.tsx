import type { AttendanceCounts } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/ui/StatTile';

type Props = { attendance: AttendanceCounts | undefined };

export function AttendanceTiles({ attendance }: Props): ReactNode {
  const { playedCount = '–', noShowCount = '–' } = attendance ?? {};

  return (
    <>
      <StatTile label="Played" value={playedCount} />
      <StatTile label={noShowCount === 1 ? 'No-show' : 'No-shows'} value={noShowCount} />
    </>
  );
}
