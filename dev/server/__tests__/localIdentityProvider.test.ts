import { expect, it } from 'vitest';

import { chooseAccount } from '../../../server/testing/factories/socialAuth';
import { setUpTestServer } from '../../../server/testing/setUpTestServer';

const server = await setUpTestServer({ hasIdentityProvider: true });

it('keeps the browser on the hostname of an Expo Go deep link', async () => {
  const start = { redirectUri: 'exp://localhost:8081/--/auth/callback', codeChallenge: 'c'.repeat(43) };

  const { authorizationUrl } = (await server.guest.post('/auth/social/start').send(start)).body;
  const callbackUrl = await chooseAccount(authorizationUrl);

  expect([authorizationUrl, callbackUrl].map((url) => new URL(url).hostname)).toEqual([
    'localhost',
    'localhost',
  ]);
});
