import { DAY_MS } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { formatDate, formatTime } from '@/lib/dateFormats';
import { useNow } from '@/lib/useNow';
import type { StoredRecord } from '@/records';
import type { WatchStatus } from '@/services';

/** Beyond this age, a weekday alone is ambiguous. */
const MAX_WEEKDAY_AGE_MS = 6 * DAY_MS;

const WATCH_STATUS_TEXTS: Record<WatchStatus, { title: string; advice?: string }> = {
  connected: { title: 'Watch connected' },
  disconnected: {
    title: 'Watch not connected',
    advice: 'Records wait on your watch until it’s near this phone.',
  },
  not_paired: { title: 'No watch found', advice: 'Pair a Wear OS watch and install Nearpost on it.' },
  unsupported: {
    title: 'A Wear OS watch is needed',
    advice: 'Heart rate and GPS come from a Wear OS watch paired with an Android phone.',
  },
};

function describeLastArrival(records: StoredRecord[], now: Date): string {
  const arrivalTimes = records.flatMap(({ source, arrivedAt }) =>
    source === 'watch' && arrivedAt ? arrivedAt : [],
  );
  const arrivedAt = arrivalTimes.sort().at(-1);
  if (!arrivedAt) return 'Records arrive here after each match';

  const isRecent = now.getTime() - Date.parse(arrivedAt) < MAX_WEEKDAY_AGE_MS;
  return `Last record arrived ${formatDate(arrivedAt, isRecent ? 'weekday' : 'short')} ${formatTime(arrivedAt)}`;
}

type Props = { status: WatchStatus; records: StoredRecord[] };

export function WatchStatusRow({ status, records }: Props): ReactNode {
  const now = useNow();
  const { title, advice } = WATCH_STATUS_TEXTS[status];

  return (
    <Row
      icon="watch-outline"
      tone={status === 'connected' ? 'primary' : 'neutral'}
      title={title}
      subtitle={advice ?? describeLastArrival(records, now)}
    />
  );
}
