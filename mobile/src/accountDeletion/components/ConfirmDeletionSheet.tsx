import { zodResolver } from '@hookform/resolvers/zod';
import { passwordConfirmationSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAuthOptions } from '@/auth';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PasswordField } from '@/components/ui/PasswordField';
import { showFormError } from '@/lib/formErrors';
import { useCurrentUser } from '@/session';

import { useDeleteAccount } from '../hooks';

type Props = { shouldKeepRecords: boolean; onClose(): void };

export function ConfirmDeletionSheet({ shouldKeepRecords, onClose }: Props): ReactNode {
  const { hasPassword } = useCurrentUser();
  const providerName = useAuthOptions().data?.socialProviderName ?? 'your provider';
  const deletion = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });

  function startDeletion(password: string | null): void {
    deletion.mutate({ password, shouldKeepRecords }, { onError: (error) => showFormError(form, error) });
  }

  const instruction = hasPassword ? 'Enter your password' : `You’ll sign in with ${providerName} once more`;
  return (
    <ConfirmSheet
      title="Delete your account?"
      message={`This happens straight away and can’t be undone. ${instruction} to confirm that it’s you.`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      isLoading={deletion.isPending}
      onConfirm={
        hasPassword ? form.handleSubmit(({ password }) => startDeletion(password)) : () => startDeletion(null)
      }
      onClose={onClose}
    >
      {hasPassword && <PasswordField control={form.control} name="password" label="Password" />}
    </ConfirmSheet>
  );
}
