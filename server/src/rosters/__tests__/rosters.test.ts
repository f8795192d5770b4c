import { DAY_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  createTeamMatch,
  createTeamMatchWithOpponent,
  getMatchDetail,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotifications } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { applyToTeam, getTeamRequestStatus, sendOffer } from '../../../testing/factories/recruitment';
import {
  addTeamMember,
  createTeam,
  createTeamWithLeader,
  createTeamWithMember,
  getTeamDetail,
  getTeamMemberIds,
  sendLeadershipTransfer,
  sendMemberRemoval,
  sendTeamDisbanding,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

describe('DELETE /teams/:id/members/:userId', () => {
  it.each(['member', 'leader'] as const)("removes a member at the %s's request", async (role) => {
    const { team, ...players } = await createTeamWithMember(server);

    await sendMemberRemoval(players[role], team, players.member);

    expect(await getTeamMemberIds(players.leader, team)).toEqual([players.leader.id]);
  });

  it('notifies the leader when a member leaves', async () => {
    const { leader, member, team } = await createTeamWithMember(server);

    await sendMemberRemoval(member, team, member);

    expect(await getNotifications(leader)).toMatchObject([{ body: 'Amara left Marsh Rovers.' }]);
  });

  it('notifies a removed member', async () => {
    const { leader, member, team } = await createTeamWithMember(server);

    await sendMemberRemoval(leader, team, member);

    expect(await getNotifications(member)).toMatchObject([{ title: 'Removed from the team' }]);
  });

  it('refuses to let the leader leave', async () => {
    const { leader, team } = await createTeamWithMember(server);

    const response = await sendMemberRemoval(leader, team, leader);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'leader_cannot_leave' } } });
  });

  it('lets the leader leave after a transfer', async () => {
    const { leader, member, team } = await createTeamWithMember(server);
    await sendLeadershipTransfer(leader, team, member);

    await sendMemberRemoval(leader, team, leader);

    expect(await getTeamMemberIds(member, team)).toEqual([member.id]);
  });
});

describe('PUT /teams/:id/leader', () => {
  it('swaps the roles', async () => {
    const { leader, member, team } = await createTeamWithMember(server);

    const response = await sendLeadershipTransfer(leader, team, member);

    expect(response.body).toMatchObject({
      leaderId: member.id,
      members: [{ role: 'member' }, { role: 'leader' }],
    });
  });

  it('refuses a user outside the team', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    const response = await sendLeadershipTransfer(leader, team, await createPlayer(server));

    expect(response.body.error.code).toBe('not_team_member');
  });

  it('notifies the new leader and the other members', async () => {
    const { leader, member, team } = await createTeamWithMember(server);
    const teammate = await createPlayer(server);
    await addTeamMember(server, team, teammate);

    await sendLeadershipTransfer(leader, team, member);

    expect(await getNotifications(member)).toMatchObject([{ title: 'You’re the leader now' }]);
    expect(await getNotifications(teammate)).toMatchObject([{ body: 'Amara now leads Marsh Rovers.' }]);
  });

  it("makes the new leader the host of the team's matches", async () => {
    const { leader, member, team } = await createTeamWithMember(server);
    const match = await createTeamMatch(server, leader, team);

    await sendLeadershipTransfer(leader, team, member);

    expect((await getMatchDetail(member, match)).hostUserId).toBe(member.id);
  });
});

describe('DELETE /teams/:id', () => {
  it('refuses while the team has other members', async () => {
    const { leader, team } = await createTeamWithMember(server);

    expect((await sendTeamDisbanding(leader, team)).body.error.code).toBe('team_has_members');
  });

  it('keeps the team readable, without members', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    await sendTeamDisbanding(leader, team);

    expect(await getTeamDetail(leader, team)).toMatchObject({ isDisbanded: true, members: [] });
  });

  it('makes the team uneditable', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    await sendTeamDisbanding(leader, team);

    expect((await leader.api.patch(`/teams/${team.id}`).send({ isOpen: true })).status).toBe(404);
  });

  it('lets the leader create another team in the sport', async () => {
    const { leader, team } = await createTeamWithLeader(server);

    await sendTeamDisbanding(leader, team);

    expect(await createTeam(leader)).toMatchObject({ leaderId: leader.id });
  });

  it("closes the team's applications and offers, with one notification per player", async () => {
    const { leader, team } = await createTeamWithLeader(server);
    const player = await createPlayer(server, { isFreeAgent: true });
    const application = await applyToTeam(player, team);
    const offer = await sendOffer(leader, team, player);

    await sendTeamDisbanding(leader, team);

    expect(await getTeamRequestStatus(player, application)).toBe('rejected');
    expect(await getTeamRequestStatus(player, offer)).toBe('expired');
    expect(await getNotifications(player)).toMatchObject([{ title: 'Team disbanded' }, { kind: 'offer' }]);
  });

  it('cancels future home matches', async () => {
    const { match, homeLeader, homeTeam } = await createTeamMatchWithOpponent(server);

    await sendTeamDisbanding(homeLeader, homeTeam);

    expect((await getMatchDetail(homeLeader, match)).status).toBe('cancelled');
  });

  it('withdraws from future away matches', async () => {
    const { match, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);

    await sendTeamDisbanding(awayLeader, awayTeam);

    expect(await getMatchDetail(awayLeader, match)).toMatchObject({ status: 'open', awayTeamId: null });
  });

  it("keeps past results in the opponent's record", async () => {
    const { match, homeLeader, homeTeam, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);
    server.clock.advanceTime(2 * DAY_MS);
    await updateMatch(homeLeader, match, { score: { home: 2, away: 1 } });

    await sendTeamDisbanding(awayLeader, awayTeam).expect(204);

    const response = await homeLeader.api.get(`/teams/${homeTeam.id}/record`);
    expect(response.body).toMatchObject({ winCount: 1, recentResults: [{ opponent: { name: 'Dockside' } }] });
  });
});
