import { getMatchTitle, type MatchType } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatStartDateTime, useMatch } from '@/matches';

const AUDIENCE_NOTES: Record<MatchType, string> = {
  general: 'Only the host and approved players can read this',
  team: 'Both teams can read this chat',
};

type Props = { matchId: string; onViewMatch(): void };

export function ChatHeader({ matchId, onViewMatch }: Props): ReactNode {
  const { data: match } = useMatch(matchId);
  if (!match) return <DetailHeader title="Match chat" />;

  return (
    <>
      <DetailHeader
        title={getMatchTitle(match)}
        subtitle={formatStartDateTime(match)}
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
