import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/useIsOnline';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRestoreStatus } from '@/recordSync';

import { RecordMatchButton } from './RecordMatchButton';
import { ReportListEmptyState } from './ReportListEmptyState';

/** A signed-in user's empty list. On a new phone, their account may hold records that are not restored yet. */
export function RestoreFallback(): ReactNode {
  const restoreStatus = useRestoreStatus();
  const isOnline = useIsOnline();
  if (restoreStatus === 'succeeded') return <ReportListEmptyState />;
  if (restoreStatus === 'pending' && isOnline) return <Skeleton />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="No reports on this phone"
      message="Any in your account appear here once Nearpost reconnects. You can still record."
    >
      <RecordMatchButton />
    </EmptyState>
  );
}
