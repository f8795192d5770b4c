import {
  type Match,
  POSITION_LABELS,
  type SlotPosition,
  slotPositionSchema,
  type SlotSide,
  TEAM_SIDE_LABELS,
  type TeamSide,
  teamSideSchema,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useClientId } from '@/lib/useClientId';

import { useAddSlot } from '../../hooks';

const SIDE_OPTIONS = teamSideSchema.options.map((value) => ({ value, label: TEAM_SIDE_LABELS[value] }));

type Props = { match: Match; managedSides: SlotSide[]; onClose(): void };

export function AddSlotSheet({ match, managedSides, onClose }: Props): ReactNode {
  const { id } = useClientId();
  const [side, setSide] = useState<TeamSide>(managedSides.includes('home') ? 'home' : 'away');
  const [position, setPosition] = useState<SlotPosition>('ANY');
  const { mutate: addSlot, isPending } = useAddSlot(match.id);
  const positionOptions = slotPositionSchema.options.map((value) => ({
    value,
    label: POSITION_LABELS[match.sport][value],
  }));

  return (
    <Sheet title="Add a mercenary slot" onClose={onClose}>
      {managedSides.length > 1 && (
        <SegmentedControl label="Side" options={SIDE_OPTIONS} value={side} onChange={setSide} />
      )}
      <ChoiceChips label="Position" options={positionOptions} value={position} onChange={setPosition} />
      <Button
        label="Add slot"
        isLoading={isPending}
        onPress={() => addSlot({ id, side, position }, { onSuccess: onClose })}
        className="mt-2"
      />
    </Sheet>
  );
}
