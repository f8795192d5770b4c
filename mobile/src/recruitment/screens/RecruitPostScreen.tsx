import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useStoredValue } from '@/session';
import { useTeam } from '@/teams';

import { type RecruitPostDraft, RecruitPostForm } from '../components/RecruitPostForm';
import { useRecruitPosts } from '../hooks';

export function RecruitPostScreen({ route }: ScreenProps<'RecruitPost'>): ReactNode {
  const { teamId, postId } = route.params;
  const teamQuery = useTeam(teamId);
  const postsQuery = useRecruitPosts(teamId);
  const draft = useStoredValue<RecruitPostDraft>(`draft:recruitPost:${postId ?? teamId}`);

  return (
    <Screen
      header={<DetailHeader title={postId ? 'Edit post' : 'Recruit post'} subtitle={teamQuery.data?.name} />}
    >
      <QueryView query={teamQuery}>
        {(team) => (
          <QueryView query={postsQuery}>
            {(posts) =>
              draft.isLoaded && (
                <RecruitPostForm team={team} post={posts.find(({ id }) => id === postId)} draft={draft} />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
