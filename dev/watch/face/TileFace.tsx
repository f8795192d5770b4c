import { DAY_MS, getLocalDate, type TileState, type WatchMatch } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { formatDate, formatTime } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

import { WatchButton } from './WatchButton';
import { WATCH_CLOCK_STYLE, WatchText } from './WatchText';

const STATUS_TEXTS = {
  ready: { title: '● Ready', color: 'primary', advice: null },
  not_paired: {
    title: 'Phone not paired',
    color: 'accent',
    advice: 'Install Nearpost on your Android phone',
  },
  no_match: { title: 'No match in 24 hours', color: 'muted', advice: null },
  permissions_needed: {
    title: 'Permissions needed',
    color: 'accent',
    advice: 'Allow heart rate and location',
  },
} as const;

function describeDay({ startAt, timeZone }: WatchMatch, now: Date): string {
  const offsetMs = Date.parse(getLocalDate(startAt, timeZone)) - Date.parse(getLocalDate(now, timeZone));
  if (offsetMs === 0) return 'Today';
  return offsetMs === DAY_MS ? 'Tomorrow' : formatDate(startAt, 'medium', timeZone);
}

function describeNextMatch(match: WatchMatch | null, isSignedIn: boolean, now: Date): string {
  if (!isSignedIn) return 'Sign in on your phone';
  return match ? joinDetails(describeDay(match, now), match.stadiumName) : 'Find one on your phone';
}

type Props = { tile: TileState; isSignedIn: boolean; now: Date; onOpen(): void };

export function TileFace({ tile: { status, nextMatch }, isSignedIn, now, onOpen }: Props): ReactNode {
  const { title, color, advice } = STATUS_TEXTS[status];
  const isReady = status === 'ready';

  return (
    <>
      <WatchText weight="bold" color={color}>
        {title}
      </WatchText>
      {nextMatch && (
        <WatchText variant="display" style={WATCH_CLOCK_STYLE}>
          {formatTime(nextMatch.startAt, nextMatch.timeZone)}
        </WatchText>
      )}
      <WatchText color="muted" numberOfLines={2}>
        {advice ?? describeNextMatch(nextMatch, isSignedIn, now)}
      </WatchText>
      <WatchButton
        label={isReady ? 'Record' : 'Open'}
        variant={isReady ? 'accent' : 'neutral'}
        onPress={onOpen}
      />
    </>
  );
}
