import { MAX_SLOT_COUNT, type SlotInput } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { formatCount } from '@/lib/numberFormats';

import type { MatchForm } from '../formSchema';
import { countSlots } from '../slotCounts';
import { SlotSteppers } from './SlotSteppers';

type Props = { form: MatchForm; filledSlots: SlotInput[] };

export function GeneralSlotFields({ form, filledSlots }: Props): ReactNode {
  const [capacity, slots] = useWatch({ control: form.control, name: ['capacity', 'slots'] });
  const requiredCount = slots.length + countSlots(filledSlots, { side: 'none', position: 'ANY' });

  return (
    <>
      <Field label="Players">
        <RowGroup>
          <Row
            title="Spots"
            subtitle="Not counting you"
            action={
              <Stepper
                label="spots"
                value={capacity}
                min={Math.max(1, requiredCount)}
                max={MAX_SLOT_COUNT}
                onChange={(value) => form.setValue('capacity', value)}
              />
            }
          />
        </RowGroup>
      </Field>
      <Field
        label="Reserve spots by position"
        hint={`${formatCount(capacity - slots.length, 'spot')} for any position.`}
      >
        <SlotSteppers
          form={form}
          side="none"
          filledSlots={filledSlots}
          canAddSlot={requiredCount < capacity}
        />
      </Field>
    </>
  );
}
