import {
  POSITION_LABELS,
  positionSchema,
  type SlotInput,
  slotPositionSchema,
  type SlotSide,
} from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';

import type { MatchForm } from '../formSchema';
import { countSlots, replaceSlotCount } from '../slotCounts';

type Props = {
  form: MatchForm;
  side: SlotSide;
  /** These cannot be removed. */
  filledSlots: SlotInput[];
  canAddSlot: boolean;
};

/** One stepper per position, for the slots of one side. */
export function SlotSteppers({ form, side, filledSlots, canAddSlot }: Props): ReactNode {
  const [sport, slots] = useWatch({ control: form.control, name: ['sport', 'slots'] });
  const positions = side === 'none' ? positionSchema.options : slotPositionSchema.options;

  return (
    <RowGroup>
      {positions.map((position) => {
        const title = POSITION_LABELS[sport][position];
        const slotCount = countSlots(slots, { side, position });
        const filledCount = countSlots(filledSlots, { side, position });
        return (
          <Row
            key={position}
            title={title}
            subtitle={filledCount > 0 ? `${filledCount} filled` : null}
            action={
              <Stepper
                label={side === 'none' ? title : `${side} ${title}`}
                value={slotCount}
                min={filledCount}
                max={canAddSlot ? slotCount + 1 : slotCount}
                onChange={(count) =>
                  form.setValue('slots', replaceSlotCount(slots, { side, position }, count))
                }
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
