import type { Profile } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSession, useStoredValue } from '@/session';

import { ProfileForm } from '../components/ProfileForm';

const EMPTY_PROFILE: Profile = { nickname: '', positions: [], homeRegion: '', isFreeAgent: false };

export function ProfileSetupScreen(): ReactNode {
  const { manager } = useSession();
  const draft = useStoredValue<Profile>('draft:profileSetup');
  const signOutButton = <TextButton label="Sign out" onPress={() => void manager.signOut()} />;

  return (
    <Screen
      header={
        <TabHeader isHero title="Your profile" action={signOutButton}>
          <Text color="chrome-muted" className="-mt-2 pb-1">
            One last step. Hosts and team leaders see this when you apply.
          </Text>
        </TabHeader>
      }
    >
      {draft.isLoaded && <ProfileForm initialValues={EMPTY_PROFILE} draft={draft} submitLabel="Continue" />}
    </Screen>
  );
}
