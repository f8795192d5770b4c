import { zodResolver } from '@hookform/resolvers/zod';
import { type Coordinates, newStadiumSchema, type Stadium } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/formErrors';
import { useClientId } from '@/lib/useClientId';
import { RegionField } from '@/regions';
import { type StoredValue, useDraftAutosave } from '@/session';

import { useAddStadium } from '../hooks';

const formSchema = newStadiumSchema.pick({ name: true, address: true });

export type StadiumDraft = z.infer<typeof formSchema>;

type Props = {
  pin: Coordinates;
  defaultRegionId: string;
  draft: StoredValue<StadiumDraft>;
  onAdd(stadium: Stadium): void;
};

export function NewStadiumForm({ pin, defaultRegionId, draft, onAdd }: Props): ReactNode {
  const { id } = useClientId();
  const [regionId, setRegionId] = useState(defaultRegionId);
  const addStadium = useAddStadium();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draft.value ?? { name: '', address: '' },
  });
  useDraftAutosave(form, draft);

  const submitForm = form.handleSubmit((values) =>
    addStadium.mutate(
      { ...values, ...pin, id, region: regionId },
      {
        onSuccess(stadium) {
          draft.saveValue(null);
          onAdd(stadium);
        },
        onError: (error) => showFormError(form, error),
      },
    ),
  );

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Stadium name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField control={form.control} name="address" label="Address" autoCapitalize="words" />
      <RegionField
        label="Region"
        hint="Matches here are listed in this region."
        value={regionId}
        onChange={setRegionId}
      />
      <Button label="Add stadium" isLoading={addStadium.isPending} onPress={submitForm} />
    </>
  );
}
