import { type ReactNode, useState } from 'react';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatCount } from '@/lib/numberFormats';
import { type ImportFailure, useImportFailures, useRecordServices } from '@/records';

/** Reports the entries that are still in the watch inbox. */
export function ImportFailureBanners(): ReactNode {
  const { importer } = useRecordServices();
  const failures = useImportFailures();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const discard = useSingleFlightMutation({
    mutationFn: () => importer.discardMalformedEntries(),
    onSuccess: () => setIsSheetOpen(false),
  });

  function formatEntryCount(failure: ImportFailure): string {
    return formatCount(failures.filter((other) => other === failure).length, 'watch record');
  }

  return (
    <>
      {failures.includes('storage_error') && (
        <Banner
          icon="warning-outline"
          message={`${formatEntryCount('storage_error')} couldn’t be saved yet. Check this phone’s free space.`}
          action={{ label: 'Retry', onPress: () => void importer.importInbox() }}
        />
      )}
      {failures.includes('newer_version') && (
        <Banner
          icon="arrow-up-circle-outline"
          message={`Update Nearpost on this phone to open ${formatEntryCount('newer_version')}. Nothing is lost.`}
        />
      )}
      {failures.includes('malformed') && (
        <Banner
          icon="warning-outline"
          message={`${formatEntryCount('malformed')} couldn’t be read. Try “Send again” on your watch.`}
          action={{ label: 'Discard', onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title="Discard unreadable data?"
          message="It’s deleted from this phone. Your reports, and the records on your watch, stay as they are."
          confirmLabel="Discard data"
          isLoading={discard.isPending}
          onConfirm={discard.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
