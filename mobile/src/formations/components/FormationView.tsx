import { buildLineup, type Formation } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/dateFormats';
import { useCurrentUser } from '@/session';

import { Bench } from './Bench';
import { BenchPlayer } from './BenchPlayer';
import { EmptyMarker } from './EmptyMarker';
import { Pitch } from './Pitch';
import { PitchScrollView } from './PitchScrollView';
import { PlayerMarker } from './PlayerMarker';

type Props = { formation: Formation };

/** The read-only pitch, with the reader's own marker highlighted. */
export function FormationView({ formation }: Props): ReactNode {
  const user = useCurrentUser();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { matchId, updatedAt } = formation;
  const lineup = buildLineup(formation);

  if (!updatedAt) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No formation yet"
        message="It appears here once the leader shares it."
      >
        <Button
          label="Open the chat"
          variant="secondary"
          onPress={() => navigation.navigate('ChatRoom', { matchId })}
        />
      </EmptyState>
    );
  }

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <PitchScrollView>
        <View className="flex-row items-center justify-between gap-3 px-gutter py-3">
          <Chip label={formation.preset} tone="accent" />
          <Text variant="caption" color="muted" className="shrink">
            Shared {formatDateTime(updatedAt)}
          </Text>
        </View>
        <View className="grow px-gutter">
          <Pitch
            formation={formation}
            lineup={lineup}
            renderCell={({ label, shortLabel, player, markerSize }) => (
              <View accessible aria-label={`${label}: ${player?.nickname ?? 'empty'}`}>
                {player ? (
                  <PlayerMarker player={player} size={markerSize} isHighlighted={player.id === user.id} />
                ) : (
                  <EmptyMarker label={shortLabel} size={markerSize} />
                )}
              </View>
            )}
          />
        </View>
        <Bench
          title="Bench"
          players={formation.players.filter(({ id }) => !lineup.userIds.includes(id))}
          renderPlayer={(player) => <BenchPlayer player={player} />}
        />
      </PitchScrollView>
    </View>
  );
}
