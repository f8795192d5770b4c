import { zodResolver } from '@hookform/resolvers/zod';
import {
  type FreeAgent,
  OFFER_LIFETIME_DAYS,
  type OfferFields,
  offerFieldsSchema,
  type SlotPosition,
  type Team,
} from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useClientId } from '@/lib/useClientId';
import { type StoredValue, useDraftAutosave } from '@/session';

import { useSendOffer } from '../hooks';
import { buildPositionOptions } from '../labels';

type Props = {
  team: Team;
  freeAgent: FreeAgent;
  defaultPosition: SlotPosition;
  draft: StoredValue<OfferFields>;
  onSent(): void;
};

export function OfferForm({ team, freeAgent, defaultPosition, draft, onSent }: Props): ReactNode {
  const { id } = useClientId();
  const mutation = useSendOffer(() => draft.saveValue(null));
  const form = useForm<OfferFields>({
    resolver: zodResolver(offerFieldsSchema),
    defaultValues: draft.value ?? { position: defaultPosition, message: '' },
  });
  const { field: positionField } = useController({ control: form.control, name: 'position' });
  useDraftAutosave(form, draft);

  function submitOffer(fields: OfferFields): void {
    mutation.mutate({ ...fields, id, teamId: team.id, userId: freeAgent.id }, { onSuccess: onSent });
  }

  return (
    <>
      <Field label="Position">
        <SegmentedControl
          label="Position"
          options={buildPositionOptions(team.sport)}
          value={positionField.value}
          onChange={positionField.onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="message"
        label="Message"
        placeholder="When and where do you play?"
        hint={`Optional. The offer expires after ${OFFER_LIFETIME_DAYS} days.`}
        multiline
      />
      <Button label="Send offer" isLoading={mutation.isPending} onPress={form.handleSubmit(submitOffer)} />
    </>
  );
}
