import type { Sport, Team } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { TeamSearch } from './TeamSearch';

type Props = { sport: Sport; onSelect(team: Team): void; onClose(): void };

export function TeamPickerSheet({ sport, onSelect, onClose }: Props): ReactNode {
  function selectTeam(team: Team): void {
    onSelect(team);
    onClose();
  }

  return (
    <Sheet title="Invite an opponent" isFullHeight onClose={onClose}>
      <TeamSearch sport={sport} onSelect={selectTeam} />
    </Sheet>
  );
}
