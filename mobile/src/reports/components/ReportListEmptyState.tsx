import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWatchStatus } from '@/records';
import { useIsRestoreComplete } from '@/recordSync';
import type { WatchStatus } from '@/services';

const MESSAGES: Record<WatchStatus, string> = {
  connected: 'Record a match on your watch or this phone, and its report appears here.',
  disconnected:
    'Matches recorded on your watch appear here when it reconnects. You can record on this phone too.',
  not_paired:
    'Record goals and assists on this phone, or add Nearpost to a Wear OS watch for distance and heart rate.',
  unsupported:
    'Record goals and assists on this phone. Distance and heart rate need a Wear OS watch and an Android phone.',
};

/** On a new phone, the account may hold records that are not restored yet. */
const INCOMPLETE_RESTORE_TEXTS = {
  title: 'No reports on this phone',
  message: 'Any that are in your account appear here as soon as Nearpost connects.',
};

export function ReportListEmptyState(): ReactNode {
  const navigation = useNavigation();
  const { data: watchStatus } = useWatchStatus();
  const isRestoreComplete = useIsRestoreComplete();
  const texts = isRestoreComplete
    ? { title: 'No reports yet', message: watchStatus && MESSAGES[watchStatus] }
    : INCOMPLETE_RESTORE_TEXTS;

  return (
    <EmptyState icon="stats-chart-outline" {...texts}>
      <Button
        label="Record a match"
        icon="stopwatch-outline"
        onPress={() => navigation.navigate('Recorder')}
      />
    </EmptyState>
  );
}
