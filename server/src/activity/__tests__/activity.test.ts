import { DAY_MS, getActivitySection, HOUR_MS, MINUTE_MS, PAGE_SIZE } from '@nearpost/domain';
import { describe, expect, it, vi } from 'vitest';

import { getActivityPage, getScheduledMatchIds } from '../../../testing/factories/activity';
import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  setApplicationStatus,
  setInvitationStatus,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getInstantAfter,
  getOwnApplication,
  updateMatch,
} from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { addTeamMember } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { getMatchDetail } from '../../applications';
import type { ServiceContext } from '../../context';
import { createPool } from '../../db/pool';
import { listActivity } from '../service';

const server = await setUpTestServer();

/** Returns one "period: section" entry per activity item. */
async function listSections(player: TestPlayer) {
  const sections = [];
  for (const period of ['upcoming', 'past'] as const) {
    const { items } = await getActivityPage(player, period);
    sections.push(...items.map((item) => `${period}: ${getActivitySection(item, server.clock.now())}`));
  }
  return sections;
}

/** Counts on a pool of its own, because the server's also delivers notifications in the background. */
async function countQueries(load: (context: ServiceContext) => Promise<unknown>) {
  const pool = createPool(server.databaseUrl, server.context.logger);
  const querySpy = vi.spyOn(pool, 'query');
  await load({ ...server.context, pool }).finally(() => pool.end());
  return querySpy.mock.calls.length;
}

