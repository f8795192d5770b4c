import type { Match, Position, Slot, SlotInput } from '@nearpost/domain';

/** A filled slot, or the first of `count` interchangeable empty slots. */
export type SlotGroup = { slot: Slot; count: number };

function isSameKind(first: SlotInput, second: SlotInput): boolean {
  return first.side === second.side && first.position === second.position;
}

/** Empty slots come first, because they are what an applicant chooses from. */
export function groupSlots(slots: Slot[]): SlotGroup[] {
  const emptyGroups: SlotGroup[] = [];
  for (const slot of slots.filter(({ filledBy }) => !filledBy)) {
    const group = emptyGroups.find((candidate) => isSameKind(candidate.slot, slot));
    if (group) group.count += 1;
    else emptyGroups.push({ slot, count: 1 });
  }
  return [...emptyGroups, ...slots.filter(({ filledBy }) => filledBy).map((slot) => ({ slot, count: 1 }))];
}

/** Returns an empty slot like `choice`, or else the one that best suits a player of `positions`. */
export function findSelectedSlot(
  match: Match,
  choice: SlotInput | null,
  positions: Position[],
): Slot | undefined {
  const emptySlots = match.slots.filter((slot) => !slot.filledBy);
  return (
    emptySlots.find((slot) => choice && isSameKind(slot, choice)) ??
    emptySlots.find((slot) => slot.position === 'ANY') ??
    emptySlots.find((slot) => positions.some((position) => position === slot.position)) ??
    emptySlots[0]
  );
}
