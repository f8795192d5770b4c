import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { formatDate, formatTime } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

import type { SimulatedWatch } from './simulatedWatch';

type Props = { watch: SimulatedWatch };

export function SavedRecordList({ watch }: Props): ReactNode {
  const savedRecords = useStore(watch.store, (state) => state.savedRecords);
  if (savedRecords.length === 0) return null;

  return (
    <Section title="Saved on the watch">
      <RowGroup>
        {savedRecords.map(({ payload: { record }, isTransferred }) => (
          <Row
            key={record.id}
            title={joinDetails(formatDate(record.startedAt, 'short'), formatTime(record.startedAt))}
            subtitle={isTransferred ? 'Sent to phone' : 'Waiting for phone'}
            action={
              <>
                {isTransferred && (
                  <TextButton label="Send again" onPress={() => watch.resendRecord(record.id)} />
                )}
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  label="Delete from watch"
                  onPress={() => watch.deleteRecord(record.id)}
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
