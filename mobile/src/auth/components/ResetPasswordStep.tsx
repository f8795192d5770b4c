import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema, RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/formErrors';
import { showSuccessToast } from '@/lib/toasts';
import { useBackHandler } from '@/lib/useBackHandler';

import { useRequestResetCode, useResetPassword } from '../hooks';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './NewPasswordField';
import { StepLink } from './StepLink';

type Props = { email: string; onBack(): void };

export function ResetPasswordStep({ email, onBack }: Props): ReactNode {
  const passwordReset = useResetPassword();
  const codeRequest = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const onError = (error: Error): void => showFormError(form, error);
  const submitForm = form.handleSubmit((reset) => passwordReset.mutate(reset, { onError }));
  useBackHandler(onBack);

  function resendCode(): void {
    codeRequest.mutate({ email }, { onSuccess: () => showSuccessToast('New code sent'), onError });
  }

  return (
    <AuthLayout title="Check your email." accentTitle="Enter the code." onBack={onBack}>
      <Text color="muted">
        If <Text weight="semibold">{email}</Text> has an account, its code is on the way. It works for{' '}
        {RESET_CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Reset password"
        className="mt-2"
        isLoading={passwordReset.isPending}
        onPress={submitForm}
      />
      <StepLink
        question="Nothing arrived?"
        label="Send a new code"
        isDisabled={codeRequest.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
