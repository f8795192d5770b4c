import { zodResolver } from '@hookform/resolvers/zod';
import { type AbuseReason, type AbuseReportInput, abuseReportSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/formErrors';
import { type StoredValue, useDraftAutosave } from '@/session';

import { useSendAbuseReport } from '../hooks';

const REASON_OPTIONS: Option<AbuseReason>[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'offensive_content', label: 'Offensive' },
  { value: 'spam', label: 'Spam' },
  { value: 'impersonation', label: 'Impersonation' },
  { value: 'other', label: 'Other' },
];

type Props = Pick<AbuseReportInput, 'targetType' | 'targetId'> & {
  draft: StoredValue<AbuseReportInput>;
  onSend(): void;
};

export function AbuseReportForm({ targetType, targetId, draft, onSend }: Props): ReactNode {
  const abuseReport = useSendAbuseReport();
  const form = useForm({
    resolver: zodResolver(abuseReportSchema),
    defaultValues: draft.value ?? { targetType, targetId, details: '' },
  });
  useDraftAutosave(form, draft);
  const submitForm = form.handleSubmit((report) =>
    abuseReport.mutate(report, { onSuccess: onSend, onError: (error) => showFormError(form, error) }),
  );

  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label="Reason" error={fieldState.error?.message}>
            <ChoiceChips
              label="Reason"
              options={REASON_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <TextField
        control={form.control}
        name="details"
        label="Details"
        placeholder="Anything that helps us understand"
        multiline
      />
      <Button label="Send report" isLoading={abuseReport.isPending} onPress={submitForm} />
    </>
  );
}
