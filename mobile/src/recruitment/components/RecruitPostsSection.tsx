import type { Team } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dateFormats';
import { useCurrentUser } from '@/session';

import { useRecruitPosts } from '../hooks';
import { RecruitPostContent } from './RecruitPostContent';

type Props = { team: Team };

export function RecruitPostsSection({ team }: Props): ReactNode {
  const navigation = useNavigation();
  const isLeader = useCurrentUser().id === team.leaderId;
  const { data: posts = [] } = useRecruitPosts(team.id);
  if (posts.length === 0) return null;

  return (
    <Section title="Recruiting">
      {posts.map((post) => (
        <Card
          key={post.id}
          className="gap-2"
          onPress={
            isLeader
              ? () => navigation.navigate('RecruitPost', { teamId: team.id, postId: post.id })
              : undefined
          }
        >
          <RecruitPostContent post={post} sport={team.sport} />
          <View className="flex-row justify-between">
            <Text variant="caption" color="muted">{`Posted ${formatDate(post.createdAt, 'short')}`}</Text>
            {isLeader && (
              <Text variant="caption" weight="bold" color="accent-text">
                Edit or close
              </Text>
            )}
          </View>
        </Card>
      ))}
    </Section>
  );
}
