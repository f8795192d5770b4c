import { describe, expect, it } from 'vitest';

import { buildRecord, buildSamples } from '../../../testing/factories/records';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { image } from '../routeCases/images';
import { registerUser } from './clients';
import { buildPageShape, RECORD, TOKENS, USER } from './shapes';

const server = await setUpTestServer();

describe('accounts', () => {
  it('POST /auth/register returns tokens and the user', async () => {
    expect((await registerUser(server)).registration).toMatchObject({ ...TOKENS, user: USER });
  });

  it('POST /auth/login returns tokens and the user', async () => {
    const { credentials } = await registerUser(server);

    const { body } = await server.guest.post('/auth/login').send(credentials);

    expect(body).toMatchObject({ ...TOKENS, user: USER });
  });

  it('POST /auth/refresh returns tokens', async () => {
    const { refreshToken } = (await registerUser(server)).registration;

    expect((await server.guest.post('/auth/refresh').send({ refreshToken })).body).toMatchObject(TOKENS);
  });

  it('GET /users/me returns the user', async () => {
    const { api } = await registerUser(server);

    expect((await api.get('/users/me')).body).toMatchObject(USER);
  });

  it('PATCH /users/me accepts a single field', async () => {
    const { api } = await registerUser(server);

    const { body } = await api.patch('/users/me').send({ healthSyncConsent: true });

    expect(body).toMatchObject({ ...USER, healthSyncConsent: true });
  });

  it('PUT /users/me/avatar returns the user', async () => {
    const { api } = await registerUser(server);

    const { body } = await api.put('/users/me/avatar').attach('image', image, 'image.png');

    expect(body).toMatchObject({ ...USER, avatarUrl: expect.any(String) });
  });

  it('an invalid request returns code, message and fields', async () => {
    const { body } = await server.guest.post('/auth/register').send({ email: 'alex@example.com' });

    expect(body).toEqual({
      error: { code: 'invalid_input', message: expect.any(String), fields: { password: expect.any(String) } },
    });
  });
});

describe('records', () => {
  async function postRecord() {
    const { api } = await registerUser(server);
    await api.patch('/users/me').send({ healthSyncConsent: true });
    const { body: record } = await api.post('/records').send(buildRecord({ matchId: undefined }));
    return { api, record };
  }

  it('POST /records returns the record', async () => {
    expect((await postRecord()).record).toMatchObject(RECORD);
  });

  it('GET /records returns a page of records', async () => {
    const { api } = await postRecord();

    expect((await api.get('/records')).body).toMatchObject(buildPageShape(RECORD));
  });

  it('GET /records/:id returns the record', async () => {
    const { api, record } = await postRecord();

    expect((await api.get(`/records/${record.id}`)).body).toMatchObject(RECORD);
  });

  it('GET /records/:id/samples returns the series of PUT', async () => {
    const { api, record } = await postRecord();

    await api.put(`/records/${record.id}/samples`).send(buildSamples());

    expect((await api.get(`/records/${record.id}/samples`)).body).toEqual(buildSamples());
  });

  it('PUT /records/:id/samples needs only restore=true after a deletion', async () => {
    const { api, record } = await postRecord();
    await api.put(`/records/${record.id}/samples`).send(buildSamples());
    await api.delete('/users/me/samples');

    const { body } = await api.put(`/records/${record.id}/samples?restore=true`).send(buildSamples());

    expect(body).toMatchObject({ ...RECORD, healthIncluded: true });
  });
});
