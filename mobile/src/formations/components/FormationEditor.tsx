import {
  changeLineupPreset,
  findEmptySpotIndex,
  type Formation,
  listFormationSpots,
  moveLineupPlayer,
  type UserSummary,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { playImpactHaptic } from '@/lib/haptics';
import { GUTTER } from '@/theme/measures';

import { useLineupDraft } from '../hooks';
import { usePlayerDrag } from '../usePlayerDrag';
import { Bench } from './Bench';
import { BenchPlayer } from './BenchPlayer';
import { DraggablePlayer } from './DraggablePlayer';
import { DragPreview } from './DragPreview';
import { EditableCell } from './EditableCell';
import { Pitch, type PitchCell } from './Pitch';
import { type PlayerPicker, PlayerPickerSheet } from './PlayerPickerSheet';
import { PresetChips } from './PresetChips';
import { SaveBar } from './SaveBar';

type Props = { formation: Formation };

export function FormationEditor({ formation }: Props): ReactNode {
  const draft = useLineupDraft(formation);
  const { lineup, setLineup } = draft;
  const [picker, setPicker] = useState<PlayerPicker | null>(null);
  const placedPlayers = formation.players.filter(({ id }) => lineup.userIds.includes(id));
  const benchPlayers = formation.players.filter(({ id }) => !lineup.userIds.includes(id));

  function movePlayer(userId: string, spotIndex: number | null): void {
    setLineup(moveLineupPlayer(lineup, userId, spotIndex));
    setPicker(null);
    playImpactHaptic();
  }

  function openCellPicker({ label, spotIndex, player }: PitchCell): void {
    setPicker({
      title: player ? `${label}: ${player.nickname}` : label,
      groups: [
        { title: 'From the bench', players: benchPlayers },
        { title: 'From the pitch', players: placedPlayers.filter(({ id }) => id !== player?.id) },
      ],
      onSelect: (userId) => movePlayer(userId, spotIndex),
      onMoveToBench: player && (() => movePlayer(player.id, null)),
    });
  }

  function placeBenchPlayer(player: UserSummary): void {
    const spotIndex = findEmptySpotIndex(lineup, player);
    if (spotIndex !== null) return movePlayer(player.id, spotIndex);
    setPicker({
      title: `Bring on ${player.nickname}`,
      groups: [{ title: 'In place of', players: placedPlayers }],
      onSelect: (userId) => movePlayer(player.id, lineup.userIds.indexOf(userId)),
    });
  }

  const drag = usePlayerDrag(listFormationSpots(lineup.preset), movePlayer);
  const { pitchRef } = drag;

  return (
    <>
      <PresetChips
        sport={formation.sport}
        value={lineup.preset}
        onChange={(preset) => setLineup(changeLineupPreset(lineup, preset))}
      />
      <Animated.View ref={pitchRef} collapsable={false} style={styles.pitch}>
        <Pitch
          formation={formation}
          lineup={lineup}
          renderCell={(cell) => <EditableCell cell={cell} drag={drag} onPress={() => openCellPicker(cell)} />}
        />
        <DragPreview drag={drag} />
      </Animated.View>
      <Bench
        title="Drag or tap to place"
        players={benchPlayers}
        renderPlayer={(player) => (
          <DraggablePlayer
            player={player}
            drag={drag}
            label={`Place ${player.nickname}`}
            isInScrollView
            onPress={() => placeBenchPlayer(player)}
          >
            <BenchPlayer player={player} />
          </DraggablePlayer>
        )}
      />
      <SaveBar draft={draft} isShared={formation.updatedAt !== null} />
      {picker && <PlayerPickerSheet {...picker} onClose={() => setPicker(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // zIndex draws the drag preview above the bench.
  pitch: { flex: 1, marginHorizontal: GUTTER, zIndex: 1 },
});
