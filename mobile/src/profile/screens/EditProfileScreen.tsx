import type { Profile } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { showSuccessToast } from '@/lib/toasts';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser, useStoredValue } from '@/session';

import { AvatarPicker } from '../components/AvatarPicker';
import { ProfileForm } from '../components/ProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { nickname, positions, homeRegion, isFreeAgent } = useCurrentUser();
  const draft = useStoredValue<Profile>('draft:profile');

  function leaveScreen(message: string): void {
    showSuccessToast(message);
    // The user can have left while the save was in progress.
    if (navigation.isFocused()) navigation.goBack();
  }

  function discardDraft(): void {
    draft.saveValue(null);
    leaveScreen('Draft discarded');
  }

  return (
    <Screen header={<DetailHeader title="Edit profile" />}>
      {draft.isLoaded && (
        <ProfileForm
          initialValues={{ nickname, positions, homeRegion: homeRegion ?? '', isFreeAgent }}
          draft={draft}
          submitLabel="Save changes"
          header={
            <View className="items-center pt-1">
              <AvatarPicker size={88} />
            </View>
          }
          footer={draft.value && <TextButton label="Discard draft" onPress={discardDraft} />}
          onSave={() => leaveScreen('Profile saved')}
        />
      )}
    </Screen>
  );
}
