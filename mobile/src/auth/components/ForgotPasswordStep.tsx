import { zodResolver } from '@hookform/resolvers/zod';
import { resetCodeRequestSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showFormError } from '@/lib/formErrors';
import { useBackHandler } from '@/lib/useBackHandler';

import { useRequestResetCode } from '../hooks';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { StepLink } from './StepLink';

type Props = { defaultEmail: string; onContinue(email: string): void; onBack(email: string): void };

export function ForgotPasswordStep({ defaultEmail, onContinue, onBack }: Props): ReactNode {
  const codeRequest = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = form.handleSubmit((request) =>
    codeRequest.mutate(request, {
      onSuccess: () => onContinue(request.email),
      onError: (error) => showFormError(form, error),
    }),
  );
  const leaveStep = (): void => onBack(form.getValues('email'));
  useBackHandler(leaveStep);

  return (
    <AuthLayout title="Locked out?" accentTitle="Get back in." onBack={leaveStep}>
      <Text color="muted">We’ll email you a code, so you can choose a new password.</Text>
      <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
      <Button label="Send code" className="mt-2" isLoading={codeRequest.isPending} onPress={submitForm} />
      <StepLink
        question="Already have a code?"
        label="Enter it"
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </AuthLayout>
  );
}
