import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { joinDetails } from '@/lib/textFormats';
import type { StoredRecord } from '@/records';

import { SYNC_STATE_CHIPS, SyncStateChip } from './SyncStateChip';

const UPLOADED_CHIP = { label: 'Health data uploaded', icon: 'heart-outline' } as const;
const NOT_UPLOADED_CHIP = { label: 'Health data not uploaded', icon: 'lock-closed-outline' } as const;

type Props = { record: StoredRecord };

/** Shows where a record's events and samples are, and opens Report Sync. */
export function RecordSyncBadges({ record: { syncState, hasSamples, healthIncluded } }: Props): ReactNode {
  const navigation = useNavigation();
  // "Local only" already says that nothing is uploaded.
  const hasHealthChip = syncState !== 'local' && (hasSamples || healthIncluded);
  const healthChip = healthIncluded ? UPLOADED_CHIP : NOT_UPLOADED_CHIP;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(SYNC_STATE_CHIPS[syncState].label, hasHealthChip && healthChip.label)}
      accessibilityHint="Opens report sync"
      onPress={() => navigation.navigate('ReportSync')}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-1.5 py-2 active:opacity-70"
    >
      <SyncStateChip syncState={syncState} />
      {hasHealthChip && <Chip {...healthChip} />}
    </Pressable>
  );
}
