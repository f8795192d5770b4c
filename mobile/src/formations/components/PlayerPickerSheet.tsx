import { POSITION_LABELS, type Sport, type UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { joinDetails } from '@/lib/textFormats';

export type PlayerPicker = {
  title: string;
  groups: { title: string; players: UserSummary[] }[];
  onSelect(userId: string): void;
  onMoveToBench?(): void;
};

type Props = PlayerPicker & { sport: Sport; onClose(): void };

export function PlayerPickerSheet({
  title,
  groups,
  sport,
  onSelect,
  onMoveToBench,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {onMoveToBench && <Button label="Move to the bench" variant="secondary" onPress={onMoveToBench} />}
      {groups
        .filter(({ players }) => players.length > 0)
        .map((group) => (
          <Section key={group.title} title={group.title}>
            <RowGroup>
              {group.players.map((player) => (
                <Row
                  key={player.id}
                  leading={<Avatar user={player} />}
                  title={player.nickname}
                  subtitle={joinDetails(
                    ...player.positions.map((position) => POSITION_LABELS[sport][position]),
                  )}
                  trailing={null}
                  onPress={() => onSelect(player.id)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
    </Sheet>
  );
}
