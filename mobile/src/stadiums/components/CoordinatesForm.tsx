import { zodResolver } from '@hookform/resolvers/zod';
import type { Coordinates } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDeviceLocation } from '@/location';

import { coordinatesTextSchema } from '../coordinatesSchema';

const formSchema = z.object({ coordinates: coordinatesTextSchema });

type Props = { onPlacePin(pin: Coordinates): void };

/** Locates a new stadium in a build that has no map. */
export function CoordinatesForm({ onPlacePin }: Props): ReactNode {
  const { position } = useDeviceLocation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { coordinates: '' } });
  const submitForm = form.handleSubmit(({ coordinates }) => onPlacePin(coordinates));

  return (
    <>
      <TextField
        control={form.control}
        name="coordinates"
        label="Coordinates"
        icon="locate-outline"
        placeholder="51.5598, -0.0512"
        hint="In your maps app, press and hold on the pitch, then copy the numbers."
        autoCorrect={false}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Continue" onPress={submitForm} />
      {position && (
        <Button
          label="I’m at the stadium now"
          icon="navigate-outline"
          variant="secondary"
          onPress={() => onPlacePin(position)}
        />
      )}
    </>
  );
}
