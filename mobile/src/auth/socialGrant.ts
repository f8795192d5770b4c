import {
  SOCIAL_ERROR_MESSAGES,
  SOCIAL_REDIRECT_PATH,
  type SocialErrorCode,
  type SocialGrant,
} from '@nearpost/domain';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomBytes } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { ApiError } from '@/api/errors';
import type { HttpClient } from '@/api/httpClient';

import { startSocialSignIn } from './api';

function generateCodeVerifier(): string {
  return Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The S256 method of RFC 7636: the SHA-256 digest in unpadded base64url. */
async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createSocialError(code: SocialErrorCode): ApiError {
  return new ApiError(code, SOCIAL_ERROR_MESSAGES[code]);
}

/** Opens the provider's page in the system browser. Rejects when the user cancels or the provider refuses. */
export async function requestSocialGrant(api: HttpClient): Promise<SocialGrant> {
  const redirectUri = createURL(SOCIAL_REDIRECT_PATH);
  const codeVerifier = generateCodeVerifier();
  const codeChallenge = await computeCodeChallenge(codeVerifier);
  const { authorizationUrl } = await startSocialSignIn(api, { redirectUri, codeChallenge });

  const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
  if (result.type !== 'success') throw createSocialError('cancelled');

  const { code, error } = parse(result.url).queryParams as { code?: string; error?: SocialErrorCode };
  if (!code) throw createSocialError(error ?? 'provider_error');
  return { code, codeVerifier };
}
