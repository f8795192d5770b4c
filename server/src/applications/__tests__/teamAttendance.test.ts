import { describe, expect, it } from 'vitest';

import { addParticipant, applyToMatch, setApplicationStatus } from '../../../testing/factories/applications';
import {
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
  updateMatch,
} from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { addTeamMember, leaveTeam, sendTeamDisbanding } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createMatchWithHomeMember() {
  const fixture = await createTeamMatchWithOpponent(server);
  const member = await createPlayer(server);
  await addTeamMember(server, fixture.homeTeam, member);
  return { ...fixture, member };
}

async function getOwnProfile(player: TestPlayer) {
  return (await player.api.get(`/users/${player.id}`)).body;
}

describe('playedCount includes a team match', () => {
  it.each(['homeLeader', 'member', 'awayLeader'] as const)('from endAt, for the %s', async (role) => {
    const fixture = await createMatchWithHomeMember();

    server.clock.setTime(fixture.match.endAt);

    expect(await getOwnProfile(fixture[role])).toMatchObject({ playedCount: 1 });
  });

  it('after the member leaves the team', async () => {
    const { match, member, homeTeam } = await createMatchWithHomeMember();
    server.clock.setTime(match.endAt);

    await leaveTeam(member, homeTeam);

    expect(await getOwnProfile(member)).toMatchObject({ playedCount: 1 });
  });

  it('after the team disbands', async () => {
    const { match, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);

    await sendTeamDisbanding(awayLeader, awayTeam).expect(204);

    expect(await getOwnProfile(awayLeader)).toMatchObject({ playedCount: 1 });
  });

  it('once for a mercenary who joins the team at startAt', async () => {
    const { match, homeLeader, homeTeam } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'home', position: 'GK' }],
    });
    const mercenary = await createPlayer(server);
    const application = await addParticipant(homeLeader, mercenary, match);
    server.clock.setTime(match.startAt);
    await addTeamMember(server, homeTeam, mercenary);
    server.clock.setTime(match.endAt);

    await setApplicationStatus(homeLeader, application, 'participated');

    expect(await getOwnProfile(mercenary)).toMatchObject({ playedCount: 1 });
  });

  it("in the approver's view of the member's next application", async () => {
    const { match, member, awayLeader: host } = await createMatchWithHomeMember();
    server.clock.setTime(match.endAt);
    const nextMatch = await createMatch(server, host);

    await applyToMatch(member, nextMatch);

    expect((await getMatchDetail(host, nextMatch)).applications).toMatchObject([
      { user: { playedCount: 1 } },
    ]);
  });
});

describe('playedCount excludes a team match', () => {
  it('1 ms before endAt', async () => {
    const { match, member } = await createMatchWithHomeMember();

    server.clock.setTime(Date.parse(match.endAt) - 1);

    expect(await getOwnProfile(member)).toMatchObject({ playedCount: 0 });
  });

  it('that was cancelled', async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server);
    await updateMatch(homeLeader, match, { status: 'cancelled' });

    server.clock.setTime(match.endAt);

    expect(await getOwnProfile(homeLeader)).toMatchObject({ playedCount: 0 });
  });

  it('that had no opponent', async () => {
    const { match, homeLeader } = await createTeamMatchWithRival(server);

    server.clock.setTime(match.endAt);

    expect(await getOwnProfile(homeLeader)).toMatchObject({ playedCount: 0 });
  });

  it('that started before the member joined', async () => {
    const { match, homeTeam } = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    server.clock.setTime(match.endAt);

    await addTeamMember(server, homeTeam, member);

    expect(await getOwnProfile(member)).toMatchObject({ playedCount: 0 });
  });

  it('that started after the member left', async () => {
    const { match, member, homeTeam } = await createMatchWithHomeMember();
    await leaveTeam(member, homeTeam);

    server.clock.setTime(match.endAt);

    expect(await getOwnProfile(member)).toMatchObject({ playedCount: 0 });
  });
});

it.each([
  { role: 'awayLeader', playedCount: 0 },
  { role: 'homeLeader', playedCount: 1 },
] as const)("applies the away team's no_show to the counts of the $role", async ({ role, playedCount }) => {
  const fixture = await createTeamMatchWithOpponent(server);
  server.clock.setTime(fixture.match.endAt);

  await setApplicationStatus(fixture.homeLeader, fixture.teamApplication, 'no_show');

  expect(await getOwnProfile(fixture[role])).toMatchObject({ playedCount, noShowCount: 0 });
});
