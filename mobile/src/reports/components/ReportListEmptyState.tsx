import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWatchStatus } from '@/records';
import type { WatchStatus } from '@/services';

const MESSAGES: Record<WatchStatus, string> = {
  connected: 'Record a match on your watch and its report appears here. You can record on this phone too.',
  disconnected:
    'Matches recorded on your watch appear here when it reconnects. You can record on this phone too.',
  not_paired:
    'Record goals and assists on this phone, or add Nearpost to a Wear OS watch for distance and heart rate.',
  unsupported:
    'Record goals and assists on this phone. Distance and heart rate need a Wear OS watch and an Android phone.',
};

export function ReportListEmptyState(): ReactNode {
  const navigation = useNavigation();
  const { data: watchStatus } = useWatchStatus();

  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No reports yet"
      message={watchStatus && MESSAGES[watchStatus]}
    >
      <Button
        label="Record a match"
        icon="stopwatch-outline"
        onPress={() => navigation.navigate('Recorder')}
      />
    </EmptyState>
  );
}