describe('GET /users/me/activity', () => {
  it("omits other users' matches", async () => {
    const { player } = await createGeneralMatchWithPlayer(server);

    expect(await listSections(player)).toEqual([]);
  });

  it('puts a pending application in Applied', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);

    expect(await listSections(player)).toEqual(['upcoming: applied']);
  });

  it('moves a pending application to Past at startAt', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);

    server.clock.setTime(match.startAt);

    expect(await listSections(player)).toEqual(['past: past']);
  });

  it.each([
    { offsetMs: -1, section: 'upcoming: approved' },
    { offsetMs: 0, section: 'upcoming: participating' },
    { offsetMs: 240 * MINUTE_MS - 1, section: 'upcoming: participating' },
    { offsetMs: 240 * MINUTE_MS, section: 'past: past' },
  ])('puts an approved application in $section $offsetMs ms after startAt', async ({ offsetMs, section }) => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { durationMin: 240 });
    await addParticipant(host, player, match);

    server.clock.setTime(Date.parse(match.startAt) + offsetMs);

    expect(await listSections(player)).toEqual([section]);
  });

  it.each([
    { status: 'confirmed', section: 'upcoming: participating' },
    { status: 'cancelled', section: 'past: past' },
  ] as const)('puts a $status match in $section', async ({ status, section }) => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await addParticipant(host, player, match);

    await updateMatch(host, match, { status });

    expect(await listSections(player)).toEqual([section]);
  });

  it('puts a rejected application in Past with its reason', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await setApplicationStatus(host, await applyToMatch(player, match), 'rejected');

    const { items } = await getActivityPage(player, 'past');

    expect(items).toMatchObject([{ application: { rejectionReason: 'declined' } }]);
  });

  it('lists a match once after a withdrawal and a new application', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await setApplicationStatus(player, await applyToMatch(player, match), 'withdrawn');
    await applyToMatch(player, match);

    expect(await listSections(player)).toEqual(['upcoming: applied']);
  });

  it("counts a team's match as approved for its members", async () => {
    const { awayTeam } = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    await addTeamMember(server, awayTeam, member);

    expect(await listSections(member)).toEqual(['upcoming: approved']);
  });

  it("omits a team's match that ended before the member joined", async () => {
    const { match, homeTeam } = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    server.clock.setTime(match.endAt);
    await addTeamMember(server, homeTeam, member);

    expect(await listSections(member)).toEqual([]);
  });

  it("keeps a mercenary's attendance when they later join one of the teams", async () => {
    const { match, homeLeader, awayTeam } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'home', position: 'GK' }],
    });
    const mercenary = await createPlayer(server);
    await addParticipant(homeLeader, mercenary, match);
    server.clock.setTime(Date.parse(match.endAt) + DAY_MS);

    await addTeamMember(server, awayTeam, mercenary);

    expect((await getActivityPage(mercenary, 'past')).items).toMatchObject([
      { teamSide: null, application: { status: 'participated' } },
    ]);
  });

  it('lists an invitation for the invited leader', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    await inviteTeam(homeLeader, match, awayTeam);

    expect(await listSections(awayLeader)).toEqual(['upcoming: invited']);
  });

  it.each([
    { role: 'awayLeader', status: 'declined', teamExitReason: 'invitation_declined' },
    { role: 'homeLeader', status: 'withdrawn', teamExitReason: 'invitation_withdrawn' },
  ] as const)('puts a $status invitation in Past', async ({ role, status, teamExitReason }) => {
    const fixture = await createTeamMatchWithRival(server);
    const invitation = await inviteTeam(fixture.homeLeader, fixture.match, fixture.awayTeam);

    await setInvitationStatus(fixture[role], invitation, status);

    expect((await getActivityPage(fixture.awayLeader, 'past')).items).toMatchObject([{ teamExitReason }]);
  });

  it('moves an unanswered invitation to Past at startAt', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    await inviteTeam(homeLeader, match, awayTeam);

    server.clock.setTime(match.startAt);

    expect((await getActivityPage(awayLeader, 'past')).items).toMatchObject([
      { teamExitReason: 'invitation_expired' },
    ]);
  });

  it.each([
    { role: 'awayLeader', status: 'withdrawn', teamExitReason: 'withdrawn' },
    { role: 'homeLeader', status: 'rejected', teamExitReason: 'removed' },
  ] as const)(
    "puts a $teamExitReason team's match in its members' Past",
    async ({ role, status, teamExitReason }) => {
      const fixture = await createTeamMatchWithOpponent(server);
      const member = await createPlayer(server);
      await addTeamMember(server, fixture.awayTeam, member);
      const application = await getOwnApplication(fixture.awayLeader, fixture.match);

      await setApplicationStatus(fixture[role], application!, status);

      expect((await getActivityPage(member, 'past')).items).toMatchObject([{ teamExitReason }]);
    },
  );

  it('drops the exit reason of a team that declined and then played', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    await setInvitationStatus(awayLeader, await inviteTeam(homeLeader, match, awayTeam), 'declined');
    await setInvitationStatus(awayLeader, await inviteTeam(homeLeader, match, awayTeam), 'accepted');

    server.clock.setTime(match.endAt);

    expect((await getActivityPage(awayLeader, 'past')).items).toMatchObject([{ teamExitReason: null }]);
  });

  it.each([
    { role: 'awayLeader', applicantCount: 1 },
    { role: 'homeLeader', applicantCount: 0 },
  ] as const)('shows $role $applicantCount away applicants', async ({ role, applicantCount }) => {
    const fixture = await createTeamMatchWithOpponent(server, { slots: [{ side: 'away', position: 'GK' }] });
    await applyToMatch(await createPlayer(server), fixture.match);

    const { items } = await getActivityPage(fixture[role], 'upcoming');

    expect(items[0]?.pendingApplications).toHaveLength(applicantCount);
  });

  it.each(['upcoming', 'past'] as const)('pages through %s matches with equal startAt', async (period) => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      await createMatch(server, host, { stadiumId: match.stadiumId });
    }
    if (period === 'past') server.clock.setTime(match.endAt);

    const firstPage = await getActivityPage(host, period);
    const secondPage = await getActivityPage(host, period, firstPage.nextCursor);

    expect(secondPage).toMatchObject({ items: [{ isHost: true }], nextCursor: null });
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('GET /users/me/schedule', () => {
  it('lists hosted, approved and team matches by startAt', async () => {
    const { match: teamMatch, homeLeader, homeTeam } = await createTeamMatchWithRival(server);
    const player = await createPlayer(server);
    await addTeamMember(server, homeTeam, player);
    const hostedMatch = await createMatch(server, player, { startAt: getInstantAfter(server, HOUR_MS) });
    const approvedMatch = await createMatch(server, homeLeader, {
      startAt: getInstantAfter(server, 2 * DAY_MS),
    });
    await addParticipant(homeLeader, player, approvedMatch);

    expect(await getScheduledMatchIds(player)).toEqual([hostedMatch.id, teamMatch.id, approvedMatch.id]);
  });

  it('omits a pending application', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);

    expect(await getScheduledMatchIds(player)).toEqual([]);
  });

  it('omits a finished match', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    server.clock.setTime(match.endAt);

    expect(await getScheduledMatchIds(host)).toEqual([]);
  });
});

describe('the query count', () => {
  it('of My Activity does not grow with matches or applicants', async () => {
    const { host, player } = await createGeneralMatchWithPlayer(server);
    const load = (context: ServiceContext) => listActivity(context, host.id, { period: 'upcoming' });
    const initialCount = await countQueries(load);

    for (let index = 0; index < 3; index += 1) await applyToMatch(player, await createMatch(server, host));

    expect(await countQueries(load)).toBe(initialCount);
  });

  it('of Match Detail does not grow with participants', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    const load = ({ pool, clock }: ServiceContext) => getMatchDetail(pool, host.id, match.id, clock.now());
    const initialCount = await countQueries(load);

    for (let index = 0; index < 3; index += 1) await addParticipant(host, await createPlayer(server), match);

    expect(await countQueries(load)).toBe(initialCount);
  });
});
