import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { StoredValue } from './useStoredValue';

/** Saves each change of `form` to `draft`. Mount the form after `draft.isLoaded`, with `draft.value` as its defaults. */
export function useDraftAutosave<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  draft: StoredValue<Values>,
): void {
  // The form mutates its values object, so the draft receives a copy.
  const saveDraft = useEffectEvent((json: string) => draft.saveValue(JSON.parse(json)));

  useEffect(() => {
    let savedJson: string | undefined;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json !== savedJson) saveDraft(json);
        savedJson = json;
      },
    });
  }, [subscribe]);
}
