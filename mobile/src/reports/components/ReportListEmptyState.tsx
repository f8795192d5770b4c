import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useWatchStatus } from '@/records';
import type { WatchStatus } from '@/services';

import { RecordMatchButton } from './RecordMatchButton';

const MESSAGES: Record<WatchStatus, string> = {
  connected: 'Record a match on your watch or this phone, and its report appears here.',
  disconnected:
    'Matches recorded on your watch appear here when it reconnects. You can record on this phone too.',
  not_paired:
    'Record goals and assists on this phone, or add Nearpost to a Wear OS watch for distance and heart rate.',
  unsupported:
    'Record goals and assists on this phone. Distance and heart rate need a Wear OS watch and an Android phone.',
};

export function ReportListEmptyState(): ReactNode {
  const { data: watchStatus } = useWatchStatus();

  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No reports yet"
      message={watchStatus && MESSAGES[watchStatus]}
    >
      <RecordMatchButton />
    </EmptyState>
  );
}
