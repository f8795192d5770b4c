import type { Match } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

import type { MatchForm } from '../formSchema';
import { GeneralSlotFields } from './GeneralSlotFields';
import { MercenarySlotFields } from './MercenarySlotFields';

type Props = {
  form: MatchForm;
  /** The match that is being edited. */
  match?: Match;
};

export function PlayerFields({ form, match }: Props): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  const filledSlots = match?.slots.filter((slot) => slot.filledBy) ?? [];

  return (
    <>
      {type === 'general' ? (
        <GeneralSlotFields form={form} filledSlots={filledSlots} />
      ) : (
        <MercenarySlotFields form={form} match={match} filledSlots={filledSlots} />
      )}
      <TextField
        control={form.control}
        name="feeNote"
        label="Fee (optional)"
        icon="cash-outline"
        placeholder="Free, or the amount each"
        hint="Anyone browsing can see this."
      />
      <TextField
        control={form.control}
        name="notes"
        label="Notes (optional)"
        placeholder="Surface, kit colour, where to meet"
        multiline
      />
    </>
  );
}
