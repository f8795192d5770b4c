import { RuleViolationError } from '../common';
import type { NewMatch, SlotInput } from './schemas';
import type { Slot } from './types';

export type SlotChanges = { addedSlots: SlotInput[]; removedSlots: Slot[] };

/** Returns every slot of the match: a general match pads its position slots with `ANY` up to `capacity`. */
export function padSlots({
  type,
  capacity,
  slots = [],
}: Pick<NewMatch, 'type' | 'capacity' | 'slots'>): SlotInput[] {
  const paddingCount = type === 'general' ? capacity - slots.length : 0;
  return [
    ...slots,
    ...Array.from({ length: paddingCount }, (): SlotInput => ({ side: 'none', position: 'ANY' })),
  ];
}

/** Computes the fewest changes that turn `currentSlots` into `targetSlots`, keeping filled slots first. */
export function diffSlots(currentSlots: Slot[], targetSlots: SlotInput[]): SlotChanges {
  const unmatchedSlots = [
    ...currentSlots.filter((slot) => slot.filledBy),
    ...currentSlots.filter((slot) => !slot.filledBy),
  ];
  const addedSlots: SlotInput[] = [];
  for (const target of targetSlots) {
    const index = unmatchedSlots.findIndex(
      (slot) => slot.side === target.side && slot.position === target.position,
    );
    if (index === -1) addedSlots.push(target);
    else unmatchedSlots.splice(index, 1);
  }
  return { addedSlots, removedSlots: unmatchedSlots };
}

export function assertSlotsRemovable(slots: Slot[]): void {
  if (slots.some((slot) => slot.filledBy))
    throw new RuleViolationError('slot_filled', "A filled slot can't be removed. Remove its player first.");
}
