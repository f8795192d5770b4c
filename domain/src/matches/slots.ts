import { ForbiddenError, RuleViolationError } from '../common';
import { listManagedSides } from './participants';
import {
  type MatchUpdate,
  MAX_SLOT_COUNT,
  type NewMatch,
  SLOT_COUNT_MESSAGE,
  type SlotInput,
} from './schemas';
import type { Match, Slot } from './types';

type SlotFields = Pick<NewMatch, 'type' | 'capacity' | 'slots'>;

export type SlotChanges = { addedSlots: SlotInput[]; removedSlots: Slot[] };

export function isSameSlotKind(first: SlotInput, second: SlotInput): boolean {
  return first.side === second.side && first.position === second.position;
}

/** Returns every slot of the match: a general match pads its position slots with `ANY` up to `capacity`. */
export function padSlots({ type, capacity, slots = [] }: SlotFields): SlotInput[] {
  const paddingCount = type === 'general' ? capacity - slots.length : 0;
  return [
    ...slots,
    ...Array.from({ length: paddingCount }, (): SlotInput => ({ side: 'none', position: 'ANY' })),
  ];
}

/** Takes from `match` whichever of `capacity` and `slots` the update omits. */
export function mergeSlotFields(match: Match, update: MatchUpdate): SlotFields {
  const unpaddedSlots = match.slots.filter((slot) => slot.isMercenary || slot.position !== 'ANY');
  return {
    type: match.type,
    capacity: update.capacity ?? match.capacity,
    slots: update.slots ?? unpaddedSlots,
  };
}

/**
 * Computes the fewest changes that give `match` the host's `targetSlots`, keeping filled slots first.
 * A side that another leader manages is unchanged unless `targetSlots` includes it.
 */
export function planSlotChanges(match: Match, targetSlots: SlotInput[]): SlotChanges {
  const sides = [...listManagedSides(match, match.hostUserId), ...targetSlots.map((slot) => slot.side)];
  const slots = match.slots.filter((slot) => sides.includes(slot.side));
  const unmatchedSlots = [
    ...slots.filter((slot) => slot.filledBy),
    ...slots.filter((slot) => !slot.filledBy),
  ];

  const addedSlots: SlotInput[] = [];
  for (const target of targetSlots) {
    const index = unmatchedSlots.findIndex((slot) => isSameSlotKind(slot, target));
    if (index === -1) addedSlots.push(target);
    else unmatchedSlots.splice(index, 1);
  }
  return { addedSlots, removedSlots: unmatchedSlots };
}

export function assertCanChangeSlots(
  match: Match,
  userId: string,
  { addedSlots, removedSlots }: SlotChanges,
): void {
  const managedSides = listManagedSides(match, userId);
  if ([...addedSlots, ...removedSlots].some((slot) => !managedSides.includes(slot.side))) {
    throw new ForbiddenError('not_manager', 'Each leader manages their own side’s slots.');
  }
  if (removedSlots.some((slot) => slot.filledBy)) {
    throw new RuleViolationError('slot_filled', 'A filled spot can’t be removed. Remove its player first.');
  }
  if (match.capacity + addedSlots.length - removedSlots.length > MAX_SLOT_COUNT) {
    throw new RuleViolationError('too_many_slots', SLOT_COUNT_MESSAGE);
  }
}
