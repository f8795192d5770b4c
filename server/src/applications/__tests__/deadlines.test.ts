import { DAY_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  applyToMatch,
  sendApplicationStatus,
  setApplicationStatus,
} from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  getInstantAfter,
  getMatchDetail,
  getOwnApplication,
  updateMatch,
} from '../../../testing/factories/matches';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import { describeRefusal } from '../../../testing/factories/refusals';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createApplication(status: 'pending' | 'approved') {
  const fixture = await createGeneralMatchWithPlayer(server);
  const application = await applyToMatch(fixture.player, fixture.match);
  if (status === 'approved') await setApplicationStatus(fixture.host, application, status);
  return { ...fixture, application };
}

async function listStoredStatuses() {
  const { rows } = await server.pool.query('SELECT status FROM applications ORDER BY sequence_number');
  return rows.map((row) => row.status);
}

describe('startAt', () => {
  const transitions = [
    { action: 'approval', actor: 'host', from: 'pending', to: 'approved' },
    { action: 'removal', actor: 'host', from: 'approved', to: 'rejected' },
    { action: 'withdrawal', actor: 'player', from: 'approved', to: 'withdrawn' },
  ] as const;

  it.each(transitions)('permits $action 1 ms before it', async ({ actor, from, to }) => {
    const fixture = await createApplication(from);
    server.clock.setTime(Date.parse(fixture.match.startAt) - 1);

    expect((await sendApplicationStatus(fixture[actor], fixture.application, to)).status).toBe(200);
  });

  it.each(transitions)('ends $action', async ({ actor, from, to }) => {
    const fixture = await createApplication(from);
    server.clock.setTime(fixture.match.startAt);

    const response = await sendApplicationStatus(fixture[actor], fixture.application, to);

    expect(describeRefusal(response)).toBe('409 match_started');
  });

  it('shows a pending application as rejected before the job runs', async () => {
    const { player, match } = await createApplication('pending');

    server.clock.setTime(match.startAt);

    expect(await getOwnApplication(player, match)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'match_started',
    });
  });
});

describe('attendance', () => {
  it.each(['participated', 'no_show'] as const)(
    'is marked %s by the host after the match',
    async (status) => {
      const { host, player, match, application } = await createApplication('approved');
      server.clock.setTime(match.endAt);

      await setApplicationStatus(host, application, status);

      expect(await getOwnApplication(player, match)).toMatchObject({ status });
    },
  );

  it.each([
    { offsetMs: -1, refusal: '409 match_not_finished' },
    { offsetMs: DAY_MS, refusal: '409 attendance_closed' },
  ])('is refused $offsetMs ms after endAt', async ({ offsetMs, refusal }) => {
    const { host, match, application } = await createApplication('approved');
    server.clock.setTime(Date.parse(match.endAt) + offsetMs);

    expect(describeRefusal(await sendApplicationStatus(host, application, 'no_show'))).toBe(refusal);
  });

  it('is refused for an applicant who was never approved', async () => {
    const { host, match, application } = await createApplication('pending');
    server.clock.setTime(match.endAt);

    expect(describeRefusal(await sendApplicationStatus(host, application, 'no_show'))).toBe(
      '409 application_changed',
    );
  });

  it.each([
    { offsetMs: DAY_MS - 1, status: 'approved' },
    { offsetMs: DAY_MS, status: 'participated' },
  ])('reads as $status $offsetMs ms after endAt, before the job runs', async ({ offsetMs, status }) => {
    const { player, match } = await createApplication('approved');

    server.clock.setTime(Date.parse(match.endAt) + offsetMs);

    expect(await getOwnApplication(player, match)).toMatchObject({ status });
  });
});

describe('playedCount before the job runs', () => {
  it.each([
    { offsetMs: DAY_MS - 1, playedCount: 0 },
    { offsetMs: DAY_MS, playedCount: 1 },
  ])('is $playedCount for an approver $offsetMs ms after endAt', async ({ offsetMs, playedCount }) => {
    const { host, player, match } = await createApplication('approved');
    server.clock.setTime(Date.parse(match.endAt) + offsetMs);
    const nextMatch = await createMatch(server, host);

    await applyToMatch(player, nextMatch);

    expect((await getMatchDetail(host, nextMatch)).applications).toMatchObject([{ user: { playedCount } }]);
  });

  it.each([
    { status: 'confirmed', playedCount: 1 },
    { status: 'cancelled', playedCount: 0 },
  ] as const)('is $playedCount in the profile after a $status match', async ({ status, playedCount }) => {
    const { host, player, match } = await createApplication('approved');
    await updateMatch(host, match, { status });

    server.clock.setTime(Date.parse(match.endAt) + DAY_MS);

    expect((await host.api.get(`/users/${player.id}`)).body).toMatchObject({ playedCount });
  });
});

describe('settleDueMatches', () => {
  it('notifies a pending applicant once when several runs overlap', async () => {
    const { player, match } = await createApplication('pending');
    server.clock.setTime(match.startAt);

    await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

    expect(await getNotificationKinds(player)).toEqual(['rejection']);
  });

  it('stores the default attendance 24 hours after endAt', async () => {
    const { match } = await createApplication('approved');
    server.clock.setTime(match.startAt);
    await server.runJobs();
    server.clock.setTime(Date.parse(match.endAt) + DAY_MS);

    await server.runJobs();

    expect(await listStoredStatuses()).toEqual(['participated']);
  });

  it('keeps a no-show', async () => {
    const { host, match, application } = await createApplication('approved');
    server.clock.setTime(match.endAt);
    await setApplicationStatus(host, application, 'no_show');
    server.clock.advanceTime(DAY_MS);

    await server.runJobs();

    expect(await listStoredStatuses()).toEqual(['no_show']);
  });

  it('catches up with every match after downtime', async () => {
    await createApplication('pending');
    await createApplication('approved');
    server.clock.advanceTime(30 * DAY_MS);

    await server.runJobs();

    expect(await listStoredStatuses()).toEqual(['rejected', 'participated']);
  });

  it('follows a postponed startAt', async () => {
    const { host, match } = await createApplication('pending');
    await updateMatch(host, match, { startAt: getInstantAfter(server, 2 * DAY_MS) });
    server.clock.setTime(match.startAt);

    await server.runJobs();

    expect(await listStoredStatuses()).toEqual(['pending']);
  });

  it('records no attendance for a cancelled match', async () => {
    const { host, match } = await createApplication('approved');
    await updateMatch(host, match, { status: 'cancelled' });
    server.clock.advanceTime(30 * DAY_MS);

    await server.runJobs();

    expect(await listStoredStatuses()).toEqual(['approved']);
  });
});
