import sharp from 'sharp';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import {
  applyToTeam,
  createRecruitPost,
  patchOffer,
  patchTeamApplication,
  postOffer,
  sendOffer,
} from '../../../testing/factories/recruitment';
import { addTeamMember, createTeamWithMember } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const LOGO = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'green' } })
  .png()
  .toBuffer();

async function createFixture() {
  const { leader, member, team } = await createTeamWithMember(server);
  const teammate = await createPlayer(server);
  await addTeamMember(server, team, teammate);
  const freeAgent = await createPlayer(server, { isFreeAgent: true });
  const application = await applyToTeam(freeAgent, team);
  const offer = await sendOffer(leader, team, freeAgent);
  const post = await createRecruitPost(leader, team);
  return { leader, member, teammate, freeAgent, team, application, offer, post, path: `/teams/${team.id}` };
}

type RequestSender = (actor: TestPlayer, fixture: Awaited<ReturnType<typeof createFixture>>) => Test;

const LEADER_REQUESTS = Object.entries<RequestSender>({
  'edit the team': ({ api }, { path }) => api.patch(path).send({ name: 'Renamed' }),
  'disband the team': ({ api }, { path }) => api.delete(path),
  'set the logo': ({ api }, { path }) => api.put(`${path}/logo`).attach('image', LOGO, 'logo.png'),
  'remove the logo': ({ api }, { path }) => api.delete(`${path}/logo`),
  'transfer leadership': ({ api, id }, { path }) => api.put(`${path}/leader`).send({ userId: id }),
  'remove a member': ({ api }, { path, teammate }) => api.delete(`${path}/members/${teammate.id}`),
  'list applicants': ({ api }, { path }) => api.get(`${path}/applications`),
  'approve an applicant': (actor, { application }) => patchTeamApplication(actor, application, 'approved'),
  'reject an applicant': (actor, { application }) => patchTeamApplication(actor, application, 'rejected'),
  'list free agents': ({ api }, { path }) => api.get(`${path}/free-agents`),
  'list sent offers': ({ api }, { path }) => api.get(`${path}/offers`),
  'send an offer': (actor, { team, freeAgent }) => postOffer(actor, team, freeAgent),
  'withdraw an offer': (actor, { offer }) => patchOffer(actor, offer, 'expired'),
  'save a post': ({ api }, { path, post }) => api.put(`${path}/posts/${post.id}`).send(post),
  'close a post': ({ api }, { path, post }) => api.delete(`${path}/posts/${post.id}`),
});

describe('leader routes', () => {
  it.each(LEADER_REQUESTS)('forbids a member to %s', async (_action, sendRequest) => {
    const fixture = await createFixture();

    const response = await sendRequest(fixture.member, fixture);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'not_team_leader' } } });
  });

  it.each(LEADER_REQUESTS)('forbids a former leader to %s', async (_action, sendRequest) => {
    const fixture = await createFixture();
    await fixture.leader.api.put(`${fixture.path}/leader`).send({ userId: fixture.member.id });

    const response = await sendRequest(fixture.leader, fixture);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'not_team_leader' } } });
  });
});
