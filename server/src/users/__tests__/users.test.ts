import { HOUR_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

describe('PATCH /users/me', () => {
  it('keeps the fields that the request omits', async () => {
    const player = await createPlayer(server, { positions: ['GK'] });

    const { body } = await player.api.patch('/users/me').send({ nickname: ' 손흥민 ' });

    expect(body).toMatchObject({ nickname: '손흥민', positions: ['GK'] });
  });

  it('rejects an unknown homeRegion', async () => {
    const player = await createPlayer(server);

    const { body } = await player.api.patch('/users/me').send({ homeRegion: '1' });

    expect(body.error.fields).toEqual({ homeRegion: 'Choose a region from the list.' });
  });

  it('stores when consent changed', async () => {
    const player = await createPlayer(server);

    const { body } = await player.api.patch('/users/me').send({ healthSyncConsent: true });

    expect(body.healthSyncConsentChangedAt).toBe(server.clock.now().toISOString());
  });

  it.each([{ healthSyncConsent: true }, { nickname: 'Sam' }])(
    'keeps healthSyncConsentId for %j',
    async (update) => {
      const player = await createPlayer(server, { healthSyncConsent: true });

      const { body } = await player.api.patch('/users/me').send(update);

      expect(body.healthSyncConsentId).toBe(player.healthSyncConsentId);
    },
  );

  it('clears healthSyncConsentId at an opt-out', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });

    const { body } = await player.api.patch('/users/me').send({ healthSyncConsent: false });

    expect(body.healthSyncConsentId).toBeNull();
  });

  it('keeps the consent time when the value is unchanged', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    server.clock.advanceTime(HOUR_MS);

    const { body } = await player.api.patch('/users/me').send({ healthSyncConsent: true });

    expect(body.healthSyncConsentChangedAt).toBe(player.healthSyncConsentChangedAt);
  });
});
