import type { MatchReport } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { StoredRecord } from '@/records';

const NOTES = {
  phone: {
    icon: 'phone-portrait-outline',
    title: 'Recorded on a phone',
    subtitle: 'A Wear OS watch adds distance, sprints, heart rate and a heat map.',
  },
  onServer: {
    icon: 'cloud-download-outline',
    title: 'Heart rate and GPS haven’t downloaded yet',
    subtitle: 'They appear here once this report has synced.',
  },
  onWatch: {
    icon: 'watch-outline',
    title: 'Heart rate and GPS aren’t on this phone',
    subtitle: 'If your watch recorded them, choose Send again on the watch.',
  },
  noSensors: {
    icon: 'watch-outline',
    title: 'No heart rate or GPS',
    subtitle: 'If your watch has these sensors, allow heart rate and location before your next match.',
  },
  noGps: {
    icon: 'navigate-outline',
    title: 'No GPS for this match',
    subtitle: 'Distance, sprints and the heat map need location on your watch and an outdoor pitch.',
  },
  noHeartRate: {
    icon: 'heart-outline',
    title: 'No heart rate for this match',
    subtitle: 'Allow heart rate on your watch, and wear it snugly.',
  },
} as const;

function getNoteName(record: StoredRecord, report: MatchReport): keyof typeof NOTES | null {
  const hasGps = report.distanceMeters !== null;
  const hasHeartRate = report.averageHeartRate !== null;
  const isRestoredWithoutSamples = record.arrivedAt === null && !record.hasSamples;

  if (hasGps) return hasHeartRate ? null : 'noHeartRate';
  if (hasHeartRate) return 'noGps';
  if (record.source === 'phone') return 'phone';
  if (isRestoredWithoutSamples) return record.healthIncluded ? 'onServer' : 'onWatch';
  return 'noSensors';
}

type Props = { record: StoredRecord; report: MatchReport };

/** Says why a chart is absent. */
export function MissingSensorsNote({ record, report }: Props): ReactNode {
  const noteName = getNoteName(record, report);
  if (!noteName) return null;

  return (
    <RowGroup>
      <Row tone="neutral" {...NOTES[noteName]} />
    </RowGroup>
  );
}
