import { randomUUID } from 'node:crypto';

import { getLatestResetCode } from '../../../testing/factories/passwords';
import { createPlayer } from '../../../testing/factories/players';
import { LONDON } from '../../../testing/factories/regions';
import {
  APP_REDIRECT_URI,
  chooseAccount,
  createSocialGrant,
  startSocialSignIn,
} from '../../../testing/factories/socialAuth';
import { identifyResource, type RouteCase } from './routeCase';

const NEW_PASSWORD = 'another long password';

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export const ACCOUNT_CASES: RouteCase[] = [
  { route: 'GET /auth/options', statuses: [200, 200, 200] },
  {
    route: 'POST /auth/register',
    statuses: [201, 201, 201],
    buildRequest: () => ({ body: { email: generateEmail(), password: NEW_PASSWORD } }),
  },
  {
    route: 'POST /auth/login',
    statuses: [200, 200, 200],
    buildRequest: ({ email, password }) => ({ body: { email, password } }),
  },
  {
    route: 'POST /auth/refresh',
    statuses: [200, 200, 200],
    buildRequest: ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } }),
  },
  {
    route: 'POST /auth/logout',
    statuses: [204, 204, 204],
    buildRequest: ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } }),
  },
  {
    route: 'POST /auth/social/start',
    statuses: [200, 200, 200],
    buildRequest: () => ({ body: { redirectUri: APP_REDIRECT_URI, codeChallenge: 'c'.repeat(43) } }),
  },
  {
    route: 'GET /auth/social/callback',
    statuses: [302, 302, 302],
    async buildRequest(_owner, server) {
      const { authorizationUrl } = await startSocialSignIn(server);
      return { query: Object.fromEntries(new URL(await chooseAccount(authorizationUrl)).searchParams) };
    },
  },
  {
    route: 'POST /auth/social/exchange',
    statuses: [200, 200, 200],
    buildRequest: async (_owner, server) => ({
      body: await createSocialGrant(server, { email: generateEmail() }),
    }),
  },
  {
    route: 'POST /auth/password-reset',
    statuses: [202, 202, 202],
    buildRequest: ({ email }) => ({ body: { email } }),
  },
  {
    route: 'POST /auth/password-reset/confirm',
    statuses: [200, 200, 200],
    async buildRequest({ email }, server) {
      await server.guest.post('/auth/password-reset').send({ email });
      return { body: { email, code: getLatestResetCode(server), newPassword: NEW_PASSWORD } };
    },
  },
  { route: 'GET /users/me', statuses: [401, 200, 200] },
  {
    route: 'PATCH /users/me',
    statuses: [401, 200, 200],
    buildRequest: () => ({
      body: {
        nickname: 'Mina',
        positions: ['GK'],
        homeRegion: LONDON.id,
        isFreeAgent: true,
        healthSyncConsent: true,
      },
    }),
  },
  {
    route: 'PUT /users/me/password',
    statuses: [401, 204, 204],
    buildRequest: ({ password }) => ({ body: { password, newPassword: NEW_PASSWORD } }),
  },
  {
    route: 'DELETE /users/me',
    statuses: [401, 204, 204],
    buildRequest: ({ password }) => ({ body: { password } }),
  },
  { route: 'GET /users/:id', statuses: [401, 200, 200], buildRequest: identifyResource },
  { route: 'GET /users/:id/deletion', statuses: [200, 200, 200], buildRequest: identifyResource },
  { route: 'GET /blocks', statuses: [401, 200, 200] },
  {
    route: 'PUT /blocks/:id',
    statuses: [401, 204, 204],
    buildRequest: async (_owner, server) => identifyResource(await createPlayer(server)),
  },
  {
    route: 'DELETE /blocks/:id',
    statuses: [401, 204, 204],
    buildRequest: async (_owner, server) => identifyResource(await createPlayer(server)),
  },
  {
    route: 'POST /abuse-reports',
    statuses: [401, 204, 204],
    async buildRequest(_owner, server) {
      const target = await createPlayer(server);
      return { body: { targetType: 'player', targetId: target.id, reason: 'spam', details: 'Adverts.' } };
    },
  },
];
