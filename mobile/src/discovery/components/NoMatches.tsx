import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { formatLocalDate } from '@/lib/dateFormats';

type Props = {
  nextMatchDate: string | undefined;
  isFiltered: boolean;
  onCreate(): void;
  onSelectDate(date: string): void;
  onClearFilter(): void;
};

export function NoMatches({
  nextMatchDate,
  isFiltered,
  onCreate,
  onSelectDate,
  onClearFilter,
}: Props): ReactNode {
  return (
    <EmptyState
      icon="football-outline"
      title="No matches on this date"
      message={isFiltered ? 'Nothing fits your filters.' : 'Post one for players nearby.'}
    >
      <Button label="Create a match" icon="add" onPress={onCreate} />
      {isFiltered && <Button label="Clear filters" variant="secondary" onPress={onClearFilter} />}
      {nextMatchDate !== undefined && (
        <TextButton
          label={`Next match: ${formatLocalDate(nextMatchDate, 'medium')}`}
          onPress={() => onSelectDate(nextMatchDate)}
        />
      )}
    </EmptyState>
  );
}
