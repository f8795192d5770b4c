import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { TextButton } from '@/components/ui/TextButton';
import { showFormError } from '@/lib/formErrors';

import { useAuthOptions, usePasswordSignIn } from '../hooks';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { SocialSignInButton } from './SocialSignInButton';
import { StepLink } from './StepLink';

type Props = {
  prompt?: string;
  defaultEmail: string;
  onCreateAccount(email: string): void;
  onForgotPassword(email: string): void;
  onBrowseAsGuest(): void;
  onBack?(): void;
};

export function SignInStep({
  prompt,
  defaultEmail,
  onCreateAccount,
  onForgotPassword,
  onBrowseAsGuest,
  onBack,
}: Props): ReactNode {
  const { data: options } = useAuthOptions();
  const signIn = usePasswordSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const submitForm = form.handleSubmit((credentials) =>
    signIn.mutate(credentials, { onError: (error) => showFormError(form, error) }),
  );

  return (
    <AuthLayout title="Find a match." accentTitle="Keep every goal." onBack={onBack}>
      {prompt ? <Banner icon="log-in-outline" tone="primary" message={prompt} /> : null}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        placeholder="Your password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {options?.isPasswordResetAvailable && (
        <TextButton
          label="Forgot password?"
          className="-my-3 self-end"
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      )}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      <SocialSignInButton />
      <View>
        <StepLink
          question="New here?"
          label="Create an account"
          onPress={() => onCreateAccount(form.getValues('email'))}
        />
        <TextButton label="Browse matches as a guest" onPress={onBrowseAsGuest} />
      </View>
    </AuthLayout>
  );
}
