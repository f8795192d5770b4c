import {
  addLineupPlayer,
  changeLineupPreset,
  type Formation,
  type Lineup,
  listFormationSpots,
  moveLineupPlayer,
  type UserSummary,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { playImpactHaptic } from '@/lib/haptics';
import type { StoredValue } from '@/session';
import { GUTTER } from '@/theme/measures';

import { useLineupDraft } from '../hooks';
import { usePlayerDrag } from '../usePlayerDrag';
import { Bench } from './Bench';
import { BenchPlayer } from './BenchPlayer';
import { DraggablePlayer } from './DraggablePlayer';
import { DragPreview } from './DragPreview';
import { EditableCell } from './EditableCell';
import { Pitch, type PitchCell } from './Pitch';
import { PitchScrollView } from './PitchScrollView';
import { type PlayerPicker, PlayerPickerSheet } from './PlayerPickerSheet';
import { PresetChips } from './PresetChips';
import { SaveBar } from './SaveBar';

type Props = { formation: Formation; storedLineup: StoredValue<Lineup> };

export function FormationEditor({ formation, storedLineup }: Props): ReactNode {
  const draft = useLineupDraft(formation, storedLineup);
  const { lineup, updateLineup } = draft;
  const [picker, setPicker] = useState<PlayerPicker | null>(null);
  const placedPlayers = formation.players.filter(({ id }) => lineup.userIds.includes(id));
  const benchPlayers = formation.players.filter(({ id }) => !lineup.userIds.includes(id));
  const hasEmptySpot = lineup.userIds.includes(null);

  function movePlayer(userId: string, spotIndex: number | null): void {
    updateLineup((latestLineup) => moveLineupPlayer(latestLineup, userId, spotIndex));
    setPicker(null);
    playImpactHaptic();
  }

  function addPlayer(player: UserSummary): void {
    updateLineup((latestLineup) => addLineupPlayer(latestLineup, player));
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility(`${player.nickname} is on the pitch`);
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

  function openSubstitutionPicker(player: UserSummary): void {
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
      <PitchScrollView>
        <PresetChips
          sport={formation.sport}
          value={lineup.preset}
          onChange={(preset) => updateLineup((latestLineup) => changeLineupPreset(latestLineup, preset))}
        />
        <Animated.View ref={pitchRef} collapsable={false} style={styles.pitch}>
          <Pitch
            formation={formation}
            lineup={lineup}
            renderCell={(cell) => (
              <EditableCell cell={cell} drag={drag} onPress={() => openCellPicker(cell)} />
            )}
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
              isOnBench
              onPress={() => (hasEmptySpot ? addPlayer(player) : openSubstitutionPicker(player))}
            >
              <BenchPlayer player={player} />
            </DraggablePlayer>
          )}
        />
      </PitchScrollView>
      <SaveBar draft={draft} isShared={formation.updatedAt !== null} />
      {picker && <PlayerPickerSheet {...picker} sport={formation.sport} onClose={() => setPicker(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // zIndex draws the drag preview above the bench.
  pitch: { flexGrow: 1, marginHorizontal: GUTTER, zIndex: 1 },
});
