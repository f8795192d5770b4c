import { emailSchema, SOCIAL_REDIRECT_PATH } from '@nearpost/domain';
import * as oidc from 'openid-client';

import type { Config } from '../config';
import type { IdentityProvider } from '../context';

const APP_REDIRECT_URI = `nearpost://${SOCIAL_REDIRECT_PATH}`;
/** Shorter than the app's request timeout, so that the app receives the error. */
const PROVIDER_TIMEOUT_SECONDS = 10;

type OidcProviderOptions = Pick<IdentityProvider, 'name' | 'isAllowedRedirectUri'> & {
  discoverConfiguration(): Promise<oidc.Configuration>;
};

export function createOidcProvider({
  discoverConfiguration,
  ...options
}: OidcProviderOptions): IdentityProvider {
  let configuration: oidc.Configuration | undefined;

  // Discovery runs on first use, so that an outage at the provider does not stop the server from starting.
  async function getConfiguration(): Promise<oidc.Configuration> {
    configuration ??= await discoverConfiguration();
    return configuration;
  }

  return {
    ...options,

    async buildAuthorizationUrl({ state, nonce, codeVerifier, callbackUrl }) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        scope: 'openid email',
        // Without it, the provider reuses the browser's session without asking the user.
        prompt: 'select_account',
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
    },

    async fetchIdentity({ state, nonce, codeVerifier, callbackUrl }, callbackParameters) {
      const tokens = await oidc.authorizationCodeGrant(
        await getConfiguration(),
        new URL(`${callbackUrl}?${callbackParameters}`),
        { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
      );
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no id_token');

      const email = claims.email_verified === true ? emailSchema.safeParse(claims.email).data : null;
      return { issuer: claims.iss, subject: claims.sub, email: email ?? null };
    },
  };
}

/** Returns null without the `OIDC_*` variables. */
export function createConfiguredProvider(config: Config): IdentityProvider | null {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, OIDC_PROVIDER_NAME } = config;
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) return null;

  return createOidcProvider({
    name: OIDC_PROVIDER_NAME,
    isAllowedRedirectUri: (appRedirectUri) => appRedirectUri === APP_REDIRECT_URI,
    discoverConfiguration: () =>
      oidc.discovery(new URL(OIDC_ISSUER), OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, undefined, {
        timeout: PROVIDER_TIMEOUT_SECONDS,
      }),
  });
}
