import type { AuthResult, Credentials } from '@nearpost/domain';
import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { type DemoData, seedDemoData } from '../../dev/server/demo/seedDemoData';
import { getTestCredentials } from '../../dev/server/demo/testLogins';
import { createDevApp } from '../../dev/server/devApp';
import { getSuccessBody } from '../../server/testing/factories/responses';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/testing/testServer';
import { openPhone, type PhoneOptions } from './phone';

type OpenAppOptions = Pick<PhoneOptions, 'path' | 'locationPermission'> & {
  /** A demo player's nickname, or the credentials of any player. The app starts signed in. */
  player?: string | Credentials;
};

type Fixtures = {
  serverOptions: TestServerOptions;
  /** A server with an empty database of its own. */
  server: TestServer;
  /** Seeds the demo city into `server`. */
  demo: DemoData;
  /** Opens the dev entry on a new phone. An uncaught error or a console warning on that phone fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ buildApp: createDevApp, ...serverOptions });
    await use(server);
    await server.stop();
  },

  async demo({ server }, use) {
    await use(await seedDemoData(server.context));
  },

  async openApp({ browser, server, baseURL }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    function signIn(player: string | Credentials) {
      const { email, password } = typeof player === 'string' ? getTestCredentials(player) : player;
      return getSuccessBody<AuthResult>(server.guest.post('/auth/login').send({ email, password }));
    }

    await use(async ({ player, ...options } = {}) => {
      const session = player ? await signIn(player) : undefined;
      const onError = (error: Error) => pageErrors.push(error);
      const page = await openPhone(browser, {
        ...options,
        previewUrl: baseURL,
        apiUrl: server.url,
        session,
        onError,
      });
      contexts.push(page.context());
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
