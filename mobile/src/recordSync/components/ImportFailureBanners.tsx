import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/numberFormats';
import { type ImportFailure, useRecordServices } from '@/records';

const MESSAGE_BUILDERS: Record<ImportFailure, (countedRecords: string) => string> = {
  newer_version: (countedRecords) =>
    `Update Nearpost on this phone to open ${countedRecords}. Nothing is lost.`,
  malformed: (countedRecords) => `${countedRecords} couldn’t be read. Try “Send again” on your watch.`,
  storage_error: (countedRecords) => `${countedRecords} couldn’t be saved yet. Free up space on this phone.`,
};

/** Reports the entries that are still in the watch inbox. */
export function ImportFailureBanners(): ReactNode {
  const { importer } = useRecordServices();
  const failures = useStore(importer.failures);

  return [...new Set(failures)].map((failure) => {
    const entryCount = failures.filter((other) => other === failure).length;
    return (
      <Banner
        key={failure}
        icon="warning-outline"
        message={MESSAGE_BUILDERS[failure](formatCount(entryCount, 'watch record'))}
        action={
          failure === 'storage_error'
            ? { label: 'Try again', onPress: () => void importer.importInbox() }
            : undefined
        }
      />
    );
  });
}
