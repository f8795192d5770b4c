import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { showFormError } from '@/lib/formErrors';
import { useBackHandler } from '@/lib/useBackHandler';

import { useRegisterAccount } from '../hooks';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { SocialSignInButton } from './SocialSignInButton';
import { StepLink } from './StepLink';

type Props = { defaultEmail: string; onBack(email: string): void };

export function CreateAccountStep({ defaultEmail, onBack }: Props): ReactNode {
  const registration = useRegisterAccount();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const submitForm = form.handleSubmit((credentials) =>
    registration.mutate(credentials, { onError: (error) => showFormError(form, error) }),
  );
  const leaveStep = (): void => onBack(form.getValues('email'));
  useBackHandler(leaveStep);

  return (
    <AuthLayout title="Sign up today." accentTitle="Play this week." onBack={leaveStep}>
      <EmailField
        control={form.control}
        name="email"
        hint="Other players never see it."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Create account"
        className="mt-2"
        isLoading={registration.isPending}
        onPress={submitForm}
      />
      <SocialSignInButton />
      <StepLink question="Already have an account?" label="Sign in" onPress={leaveStep} />
    </AuthLayout>
  );
}
