import type { RecordSyncState } from '@nearpost/domain';
import type { ComponentProps, ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';

export const SYNC_STATE_CHIPS: Record<RecordSyncState, ComponentProps<typeof Chip>> = {
  local: { label: 'Local only', tone: 'neutral', icon: 'phone-portrait-outline' },
  pending: { label: 'Pending', tone: 'accent', icon: 'time-outline' },
  synced: { label: 'Synced', tone: 'primary', icon: 'cloud-done-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

type Props = { syncState: RecordSyncState };

export function SyncStateChip({ syncState }: Props): ReactNode {
  return <Chip {...SYNC_STATE_CHIPS[syncState]} />;
}
