import { MINUTE_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  sendApplication,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getInstantAfter,
  getMatchDetail,
  getOwnApplication,
  sendMatchUpdate,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotificationKinds, getNotifications } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { createRecord } from '../../../testing/factories/records';
import { describeRefusal } from '../../../testing/factories/refusals';
import { SEOUL } from '../../../testing/factories/regions';
import { createStadium } from '../../../testing/factories/stadiums';
import { addTeamMember } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createMatchWithApplicants() {
  const { host, player: approvedPlayer, match } = await createGeneralMatchWithPlayer(server);
  const pendingPlayer = await createPlayer(server);
  await addParticipant(host, approvedPlayer, match);
  await applyToMatch(pendingPlayer, match);
  return { host, approvedPlayer, pendingPlayer, match };
}

describe('the match status', () => {
  it('is confirmed rather than full once the host confirms', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await addParticipant(host, player, match);

    expect((await updateMatch(host, match, { status: 'confirmed' })).status).toBe('confirmed');
  });

  it.each([
    { offsetMs: -1, status: 'open' },
    { offsetMs: 0, status: 'in_progress' },
    { offsetMs: 90 * MINUTE_MS - 1, status: 'in_progress' },
    { offsetMs: 90 * MINUTE_MS, status: 'finished' },
  ])('is $status $offsetMs ms after startAt, without any job', async ({ offsetMs, status }) => {
    const { host, match } = await createGeneralMatchWithPlayer(server, { durationMin: 90 });

    server.clock.setTime(Date.parse(match.startAt) + offsetMs);

    expect((await getMatchDetail(host, match)).status).toBe(status);
  });

  it('stays cancelled after endAt', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await updateMatch(host, match, { status: 'cancelled' });

    server.clock.setTime(match.endAt);

    expect((await getMatchDetail(host, match)).status).toBe('cancelled');
  });
});

describe('cancellation', () => {
  it.each(['approvedPlayer', 'pendingPlayer'] as const)('notifies %s', async (role) => {
    const fixture = await createMatchWithApplicants();

    await updateMatch(fixture.host, fixture.match, { status: 'cancelled' });

    expect(await getNotificationKinds(fixture[role])).toContain('cancellation');
  });

  it.each(['homeTeam', 'awayTeam'] as const)('notifies the members of %s', async (team) => {
    const fixture = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    await addTeamMember(server, fixture[team], member);

    await updateMatch(fixture.homeLeader, fixture.match, { status: 'cancelled' });

    expect(await getNotificationKinds(member)).toEqual(['cancellation']);
  });
});

describe('an edit', () => {
  it('keeps the fields that it omits', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server, {
      feeNote: '£5',
      slots: [{ side: 'none', position: 'GK' }],
    });

    expect(await updateMatch(host, match, { notes: 'Bring bibs' })).toEqual({
      ...match,
      notes: 'Bring bibs',
    });
  });

  it.each(['approvedPlayer', 'pendingPlayer'] as const)('notifies %s of the changed fields', async (role) => {
    const { host, match, ...players } = await createMatchWithApplicants();
    const stadium = await createStadium(host);

    await updateMatch(host, match, { durationMin: 60, stadiumId: stadium.id, feeNote: '£9' });

    expect((await getNotifications(players[role]))[0]?.title).toBe(
      'New time, stadium and fee for your match',
    );
  });

  it.each(['homeTeam', 'awayTeam'] as const)('notifies the members of %s of a new startAt', async (team) => {
    const fixture = await createTeamMatchWithOpponent(server);
    const member = await createPlayer(server);
    await addTeamMember(server, fixture[team], member);

    await updateMatch(fixture.homeLeader, fixture.match, { startAt: fixture.match.endAt });

    expect(await getNotifications(member)).toMatchObject([{ title: 'New time for your match' }]);
  });

  it('notifies nobody of new notes', async () => {
    const { host, pendingPlayer, match } = await createMatchWithApplicants();

    await updateMatch(host, match, { notes: 'Bring bibs', startAt: match.startAt });

    expect(await getNotifications(pendingPlayer)).toEqual([]);
  });

  it("lists the match under the new stadium's region and local date", async () => {
    server.clock.setTime('2030-03-01T00:00:00Z');
    const { host, match } = await createGeneralMatchWithPlayer(server, { startAt: '2030-03-05T22:00:00Z' });
    const stadium = await createStadium(host, { lat: SEOUL.lat, lng: SEOUL.lng });
    await updateMatch(host, match, { stadiumId: stadium.id });

    const { body } = await server.guest.get('/matches').query({ region: SEOUL.id, date: '2030-03-06' });

    expect(body.items).toMatchObject([{ id: match.id }]);
  });

  it('refuses a startAt in the past', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);

    const { body } = await sendMatchUpdate(host, match, { startAt: getInstantAfter(server, -1) });

    expect(body.error.fields).toEqual({ startAt: 'Choose a time in the future.' });
  });
});

describe('a leader with an unanswered invitation', () => {
  it.each([
    { kind: 'match_update', update: { durationMin: 60 } },
    { kind: 'cancellation', update: { status: 'cancelled' } },
  ] as const)('receives the $kind notification', async ({ kind, update }) => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    await inviteTeam(homeLeader, match, awayTeam);

    await updateMatch(homeLeader, match, update);

    expect(await getNotificationKinds(awayLeader)).toEqual([kind, 'match_invitation']);
  });
});

describe('closing applications', () => {
  it('rejects the pending ones', async () => {
    const { host, pendingPlayer, match } = await createMatchWithApplicants();

    await updateMatch(host, match, { isAcceptingApplications: false });

    expect(await getOwnApplication(pendingPlayer, match)).toMatchObject({
      rejectionReason: 'applications_closed',
    });
  });

  it('refuses new ones', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await updateMatch(host, match, { isAcceptingApplications: false });

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 applications_paused');
  });

  it('is undone by reopening', async () => {
    const { host, pendingPlayer, match } = await createMatchWithApplicants();
    await updateMatch(host, match, { isAcceptingApplications: false });

    await updateMatch(host, match, { isAcceptingApplications: true });

    expect((await sendApplication(pendingPlayer, match)).status).toBe(201);
  });
});

describe('the score', () => {
  it('is sent to the away leader', async () => {
    const { match, homeLeader, awayLeader } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);

    await updateMatch(homeLeader, match, { score: { home: 3, away: 2 } });

    expect((await getNotifications(awayLeader))[0]).toMatchObject({
      kind: 'match_result',
      title: 'Marsh Rovers 3–2 Dockside',
    });
  });

  it('is not set by the goals of a record', async () => {
    const { match, homeLeader } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);

    await createRecord(homeLeader, { matchId: match.id });

    expect((await getMatchDetail(homeLeader, match)).score).toBeNull();
  });
});
