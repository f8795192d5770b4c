import type { Application } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  applyToMatch,
  inviteTeam,
  sendApplication,
  sendApplicationStatus,
  sendInvitationStatus,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
} from '../../../testing/factories/matches';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

function createPlayers(count: number) {
  return Promise.all(Array.from({ length: count }, () => createPlayer(server)));
}

async function listSortedStatuses(requests: PromiseLike<{ status: number }>[]) {
  return (await Promise.all(requests)).map((response) => response.status).sort();
}

function approveConcurrently(approver: TestPlayer, applications: Application[]) {
  return listSortedStatuses(
    applications.map((application) => sendApplicationStatus(approver, application, 'approved')),
  );
}

describe('ten concurrent approvals for capacity 1', () => {
  async function overbookMatch() {
    const { host, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    const players = await createPlayers(10);
    const applications = await Promise.all(players.map((player) => applyToMatch(player, match)));
    return { host, match, players, statuses: await approveConcurrently(host, applications) };
  }

  it('yield one success and nine rule violations', async () => {
    const { statuses } = await overbookMatch();

    expect(statuses).toEqual([200, ...Array(9).fill(409)]);
  });

  it('leave the match full with one participant', async () => {
    const { host, match } = await overbookMatch();

    expect(await getMatchDetail(host, match)).toMatchObject({
      status: 'full',
      applications: [{ status: 'approved' }],
    });
  });

  it('send each applicant one notification', async () => {
    const { players } = await overbookMatch();

    const kindsByPlayer = await Promise.all(players.map(getNotificationKinds));

    expect(kindsByPlayer.sort()).toEqual([['approval'], ...Array(9).fill(['rejection'])]);
  });
});

describe('concurrent requests', () => {
  it('approve one of two mercenaries for one slot', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'away', position: 'GK' }],
    });
    const applications = await Promise.all(
      (await createPlayers(2)).map((player) => applyToMatch(player, match)),
    );

    expect(await approveConcurrently(awayLeader, applications)).toEqual([200, 409]);
  });

  it('approve one of two opponents', async () => {
    const { match, homeLeader, awayLeader } = await createTeamMatchWithRival(server);
    const competitor = await createPlayer(server);
    await createTeam(competitor);
    const applications = await Promise.all(
      [awayLeader, competitor].map((leader) => applyToMatch(leader, match, { kind: 'team' })),
    );

    expect(await approveConcurrently(homeLeader, applications)).toEqual([200, 409]);
  });

  it('admit either the approved team or the invited one', async () => {
    const { match, homeLeader, awayLeader } = await createTeamMatchWithRival(server);
    const invitedLeader = await createPlayer(server);
    const invitation = await inviteTeam(homeLeader, match, await createTeam(invitedLeader));
    const application = await applyToMatch(awayLeader, match, { kind: 'team' });

    const statuses = await listSortedStatuses([
      sendApplicationStatus(homeLeader, application, 'approved'),
      sendInvitationStatus(invitedLeader, invitation, 'accepted'),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it("store one of a user's three applications", async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);

    const statuses = await listSortedStatuses(
      Array.from({ length: 3 }, () => sendApplication(player, match)),
    );

    expect(statuses).toEqual([201, 409, 409]);
  });
});
