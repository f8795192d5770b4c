import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDraftAutosave } from '@/session';

import { type MatchForm, matchFormSchema, type MatchFormValues } from './formSchema';
import type { MatchDraft } from './hooks';

type DraftForm = { form: MatchForm; isDraftRestored: boolean; discardDraft(): void };

/** A form that starts from `draft` if there is one, and saves every change to it. */
export function useMatchForm(draft: MatchDraft, initialValues: MatchFormValues): DraftForm {
  const [isDraftRestored, setIsDraftRestored] = useState(draft.value !== null);
  const form = useForm({
    resolver: zodResolver(matchFormSchema),
    mode: 'onChange',
    defaultValues: draft.value ?? initialValues,
  });
  useDraftAutosave(form, draft);

  function discardDraft(): void {
    form.reset(initialValues);
    draft.saveValue(null);
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, discardDraft };
}
