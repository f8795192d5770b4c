import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import type { ChipContent } from '@/components/ui/Chip';
import { StatusSummary } from '@/components/ui/StatusSummary';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  chip: ChipContent;
  onPress(): void;
};

export function RequestCard({ leading, title, subtitle, chip, onPress }: Props): ReactNode {
  return (
    <Card
      variant="row"
      accessibilityLabel={`${title}, ${subtitle}, ${chip.label}`}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      {leading}
      <StatusSummary title={title} subtitle={subtitle} chip={chip} />
    </Card>
  );
}
