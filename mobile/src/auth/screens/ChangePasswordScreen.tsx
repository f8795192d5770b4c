import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { showFormError } from '@/lib/formErrors';
import { showSuccessToast } from '@/lib/toasts';
import type { ScreenProps } from '@/navigation/routes';

import { NewPasswordField } from '../components/NewPasswordField';
import { useChangePassword } from '../hooks';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const passwordChange = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: '', newPassword: '' },
  });
  const submitForm = form.handleSubmit((change) =>
    passwordChange.mutate(change, {
      onSuccess() {
        showSuccessToast('Password changed');
        navigation.goBack();
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Screen header={<DetailHeader title="Change password" />}>
      <ScrollBody>
        <PasswordField
          control={form.control}
          name="password"
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={submitForm}
        />
        <Banner
          icon="phone-portrait-outline"
          tone="neutral"
          message="You’ll stay signed in here, and be signed out on your other phones."
        />
      </ScrollBody>
      <BottomBar>
        <Button label="Save password" isLoading={passwordChange.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
