import {
  isSameSlotKind,
  POSITION_LABELS,
  type SlotInput,
  slotPositionSchema,
  type SlotSide,
  slotSideSchema,
  type Sport,
} from '@nearpost/domain';

export function countSlots(slots: SlotInput[], kind: SlotInput): number {
  return slots.filter((slot) => isSameSlotKind(slot, kind)).length;
}

export function replaceSlotCount(slots: SlotInput[], kind: SlotInput, count: number): SlotInput[] {
  return [
    ...slots.filter((slot) => !isSameSlotKind(slot, kind)),
    ...Array.from({ length: count }, () => kind),
  ];
}

/** Orders by side, then from `GK` to `ANY`, so that equal sets of slots are equal lists. */
export function sortSlots(slots: SlotInput[]): SlotInput[] {
  return slotSideSchema.options.flatMap((side) =>
    slotPositionSchema.options.flatMap((position) =>
      slots.filter((slot) => isSameSlotKind(slot, { side, position })),
    ),
  );
}

/** Returns text such as "1 × Goalkeeper, 2 × Defender", which is empty when `side` has no slot. */
export function formatSlotCounts(slots: SlotInput[], side: SlotSide, sport: Sport): string {
  return slotPositionSchema.options
    .map((position) => ({ position, count: countSlots(slots, { side, position }) }))
    .filter(({ count }) => count > 0)
    .map(({ position, count }) => `${count} × ${POSITION_LABELS[sport][position]}`)
    .join(', ');
}
