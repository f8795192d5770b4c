import { DAY_MS, getLocalDate } from '@nearpost/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { connectChatClient } from '../../../testing/factories/chat';
import { getInstantAfter } from '../../../testing/factories/matches';
import { LONDON } from '../../../testing/factories/regions';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { registerUser } from './clients';
import {
  APPLICATION,
  buildPageShape,
  CHAT_MESSAGE,
  FORMATION,
  MATCH,
  MATCH_SUMMARY,
  NOTIFICATION,
  SLOT,
  STADIUM,
} from './shapes';

const POLL_OPTIONS = { timeout: 20_000 };

const server = await setUpTestServer();

async function postStadium() {
  const host = await registerUser(server);
  const { body: stadium } = await host.api
    .post('/stadiums')
    .send({ name: 'Lea Meadow', address: '14 Towpath Road', lat: LONDON.lat, lng: LONDON.lng });
  const startAt = getInstantAfter(server, DAY_MS);
  const matchFields = { sport: 'soccer', stadiumId: stadium.id, startAt, durationMin: 90, capacity: 2 };
  return { host, stadium, matchFields };
}

async function postMatch() {
  const { host, matchFields } = await postStadium();
  const { body: match } = await host.api.post('/matches').send({ type: 'general', ...matchFields });
  return { host, match, date: getLocalDate(matchFields.startAt, LONDON.timeZone) };
}

async function postApplication(matchId: string) {
  const { api } = await registerUser(server);
  return (await api.post('/applications').send({ matchId, kind: 'general' })).body;
}

describe('discovery', () => {
  it('GET /regions returns a page of regions', async () => {
    const { body } = await server.guest.get('/regions?query=london');

    expect(body).toEqual({
      items: expect.arrayContaining([expect.objectContaining(LONDON)]),
      nextCursor: null,
    });
  });

  it('POST /stadiums derives region and timeZone', async () => {
    expect((await postStadium()).stadium).toMatchObject({
      ...STADIUM,
      region: LONDON.id,
      timeZone: LONDON.timeZone,
    });
  });

  it.each(['query=meadow', `region=${LONDON.id}`])(
    'GET /stadiums?%s returns a page of stadiums',
    async (query) => {
      await postStadium();

      expect((await server.guest.get('/stadiums').query(query)).body).toMatchObject(buildPageShape(STADIUM));
    },
  );

  it('GET /stadiums/pins returns stadiums with matchCount', async () => {
    const { date } = await postMatch();

    const { body } = await server.guest.get('/stadiums/pins').query({ date, bbox: '-1,51,1,52' });

    expect(body).toMatchObject(buildPageShape({ ...STADIUM, matchCount: 1 }));
  });

  it('GET /matches needs only date and region', async () => {
    const { date } = await postMatch();

    const { body } = await server.guest.get('/matches').query({ date, region: LONDON.id });

    expect(body).toMatchObject(buildPageShape(MATCH_SUMMARY));
  });

  it('GET /matches accepts stadiumId instead of region', async () => {
    const { date, match } = await postMatch();

    const { body } = await server.guest.get('/matches').query({ date, stadiumId: match.stadiumId });

    expect(body).toMatchObject(buildPageShape(MATCH_SUMMARY));
  });
});

describe('matches and applications', () => {
  it('POST /matches returns the match', async () => {
    expect((await postMatch()).match).toMatchObject({ ...MATCH, status: 'open' });
  });

  it('GET /matches/:id returns the match with its slots', async () => {
    const { host, match } = await postMatch();

    expect((await host.api.get(`/matches/${match.id}`)).body).toMatchObject({
      ...MATCH,
      slots: [SLOT, SLOT],
    });
  });

  it.each([{ status: 'confirmed' }, { status: 'cancelled' }, { notes: 'Bring bibs.' }, { capacity: 3 }])(
    'PATCH /matches/:id accepts %j',
    async (update) => {
      const { host, match } = await postMatch();

      const { body } = await host.api.patch(`/matches/${match.id}`).send(update);

      expect(body).toMatchObject({ ...MATCH, ...update });
    },
  );

  it('POST /applications returns the application', async () => {
    const { match } = await postMatch();

    expect(await postApplication(match.id)).toMatchObject({ ...APPLICATION, status: 'pending' });
  });

  it('PATCH /applications/:id returns the application', async () => {
    const { host, match } = await postMatch();
    const application = await postApplication(match.id);

    const { body } = await host.api.patch(`/applications/${application.id}`).send({ status: 'approved' });

    expect(body).toMatchObject({ ...APPLICATION, status: 'approved' });
  });

  it('GET /formations/:matchId returns the formation of PUT', async () => {
    const { host, matchFields } = await postStadium();
    const { body: team } = await host.api
      .post('/teams')
      .send({ name: 'Dockside', sport: 'soccer', region: LONDON.id, isOpen: true });
    const { body: match } = await host.api
      .post('/matches')
      .send({ type: 'team', homeTeamId: team.id, ...matchFields });
    const input = { preset: '4-4-2', placements: [{ userId: host.id, position: 'GK', x: 0.37, y: 0.91 }] };

    await host.api.put(`/formations/${match.id}`).send(input);

    expect((await host.api.get(`/formations/${match.id}`)).body).toMatchObject({ ...FORMATION, ...input });
  });
});

describe('chat and notifications', () => {
  async function connectHost() {
    const { host, match } = await postMatch();
    const client = await connectChatClient(server, host.registration.accessToken);
    onTestFinished(() => void client.socket.close());
    await client.joinRoom(match.id);
    return { host, match, client };
  }

  it('message:send emits message:new', async () => {
    const { match, client } = await connectHost();

    await client.sendMessage(match.id, 'Hello');

    await expect.poll(() => client.messages, POLL_OPTIONS).toMatchObject([CHAT_MESSAGE]);
  });

  it('GET /matches/:id/messages returns a page of the messages after afterSentAt', async () => {
    const { host, match, client } = await connectHost();
    const { sentAt } = await client.sendMessage(match.id, 'First');
    await client.sendMessage(match.id, 'Second');

    const { body } = await host.api.get(`/matches/${match.id}/messages`).query({ afterSentAt: sentAt });

    expect(body).toMatchObject(buildPageShape({ ...CHAT_MESSAGE, body: 'Second' }));
  });

  it('an application emits notification:new', async () => {
    const { match, client } = await connectHost();

    await postApplication(match.id);

    await expect.poll(() => client.notifications, POLL_OPTIONS).toMatchObject([NOTIFICATION]);
  });

  it('GET /notifications returns a page of notifications', async () => {
    const { host, match } = await postMatch();
    await postApplication(match.id);

    expect((await host.api.get('/notifications')).body).toMatchObject(buildPageShape(NOTIFICATION));
  });
});
