import type {
  AuthOptions,
  AuthResult,
  Credentials,
  PasswordChange,
  PasswordReset,
  ResetCodeRequest,
  SocialAuthorization,
  SocialGrant,
  SocialStart,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchAuthOptions(api: HttpClient): Promise<AuthOptions> {
  return api.get('/auth/options');
}

export function signInWithPassword(api: HttpClient, credentials: Credentials): Promise<AuthResult> {
  return api.post('/auth/login', credentials);
}

export function registerAccount(api: HttpClient, credentials: Credentials): Promise<AuthResult> {
  return api.post('/auth/register', credentials);
}

export function startSocialSignIn(api: HttpClient, start: SocialStart): Promise<SocialAuthorization> {
  return api.post('/auth/social/start', start);
}

export function exchangeSocialGrant(api: HttpClient, grant: SocialGrant): Promise<AuthResult> {
  return api.post('/auth/social/exchange', grant);
}

export function requestResetCode(api: HttpClient, request: ResetCodeRequest): Promise<void> {
  return api.post('/auth/password-reset', request);
}

export function resetPassword(api: HttpClient, reset: PasswordReset): Promise<AuthResult> {
  return api.post('/auth/password-reset/confirm', reset);
}

export function changePassword(api: HttpClient, change: PasswordChange): Promise<void> {
  return api.put('/users/me/password', change);
}
