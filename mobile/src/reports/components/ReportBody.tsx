import { buildMatchReport, type SampleSeries } from '@nearpost/domain';
import { type ReactNode, useMemo } from 'react';

import { ScrollBody } from '@/components/ui/ScrollBody';
import type { StoredRecord } from '@/records';

import { HeartRateCard } from './HeartRateCard';
import { HeatMapCard } from './HeatMapCard';
import { MissingSensorsNote } from './MissingSensorsNote';
import { ReportStats } from './ReportStats';
import { TimelineSection } from './TimelineSection';
import { UnownedRecordCard } from './UnownedRecordCard';

type Props = { record: StoredRecord; samples: SampleSeries | null };

export function ReportBody({ record, samples }: Props): ReactNode {
  const { startedAt, endedAt, segments, events } = record;
  // `record` changes with its sync state, which must not rebuild the charts.
  const report = useMemo(
    () => buildMatchReport({ startedAt, endedAt, segments, events }, samples),
    [startedAt, endedAt, segments, events, samples],
  );

  return (
    <ScrollBody>
      {record.ownerId === null && <UnownedRecordCard record={record} />}
      <ReportStats report={report} />
      <HeartRateCard report={report} />
      {report.heatMap && <HeatMapCard heatMap={report.heatMap} />}
      <TimelineSection segments={report.segments} />
      <MissingSensorsNote record={record} report={report} />
    </ScrollBody>
  );
}
