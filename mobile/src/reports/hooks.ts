import { buildGpx, type SampleSeries } from '@nearpost/domain';
import { type UseMutationResult } from '@tanstack/react-query';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import type { StoredRecord } from '@/records';
import { useServices } from '@/services';

import { getRecordLocalDate, getRecordTitle } from './labels';

export function useExportGpx(record: StoredRecord): UseMutationResult<void, Error, SampleSeries> {
  const { fileSharer } = useServices();
  return useSingleFlightMutation({
    mutationFn: (samples) =>
      fileSharer.shareFile({
        name: `nearpost-${getRecordLocalDate(record)}.gpx`,
        mimeType: 'application/gpx+xml',
        uniformTypeIdentifier: 'com.topografix.gpx',
        text: buildGpx(record, samples, getRecordTitle(record)),
      }),
  });
}
