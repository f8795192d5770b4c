import type { NewMatch, Team } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  sendApplicationStatus,
  setApplicationStatus,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
} from '../../../testing/factories/matches';
import { getNotifications } from '../../../testing/factories/notifications';
import { createPlayer, deleteAccount, type TestPlayer } from '../../../testing/factories/players';
import { applyToTeam, patchTeamApplication } from '../../../testing/factories/recruitment';
import { describeRefusal } from '../../../testing/factories/refusals';
import { getSuccessBody } from '../../../testing/factories/responses';
import { addTeamMember, sendLeadershipTransfer, sendTeamDisbanding } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const HOME_SLOT = { slots: [{ side: 'home', position: 'GK' }] } satisfies Partial<NewMatch>;

async function transferLeadership(leader: TestPlayer, team: Team, successor: TestPlayer) {
  await addTeamMember(server, team, successor);
  await getSuccessBody(sendLeadershipTransfer(leader, team, successor));
}

function disbandTeam(leader: TestPlayer, team: Team) {
  return getSuccessBody(sendTeamDisbanding(leader, team));
}

describe('a new leader', () => {
  it("hosts the team's home matches", async () => {
    const { match, homeLeader, homeTeam } = await createTeamMatchWithRival(server);
    const successor = await createPlayer(server);

    await transferLeadership(homeLeader, homeTeam, successor);

    expect((await getMatchDetail(successor, match)).hostUserId).toBe(successor.id);
  });

  it('can withdraw the team from an away match', async () => {
    const { awayLeader, awayTeam, teamApplication } = await createTeamMatchWithOpponent(server);
    const successor = await createPlayer(server);

    await transferLeadership(awayLeader, awayTeam, successor);

    expect((await sendApplicationStatus(successor, teamApplication, 'withdrawn')).status).toBe(200);
  });

  it("keeps their own application in place of the team's pending one", async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server, HOME_SLOT);
    const successor = await createPlayer(server);
    await applyToMatch(awayLeader, match, { kind: 'team' });
    await applyToMatch(successor, match);

    await transferLeadership(awayLeader, awayTeam, successor);

    expect((await getMatchDetail(homeLeader, match)).applications).toMatchObject([{ kind: 'mercenary' }]);
  });
});

describe('disbanding', () => {
  it('cancels future home matches', async () => {
    const { match, homeLeader, awayLeader, homeTeam } = await createTeamMatchWithOpponent(server);

    await disbandTeam(homeLeader, homeTeam);

    expect((await getMatchDetail(awayLeader, match)).status).toBe('cancelled');
  });

  it('withdraws from future away matches', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);

    await disbandTeam(awayLeader, awayTeam);

    expect((await getMatchDetail(homeLeader, match)).awayTeam).toBeNull();
  });

  it('keeps finished matches', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);

    await disbandTeam(awayLeader, awayTeam);

    expect((await getMatchDetail(homeLeader, match)).awayTeamId).toBe(awayTeam.id);
  });
});

describe('joining a team', () => {
  it("frees the user's mercenary slot in that team's match", async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server, HOME_SLOT);
    const mercenary = await createPlayer(server);
    await addParticipant(homeLeader, mercenary, match);

    await patchTeamApplication(awayLeader, await applyToTeam(mercenary, awayTeam), 'approved');

    expect((await getMatchDetail(homeLeader, match)).openSlotCount).toBe(1);
  });

  it('notifies the user that their mercenary application is closed', async () => {
    const { match, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server, HOME_SLOT);
    const mercenary = await createPlayer(server);
    await applyToMatch(mercenary, match);

    await patchTeamApplication(awayLeader, await applyToTeam(mercenary, awayTeam), 'approved');

    expect(await getNotifications(mercenary)).toContainEqual(
      expect.objectContaining({ refId: match.id, title: 'You now play with your team' }),
    );
  });
});

describe('account deletion', () => {
  it('cancels the future matches that the user hosts', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);

    await deleteAccount(host);

    expect((await getMatchDetail(player, match)).status).toBe('cancelled');
  });

  it("frees the user's future slots", async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await addParticipant(host, player, match);

    await deleteAccount(player);

    expect((await getMatchDetail(host, match)).openSlotCount).toBe(1);
  });

  it('makes a rejection irreversible', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    const application = await setApplicationStatus(host, await applyToMatch(player, match), 'rejected');

    await deleteAccount(player);

    expect(describeRefusal(await sendApplicationStatus(host, application, 'approved'))).toBe(
      '409 application_changed',
    );
  });
});
