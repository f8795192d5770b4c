import { DAY_MS, HOUR_MS } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import { storageTokenStore } from '../../../../dev/standIns/storageTokenStore';
import { createPlayer } from '../../../../server/testing/factories/players';
import { dropResponses } from '../../../../server/testing/interceptors';
import { setUpServer } from '../../../testing/setUpServer';
import { SessionManager } from '../sessionManager';

const server = setUpServer();
let manager;

beforeEach(() => {
  onlineManager.setOnline(true);
  manager = new SessionManager({ apiUrl: server.url, tokenStore: storageTokenStore });
});
afterEach(() => manager.closeSession());

async function signInNewPlayer() {
  const { id, tokens } = await createPlayer(server);
  await manager.signIn({ ...tokens, user: { id } });
  return manager.store.getState();
}

describe('an expired access token', () => {
  it('is refreshed once for five concurrent requests', async () => {
    const { api, user } = await signInNewPlayer();
    server.clock.advanceTime(HOUR_MS);

    const responses = await Promise.all(Array.from({ length: 5 }, () => api.get('/users/me')));

    expect(responses.map(({ id }) => id)).toEqual(Array(5).fill(user.id));
    expect(server.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('is refreshed by a retry after a lost refresh response', async () => {
    const { api, user } = await signInNewPlayer();
    server.clock.advanceTime(HOUR_MS);
    dropResponses(server, /^POST \/auth\/refresh$/);
    await expect(api.get('/users/me')).rejects.toMatchObject({ code: 'offline' });
    server.setInterceptor(null);

    await expect(api.get('/users/me')).resolves.toMatchObject({ id: user.id });
  });

  it('ends the session when the server refuses the refresh', async () => {
    const { api } = await signInNewPlayer();
    server.clock.advanceTime(90 * DAY_MS);

    await expect(api.get('/users/me')).rejects.toMatchObject({ code: 'unauthenticated' });

    await waitFor(() => expect(manager.store.getState().status).toBe('expired'));
  });
});

describe('signIn', () => {
  it('keeps the first of two concurrent sign-ins', async () => {
    const players = [await createPlayer(server), await createPlayer(server)];

    await Promise.all(players.map(({ id, tokens }) => manager.signIn({ ...tokens, user: { id } })));

    expect(manager.store.getState().user.id).toBe(players[0].id);
  });

  it('ignores a response that arrives after a sign-in', async () => {
    const firstSession = await signInNewPlayer();

    expect(await signInNewPlayer()).toBe(firstSession);
  });
});

describe('signOut', () => {
  it('stops the previous client from sending the next account’s token', async () => {
    const firstSession = await signInNewPlayer();
    await manager.signOut();
    await signInNewPlayer();

    await expect(firstSession.api.get('/users/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('deletes the persisted cache', async () => {
    const { queryClient, user } = await signInNewPlayer();
    const cacheKey = buildStorageKey(user.id, 'queryCache');
    queryClient.setQueryData(['matches'], ['cached']);
    await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain('cached'));

    await manager.signOut();

    expect(await AsyncStorage.getItem(cacheKey)).toBeNull();
  });

  it('ends the session on the server', async () => {
    const { tokenSource } = await signInNewPlayer();
    const client = server.createClient(tokenSource.getAccessToken());

    await manager.signOut();

    await waitFor(async () => expect((await client.get('/users/me')).status).toBe(401));
  });

  it('signs out when the keystore fails', async () => {
    await signInNewPlayer();
    jest.spyOn(storageTokenStore, 'clearSession').mockRejectedValueOnce(new Error('keystore failure'));

    await manager.signOut();

    expect(manager.store.getState().status).toBe('signedOut');
  });

  it('deletes the tokens while offline', async () => {
    await signInNewPlayer();
    onlineManager.setOnline(false);

    await manager.signOut();

    expect(await storageTokenStore.loadSession()).toBeNull();
  });
});
