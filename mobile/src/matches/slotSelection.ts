import {
  isSameSlotKind,
  type Match,
  type MatchDetail,
  type Position,
  type Slot,
  type SlotInput,
} from '@nearpost/domain';

/** The first of `count` interchangeable empty slots. */
export type SlotGroup = { slot: Slot; count: number };

export type SlotSelection = { slot: Slot; onSelect(slot: Slot): void };

export function groupEmptySlots(slots: Slot[]): SlotGroup[] {
  const groups: SlotGroup[] = [];
  for (const slot of slots.filter(({ filledBy }) => !filledBy)) {
    const group = groups.find((candidate) => isSameSlotKind(candidate.slot, slot));
    if (group) group.count += 1;
    else groups.push({ slot, count: 1 });
  }
  return groups;
}

/** False for an invited leader, whose bottom bar holds the invitation instead of Apply. */
export function canSelectSlot({ type, actions }: MatchDetail): boolean {
  const permission = type === 'team' ? actions.applyAsMercenary : actions.applyAsPlayer;
  return permission.availability === 'enabled' && actions.answerInvitation.availability !== 'enabled';
}

/** Returns an empty slot like `choice`, or else the one that best suits a player of `positions`. */
export function findSelectedSlot(
  match: Match,
  choice: SlotInput | null,
  positions: Position[],
): Slot | undefined {
  const emptySlots = match.slots.filter((slot) => !slot.filledBy);
  return (
    emptySlots.find((slot) => choice && isSameSlotKind(slot, choice)) ??
    emptySlots.find((slot) => slot.position === 'ANY') ??
    emptySlots.find((slot) => positions.some((position) => position === slot.position)) ??
    emptySlots[0]
  );
}
