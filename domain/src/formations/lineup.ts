import type { UserSummary } from '../users';
import { type FormationPreset, type FormationSpot, listFormationSpots } from './presets';
import type { FormationInput, Placement } from './schemas';

/** A formation in the editor: `userIds` has one element per spot of `preset`, null where it is empty. */
export type Lineup = { preset: FormationPreset; userIds: (string | null)[] };

/** Greater than any distance on the pitch, so that a player keeps their position whenever it has a spot. */
const POSITION_CHANGE_COST = 2;

function computeMoveCost(placement: Placement, spot: FormationSpot): number {
  const distance = Math.hypot(placement.x - spot.x, placement.y - spot.y);
  return placement.position === spot.position ? distance : distance + POSITION_CHANGE_COST;
}

/** Gives each placement the nearest free spot of `preset`. Players beyond its spot count are omitted. */
export function buildLineup({ preset, placements }: FormationInput): Lineup {
  const spots = listFormationSpots(preset);
  const candidates = placements
    .flatMap((placement) =>
      spots.map((spot, spotIndex) => ({
        userId: placement.userId,
        spotIndex,
        cost: computeMoveCost(placement, spot),
      })),
    )
    .sort((first, second) => first.cost - second.cost);

  const userIds: Lineup['userIds'] = spots.map(() => null);
  for (const { userId, spotIndex } of candidates) {
    if (userIds[spotIndex] === null && !userIds.includes(userId)) userIds[spotIndex] = userId;
  }
  return { preset, userIds };
}

export function listPlacements({ preset, userIds }: Lineup): Placement[] {
  return listFormationSpots(preset).flatMap(({ position, x, y }, spotIndex) => {
    const userId = userIds[spotIndex];
    return userId ? { userId, position, x, y } : [];
  });
}

export function changeLineupPreset(lineup: Lineup, preset: FormationPreset): Lineup {
  return buildLineup({ preset, placements: listPlacements(lineup) });
}

/** Moves a player to `targetIndex`, or to the bench when it is null. It swaps them with the spot's current player. */
export function moveLineupPlayer(lineup: Lineup, userId: string, targetIndex: number | null): Lineup {
  const displacedUserId = targetIndex === null ? null : (lineup.userIds[targetIndex] ?? null);
  const userIds = lineup.userIds.map((spotUserId, spotIndex) => {
    if (spotIndex === targetIndex) return userId;
    return spotUserId === userId ? displacedUserId : spotUserId;
  });
  return { ...lineup, userIds };
}

/** Empties the spots of players who are not in `players`. */
export function restrictLineup(lineup: Lineup, players: Pick<UserSummary, 'id'>[]): Lineup {
  const userIds = lineup.userIds.map((userId) => (players.some(({ id }) => id === userId) ? userId : null));
  return { ...lineup, userIds };
}

/** Puts a bench player on an empty spot, in one of their positions if possible. A full lineup is unchanged. */
export function addLineupPlayer(lineup: Lineup, player: Pick<UserSummary, 'id' | 'positions'>): Lineup {
  if (lineup.userIds.includes(player.id)) return lineup;

  const emptySpots = listFormationSpots(lineup.preset)
    .map(({ position }, spotIndex) => ({ position, spotIndex }))
    .filter(({ spotIndex }) => lineup.userIds[spotIndex] === null);
  const preferredSpots = player.positions.flatMap((position) =>
    emptySpots.filter((spot) => spot.position === position),
  );
  const spot = preferredSpots[0] ?? emptySpots.at(-1);
  return spot ? moveLineupPlayer(lineup, player.id, spot.spotIndex) : lineup;
}

export function areLineupsEqual(first: Lineup, second: Lineup): boolean {
  return (
    first.preset === second.preset && first.userIds.every((userId, index) => userId === second.userIds[index])
  );
}
