import { zodResolver } from '@hookform/resolvers/zod';
import { type AbuseReason, abuseReportSchema, type AbuseTargetType } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/formErrors';

import { useSendAbuseReport } from '../hooks';

const REASON_OPTIONS: Option<AbuseReason>[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'offensive_content', label: 'Offensive content' },
  { value: 'spam', label: 'Spam or scam' },
  { value: 'impersonation', label: 'Impersonation' },
  { value: 'other', label: 'Something else' },
];

type Props = { targetType: AbuseTargetType; targetId: string; onClose(): void };

export function ReportSheet({ targetType, targetId, onClose }: Props): ReactNode {
  const abuseReport = useSendAbuseReport();
  const form = useForm({
    resolver: zodResolver(abuseReportSchema),
    defaultValues: { targetType, targetId, details: '' },
  });
  const submitForm = form.handleSubmit((report) =>
    abuseReport.mutate(report, { onSuccess: onClose, onError: (error) => showFormError(form, error) }),
  );

  return (
    <Sheet title={`Report this ${targetType}`} onClose={onClose}>
      <Text color="muted">Only our moderators see your report and who sent it.</Text>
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
    </Sheet>
  );
}
