import { type ReactNode, useState } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/lib/numberFormats';

import { useGrantConsent } from '../hooks';

type Props = { earlierRecordCount: number; onClose(): void };

export function ConsentSheet({ earlierRecordCount, onClose }: Props): ReactNode {
  const grantConsent = useGrantConsent();
  const [shouldUploadEarlier, setShouldUploadEarlier] = useState(false);

  return (
    <ConfirmSheet
      variant="primary"
      title="Upload heart rate and GPS?"
      message="For records that arrive from now on, Nearpost’s server keeps a copy, so your full reports come back on a new phone."
      confirmLabel="Allow upload"
      isLoading={grantConsent.isPending}
      onConfirm={() => grantConsent.mutate({ shouldUploadEarlier }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <RowGroup>
        <Row icon="heart-outline" title="Heart rate" subtitle="Every reading while you play, with its time" />
        <Row icon="navigate-outline" title="GPS track" subtitle="Your exact position, about once a second" />
        <Row
          icon="lock-closed-outline"
          title="Only you can see them"
          subtitle="Turn this off or delete the copies at any time"
        />
      </RowGroup>
      {earlierRecordCount > 0 && (
        <RowGroup>
          <CheckboxRow
            title={`Also upload ${formatCount(earlierRecordCount, 'earlier record')}`}
            value={shouldUploadEarlier}
            onChange={setShouldUploadEarlier}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
