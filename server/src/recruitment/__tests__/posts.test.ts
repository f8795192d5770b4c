import { MAX_RECRUIT_POST_COUNT } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { createRecruitPost, getRecruitPosts } from '../../../testing/factories/recruitment';
import { createTeamWithLeader } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const EDITED_FIELDS = { positions: ['DF'], message: 'Defender needed.' };

async function createTeamWithPost() {
  const { leader, team } = await createTeamWithLeader(server);
  return { leader, team, post: await createRecruitPost(leader, team) };
}

describe('recruit posts', () => {
  it('lists posts newest first, to any signed-in user', async () => {
    const { leader, team, post } = await createTeamWithPost();
    const newerPost = await createRecruitPost(leader, team);

    expect(await getRecruitPosts(await createPlayer(server), team)).toEqual([newerPost, post]);
  });

  it('edits the post when its id is sent again', async () => {
    const { leader, team, post } = await createTeamWithPost();

    await leader.api.put(`/teams/${team.id}/posts/${post.id}`).send(EDITED_FIELDS);

    expect(await getRecruitPosts(leader, team)).toEqual([{ ...post, ...EDITED_FIELDS }]);
  });

  it('removes a closed post', async () => {
    const { leader, team, post } = await createTeamWithPost();

    await leader.api.delete(`/teams/${team.id}/posts/${post.id}`);

    expect(await getRecruitPosts(leader, team)).toEqual([]);
  });

  it.each(['put', 'delete'] as const)(
    "keeps a post that another team's leader addresses with %s",
    async (method) => {
      const { leader, team, post } = await createTeamWithPost();
      const other = await createTeamWithLeader(server);

      await other.leader.api[method](`/teams/${other.team.id}/posts/${post.id}`).send(EDITED_FIELDS);

      expect(await getRecruitPosts(leader, team)).toEqual([post]);
    },
  );

  it('refuses an empty message', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    await expect(createRecruitPost(leader, team, { message: ' \n' })).rejects.toThrow(/400.*invalid_input/);
  });

  it('refuses a post beyond the limit', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await Promise.all(Array.from({ length: MAX_RECRUIT_POST_COUNT }, () => createRecruitPost(leader, team)));

    await expect(createRecruitPost(leader, team)).rejects.toThrow(/409.*too_many_posts/);
  });
});
