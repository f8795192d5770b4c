import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import express, { type Express, type Request } from 'express';
import { type MutableRedirectUri, type MutableToken, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import * as oidc from 'openid-client';

import type { IdentityProvider } from '../../server/src/context';
import { createOidcProvider } from '../../server/src/socialAuth';

export const LOCAL_PROVIDER_NAME = 'Demo ID';

/** The deep link of an installed build, of Expo Go, and of the preview. */
const APP_REDIRECT_URI_PATTERN =
  /^(nearpost:\/|exp:\/\/[\w.-]+:\d+\/--|http:\/\/(localhost|127\.0\.0\.1):\d+)\/auth\/callback$/;

type LocalIdentityProvider = { provider: IdentityProvider; stop(): Promise<void> };

/** Makes `service` answer according to the `email` and `outcome` that the account page adds to the query. */
function applyAccountChoices(service: OAuth2Service): void {
  const claimsByCode = new Map<string | null, object>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, { query, hostname }: Request) => {
    const { email, outcome } = query;
    url.hostname = hostname;
    if (outcome === 'verified' || outcome === 'unverified') {
      claimsByCode.set(url.searchParams.get('code'), {
        sub: email,
        email,
        email_verified: outcome === 'verified',
      });
    } else {
      url.searchParams.delete('code');
      url.searchParams.set('error', String(outcome));
    }
  });
  service.on('beforeTokenSigning', ({ payload }: MutableToken, { body }: Request) => {
    Object.assign(payload, claimsByCode.get(body.code));
  });
}

function createProviderApp(service: OAuth2Service): Express {
  const root = fileURLToPath(new URL('.', import.meta.url));

  return express()
    .get('/authorize', (request, response, next) =>
      request.query.outcome ? next() : response.sendFile('accountPage.html', { root }),
    )
    .post('/authorize', express.urlencoded(), (request, response) =>
      response.redirect(303, `${request.originalUrl}&${new URLSearchParams(request.body)}`),
    )
    .use(service.requestHandler);
}

/** Starts an OpenID provider that signs in any email address without a password. */
export async function startLocalIdentityProvider(host: string, port: number): Promise<LocalIdentityProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  applyAccountChoices(service);

  const server = createProviderApp(service).listen(port, host);
  await once(server, 'listening');
  const issuerUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  issuer.url = issuerUrl;

  const provider = createOidcProvider({
    name: LOCAL_PROVIDER_NAME,
    isAllowedRedirectUri: (appRedirectUri) => APP_REDIRECT_URI_PATTERN.test(appRedirectUri),
    discoverConfiguration: () =>
      oidc.discovery(new URL(issuerUrl), 'nearpost', 'development-secret', undefined, {
        execute: [oidc.allowInsecureRequests],
      }),
  });

  return {
    provider: {
      ...provider,
      // A phone cannot reach 127.0.0.1. Expo Go's deep link names this computer as the phone reaches it.
      async buildAuthorizationUrl(request) {
        const url = await provider.buildAuthorizationUrl(request);
        const { protocol, hostname } = new URL(request.appRedirectUri);
        if (protocol === 'exp:') url.hostname = hostname;
        return url;
      },
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
