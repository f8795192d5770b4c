import { MAX_TEAM_MEMBER_COUNT } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import {
  applyToTeam,
  getTeamRequests,
  getTeamRequestStatus,
  patchTeamApplication,
} from '../../../testing/factories/recruitment';
import {
  addTeamMember,
  createTeamWithLeader,
  createTeamWithMember,
  getTeamMemberIds,
  insertFreeAgents,
} from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createPendingApplication() {
  const { leader, team } = await createTeamWithLeader(server);
  const applicant = await createPlayer(server, { nickname: 'Hana', isFreeAgent: true });
  return { leader, team, applicant, application: await applyToTeam(applicant, team) };
}

describe('POST /team-applications', () => {
  it("adds the player to the leader's applicants", async () => {
    const { leader, team } = await createPendingApplication();

    const response = await leader.api.get(`/teams/${team.id}/applications`);

    expect(response.body.items).toMatchObject([{ status: 'pending', user: { nickname: 'Hana' } }]);
  });

  it('notifies the leader', async () => {
    const { leader, team } = await createPendingApplication();

    expect(await getNotifications(leader)).toMatchObject([
      { kind: 'team_application', target: 'team_applicants', refId: team.id },
    ]);
  });

  it('refuses a closed team', async () => {
    const { team } = await createTeamWithLeader(server, { isOpen: false });
    const player = await createPlayer(server);

    await expect(applyToTeam(player, team)).rejects.toThrow(/409.*team_closed/);
  });

  it('refuses a player whom the leader has blocked', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    const player = await createPlayer(server);
    await blockPlayer(leader, player);

    await expect(applyToTeam(player, team)).rejects.toThrow(/409.*team_closed/);
  });

  it('refuses a player who has a team in the sport', async () => {
    const { member } = await createTeamWithMember(server);
    const { team } = await createTeamWithLeader(server);

    await expect(applyToTeam(member, team)).rejects.toThrow(/409.*already_in_team/);
  });

  it('accepts a player who has a team in the other sport', async () => {
    const { member } = await createTeamWithMember(server);
    const { team } = await createTeamWithLeader(server, { sport: 'futsal' });

    expect(await applyToTeam(member, team)).toMatchObject({ status: 'pending' });
  });

  it('refuses a second pending application', async () => {
    const { applicant, team } = await createPendingApplication();

    await expect(applyToTeam(applicant, team)).rejects.toThrow(/409.*already_applied/);
  });

  it('stores no duplicate for a retry with the same id', async () => {
    const { applicant, application } = await createPendingApplication();

    await applicant.api
      .post('/team-applications')
      .send({ id: application.id, teamId: application.teamId })
      .expect(201);

    expect(await getTeamRequests(applicant)).toHaveLength(1);
  });

  it('accepts a new application after a withdrawal', async () => {
    const { applicant, application, team } = await createPendingApplication();
    await patchTeamApplication(applicant, application, 'withdrawn');

    expect(await applyToTeam(applicant, team)).toMatchObject({ status: 'pending' });
  });
});

describe('PATCH /team-applications/:id', () => {
  it('adds an approved applicant to the roster', async () => {
    const { leader, team, applicant, application } = await createPendingApplication();

    await patchTeamApplication(leader, application, 'approved');

    expect(await getTeamMemberIds(leader, team)).toEqual([leader.id, applicant.id]);
  });

  it("clears an approved applicant's isFreeAgent", async () => {
    const { leader, applicant, application } = await createPendingApplication();

    await patchTeamApplication(leader, application, 'approved');

    expect((await applicant.api.get('/users/me')).body.isFreeAgent).toBe(false);
  });

  it.each([
    ['approved', 'approval'],
    ['rejected', 'rejection'],
  ])('notifies the applicant of the status %s', async (status, kind) => {
    const { leader, team, applicant, application } = await createPendingApplication();

    await patchTeamApplication(leader, application, status);

    expect(await getNotifications(applicant)).toMatchObject([{ kind, target: 'team', refId: team.id }]);
  });

  it('notifies the leader of a withdrawal', async () => {
    const { leader, applicant, application } = await createPendingApplication();

    await patchTeamApplication(applicant, application, 'withdrawn');

    expect((await getNotifications(leader))[0]).toMatchObject({ kind: 'withdrawal' });
  });

  it('forbids the applicant to approve', async () => {
    const { applicant, application } = await createPendingApplication();

    expect((await patchTeamApplication(applicant, application, 'approved')).status).toBe(403);
  });

  it('forbids the leader to withdraw', async () => {
    const { leader, application } = await createPendingApplication();

    expect((await patchTeamApplication(leader, application, 'withdrawn')).status).toBe(403);
  });

  it('refuses to approve a withdrawn application', async () => {
    const { leader, applicant, application } = await createPendingApplication();
    await patchTeamApplication(applicant, application, 'withdrawn');

    const response = await patchTeamApplication(leader, application, 'approved');

    expect(response.body.error.code).toBe('application_not_pending');
  });

  it('leaves the application pending when the team is full', async () => {
    const { leader, team, applicant, application } = await createPendingApplication();
    for (const id of await insertFreeAgents(server, MAX_TEAM_MEMBER_COUNT - 1)) {
      await addTeamMember(server, team, { id });
    }

    const response = await patchTeamApplication(leader, application, 'approved');

    expect(response.body.error.code).toBe('team_full');
    expect(await getTeamRequestStatus(applicant, application)).toBe('pending');
  });
});

describe('GET /teams/:id/applications', () => {
  it('lists the oldest application first', async () => {
    const { leader, team, application } = await createPendingApplication();
    const laterApplication = await applyToTeam(await createPlayer(server), team);

    const { body } = await leader.api.get(`/teams/${team.id}/applications`);

    expect(body.items).toMatchObject([{ id: application.id }, { id: laterApplication.id }]);
  });
});
