import {
  type Match,
  MAX_SLOT_COUNT,
  type SlotInput,
  TEAM_SIDE_LABELS,
  type TeamSide,
  teamSideSchema,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { MatchForm } from '../formSchema';
import { SlotSteppers } from './SlotSteppers';

function countSideSlots(slots: SlotInput[], side: TeamSide): number {
  return slots.filter((slot) => slot.side === side).length;
}

type Props = { form: MatchForm; match: Match | undefined; filledSlots: SlotInput[] };

export function MercenarySlotFields({ form, match, filledSlots }: Props): ReactNode {
  const slots = useWatch({ control: form.control, name: 'slots' });
  const [selectedSide, setSelectedSide] = useState<TeamSide>('home');
  const opponent = match?.awayTeam;
  const slotCount = countSideSlots(slots, 'home') + countSideSlots(opponent ? match.slots : slots, 'away');

  return (
    <Field
      label="Mercenaries (optional)"
      hint={
        opponent
          ? `${opponent.name} manage the away side.`
          : 'Players outside both teams can apply for these.'
      }
    >
      {!opponent && (
        <SegmentedControl
          label="Side"
          options={teamSideSchema.options.map((side) => ({
            value: side,
            label: `${TEAM_SIDE_LABELS[side]} (${countSideSlots(slots, side)})`,
          }))}
          value={selectedSide}
          onChange={setSelectedSide}
        />
      )}
      <SlotSteppers
        form={form}
        side={opponent ? 'home' : selectedSide}
        filledSlots={filledSlots}
        canAddSlot={slotCount < MAX_SLOT_COUNT}
      />
    </Field>
  );
}
