import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/SignInPrompt';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSession } from '@/session';

import { AvatarPicker } from '../components/AvatarPicker';
import { OwnProfileBody } from '../components/OwnProfileBody';
import { HERO_AVATAR_SIZE, ProfileHero } from '../components/ProfileHero';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { user } = useSession();

  if (!user) {
    return (
      <Screen header={<TabHeader title="Profile" />}>
        <SignInPrompt
          returnTab="Profile"
          icon="person-outline"
          title="Make a name for yourself"
          message="Sign in to set your positions, get scouted and keep your goals."
        />
      </Screen>
    );
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit profile"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader isHero title="Profile" action={editButton}>
          <ProfileHero player={user} avatar={<AvatarPicker size={HERO_AVATAR_SIZE} />} />
        </TabHeader>
      }
    >
      <OwnProfileBody />
    </Screen>
  );
}
