import { describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import {
  applyToTeam,
  createRecruitPost,
  getRecruitPosts,
  getTeamRequests,
  sendOffer,
} from '../../../testing/factories/recruitment';
import {
  addTeamMember,
  createTeamWithLeader,
  createTeamWithMember,
  getTeamDetail,
  getTeamMemberIds,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { runInTransaction } from '../../db/transaction';
import { removeUserFromTeams } from '../service';

const server = await setUpTestServer();

function removeUser(player: TestPlayer) {
  return runInTransaction(server.pool, (client) =>
    removeUserFromTeams(client, player.id, server.clock.now()),
  );
}

describe('removeUserFromTeams', () => {
  it('removes a member from the roster', async () => {
    const { leader, member, team } = await createTeamWithMember(server);

    await removeUser(member);

    expect(await getTeamMemberIds(leader, team)).toEqual([leader.id]);
  });

  it('passes leadership to the earliest member', async () => {
    const { leader, member, team } = await createTeamWithMember(server);
    await addTeamMember(server, team, await createPlayer(server));

    await removeUser(leader);

    expect(await getTeamDetail(member, team)).toMatchObject({ leaderId: member.id, memberCount: 2 });
  });

  it('disbands a team without another member', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    await removeUser(leader);

    expect((await getTeamDetail(leader, team)).isDisbanded).toBe(true);
  });

  it("erases the user's applications and received offers", async () => {
    const { leader, team } = await createTeamWithLeader(server);
    const freeAgent = await createPlayer(server, { isFreeAgent: true });
    await applyToTeam(freeAgent, team);
    await sendOffer(leader, team, freeAgent);

    await removeUser(freeAgent);

    expect(await getTeamRequests(freeAgent)).toEqual([]);
  });

  it('erases the text that the user wrote as a leader', async () => {
    const { leader, member, team } = await createTeamWithMember(server);
    const freeAgent = await createPlayer(server, { isFreeAgent: true });
    await createRecruitPost(leader, team);
    await sendOffer(leader, team, freeAgent);

    await removeUser(leader);

    expect(await getRecruitPosts(member, team)).toEqual([]);
    expect(await getTeamRequests(freeAgent)).toMatchObject([{ status: 'sent', message: '' }]);
  });
});
