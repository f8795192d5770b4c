import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { showFormError } from '@/lib/formErrors';
import { useSession, useUpdateUser } from '@/session';

import { ProfileFields } from '../components/ProfileFields';

export function ProfileSetupScreen(): ReactNode {
  const { manager } = useSession();
  const userUpdate = useUpdateUser({ hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { nickname: '', positions: [], homeRegion: '', isFreeAgent: false },
  });
  const submitForm = form.handleSubmit((profile) =>
    userUpdate.mutate(profile, { onError: (error) => showFormError(form, error) }),
  );

  return (
    <Screen
      header={
        <TabHeader
          isHero
          title="Your profile"
          action={<TextButton label="Sign out" onPress={() => void manager.signOut()} />}
        >
          <Text color="chrome-muted" className="-mt-2 pb-1">
            One last step. Hosts and team leaders see this when you apply.
          </Text>
        </TabHeader>
      }
    >
      <ScrollBody>
        <ProfileFields control={form.control} />
      </ScrollBody>
      <BottomBar>
        <Button label="Continue" isLoading={userUpdate.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
