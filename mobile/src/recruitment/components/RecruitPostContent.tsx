import type { RecruitPostFields, Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

import { listPositionLabels } from '../labels';

type Props = { post: RecruitPostFields; sport: Sport; maxLineCount?: number };

export function RecruitPostContent({ post, sport, maxLineCount }: Props): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="caption" weight="semibold" color="muted">
          Looking for
        </Text>
        {listPositionLabels(post.positions, sport).map((label) => (
          <Chip key={label} label={label} tone="accent" />
        ))}
      </View>
      <Text numberOfLines={maxLineCount}>{post.message}</Text>
    </View>
  );
}
