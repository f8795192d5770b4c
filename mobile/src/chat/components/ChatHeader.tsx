import { getMatchTitle, type MatchType } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDate, formatTime, getTimeZoneLabel } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { useMatch } from '@/matches';

const AUDIENCE_NOTES: Record<MatchType, string> = {
  general: 'Only the host and approved players can read this',
  team: 'Both teams can read this chat',
};

type Props = { matchId: string; onViewMatch(): void };

export function ChatHeader({ matchId, onViewMatch }: Props): ReactNode {
  const { data: match } = useMatch(matchId);
  if (!match) return <DetailHeader title="Match chat" />;

  const { startAt } = match;
  const { timeZone } = match.stadium;
  return (
    <>
      <DetailHeader
        title={getMatchTitle(match)}
        subtitle={joinDetails(
          formatDate(startAt, 'medium', timeZone),
          formatTime(startAt, timeZone),
          getTimeZoneLabel(startAt, timeZone),
        )}
        action={<IconButton icon="football-outline" label="Match details" onPress={onViewMatch} />}
      />
      <View className="flex-row items-center justify-center gap-1.5 border-b border-border bg-inset px-3 py-1.5">
        <Icon name="people-outline" size={14} color="muted" />
        <Text variant="micro" color="muted" className="shrink">
          {AUDIENCE_NOTES[match.type]}
        </Text>
      </View>
    </>
  );
}
