import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { Spinner } from '@/components/ui/Spinner';
import { usePickImage } from '@/images';
import { useCurrentUser } from '@/session';

import { useReplaceAvatar } from '../hooks';

type Props = { size: number };

/** The signed-in user's avatar, as a button that replaces or removes it at once. */
export function AvatarPicker({ size }: Props): ReactNode {
  const user = useCurrentUser();
  const pickImage = usePickImage();
  const { mutate: replaceAvatar, isPending } = useReplaceAvatar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function choosePhoto(): Promise<void> {
    const image = await pickImage();
    if (image) replaceAvatar(image);
  }

  const menuItems: MenuItem[] = [
    { title: 'Choose a new photo', icon: 'image-outline', onPress: choosePhoto },
    { title: 'Remove photo', icon: 'trash-outline', tone: 'danger', onPress: () => replaceAvatar(null) },
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => (user.avatarUrl ? setIsMenuOpen(true) : choosePhoto())}
        className="active:opacity-70"
      >
        <Avatar user={user} size={size} />
        <View className="absolute -bottom-0.5 -right-0.5 h-7 w-7 items-center justify-center rounded-full bg-accent">
          {isPending ? <Spinner color="on-accent" /> : <Icon name="camera" size={16} color="on-accent" />}
        </View>
      </Pressable>
      {isMenuOpen && <MenuSheet title="Your photo" items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
