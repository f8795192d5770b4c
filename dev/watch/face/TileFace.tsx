import { getLocalDate, type TileState, type WatchMatch } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { formatDate, formatTime } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

import { WatchButton } from './WatchButton';
import { WATCH_CLOCK_STYLE, WatchText } from './WatchText';

const STATUS_TEXTS = {
  ready: { title: '● Ready', advice: null },
  not_paired: { title: 'Phone not paired', advice: 'Install Nearpost on your Android phone' },
  no_match: { title: 'No match in 24 hours', advice: null },
  permissions_needed: { title: 'Permissions needed', advice: 'Allow heart rate and location' },
};

function describeMatch({ startAt, timeZone, stadiumName }: WatchMatch, now: Date): string {
  const isToday = getLocalDate(startAt, timeZone) === getLocalDate(now, timeZone);
  return joinDetails(isToday ? 'Today' : formatDate(startAt, 'medium', timeZone), stadiumName);
}

type Props = { tile: TileState; now: Date; onOpen(): void };

export function TileFace({ tile: { status, nextMatch }, now, onOpen }: Props): ReactNode {
  const { title, advice } = STATUS_TEXTS[status];
  const isReady = status === 'ready';

  return (
    <>
      <WatchText weight="bold" color={isReady ? 'primary' : 'accent'}>
        {title}
      </WatchText>
      {nextMatch && (
        <WatchText variant="display" style={WATCH_CLOCK_STYLE}>
          {formatTime(nextMatch.startAt, nextMatch.timeZone)}
        </WatchText>
      )}
      <WatchText color="muted" numberOfLines={2}>
        {advice ?? (nextMatch ? describeMatch(nextMatch, now) : 'Find one on your phone')}
      </WatchText>
      <WatchButton
        label={isReady ? 'Record' : 'Open'}
        variant={isReady ? 'accent' : 'neutral'}
        onPress={onOpen}
      />
    </>
  );
}
