import type { ReactNode } from 'react';

import { CREST_COLORS } from '@/theme/palettes';

import { ImageOrInitials } from './ImageOrInitials';

type Props = { team: { id: string; name: string; logoUrl: string | null }; size?: number };

export function Crest({ team, size = 40 }: Props): ReactNode {
  const colorIndex = parseInt(team.id.slice(-4), 16) % CREST_COLORS.length;

  return (
    <ImageOrInitials
      name={team.name}
      imageUrl={team.logoUrl}
      size={size}
      borderRadius={size * 0.32}
      backgroundColor={CREST_COLORS[colorIndex]}
      color="on-chrome"
    />
  );
}
