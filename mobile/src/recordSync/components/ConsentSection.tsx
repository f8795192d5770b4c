import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { StoredRecord } from '@/records';

import { useHealthConsent, useRevokeConsent } from '../hooks';
import { ConsentSheet } from './ConsentSheet';
import { DataLocationTable } from './DataLocationTable';
import { EarlierRecordsRow } from './EarlierRecordsRow';

type Props = { records: StoredRecord[] };

export function ConsentSection({ records }: Props): ReactNode {
  const { hasConsent, isOptOutPending } = useHealthConsent();
  const revokeConsent = useRevokeConsent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const earlierRecords = records.filter(
    (record) => record.ownerId && record.hasSamples && !record.healthIncluded,
  );
  // The samples of a record in any other state may already be queued.
  const hasUnqueuedSamples = earlierRecords.some(({ syncState }) => syncState === 'synced');

  return (
    <Section title="Health and location">
      {isOptOutPending && !revokeConsent.isPending && (
        <Banner
          icon="lock-closed-outline"
          tone="primary"
          message="Heart rate and GPS uploads have stopped on this phone. Your other phones stop once this one is back online."
        />
      )}
      <RowGroup>
        <SwitchRow
          title="Upload heart rate and GPS"
          subtitle="Optional. Only you can see them."
          value={hasConsent}
          onChange={(isOn) => (isOn ? setIsSheetOpen(true) : revokeConsent.mutate())}
        />
        {hasConsent && hasUnqueuedSamples && <EarlierRecordsRow recordCount={earlierRecords.length} />}
        <View className="gap-3 py-3.5">
          <DataLocationTable
            areSamplesOnServer={hasConsent || records.some(({ healthIncluded }) => healthIncluded)}
          />
          <Text variant="caption" color="muted">
            Your records stay on your watch and phone either way, even if you delete the server copies.
          </Text>
        </View>
      </RowGroup>
      {isSheetOpen && (
        <ConsentSheet earlierRecordCount={earlierRecords.length} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
