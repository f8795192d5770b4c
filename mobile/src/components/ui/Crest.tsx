import type { ReactNode } from 'react';

import { CREST_COLORS } from '@/theme/palettes';

import { ImageOrInitials } from './ImageOrInitials';

type Props = { team: { name: string; logoUrl: string | null }; size?: number };

export function Crest({ team, size = 40 }: Props): ReactNode {
  const nameChecksum = Array.from(team.name).reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return (
    <ImageOrInitials
      name={team.name}
      imageUrl={team.logoUrl}
      size={size}
      borderRadius={size * 0.32}
      backgroundColor={CREST_COLORS[nameChecksum % CREST_COLORS.length]}
      color="on-chrome"
    />
  );
}
