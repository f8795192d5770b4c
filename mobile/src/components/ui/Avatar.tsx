import type { UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/ThemeScope';

import { ImageOrInitials } from './ImageOrInitials';

type Props = { user: Pick<UserSummary, 'nickname' | 'avatarUrl'>; size?: number };

export function Avatar({ user, size = 40 }: Props): ReactNode {
  const palette = usePalette();

  return (
    <ImageOrInitials
      name={user.nickname}
      imageUrl={user.avatarUrl}
      size={size}
      borderRadius={size / 2}
      backgroundColor={palette['primary-tint']}
      color="primary"
    />
  );
}
