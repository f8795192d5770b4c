import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/lib/numberFormats';

import { useUploadEarlierSamples } from '../hooks';

type Props = { recordCount: number };

export function EarlierRecordsRow({ recordCount }: Props): ReactNode {
  const upload = useUploadEarlierSamples();
  const title = formatCount(recordCount, 'earlier record');

  return (
    <Row
      title={title}
      subtitle="Heart rate and GPS not uploaded"
      action={
        <TextButton
          label="Upload"
          accessibilityLabel={`Upload ${title}`}
          isDisabled={upload.isPending}
          onPress={upload.mutate}
        />
      }
    />
  );
}
